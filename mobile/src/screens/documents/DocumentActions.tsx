import type {DocumentType} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Section, type ButtonProps} from '../../components/index.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {DocumentDetail} from '../../services/documents/getDocumentDetail.ts';
import {usePrintActions} from '../printing/usePrintActions.ts';
import {CancellationDialog} from './CancellationDialog.tsx';

export interface DocumentActionsProps {
  detail: DocumentDetail;
}

/** Print, and the usual next step: deliver an order, invoice a delivery note, collect an invoice or correct it. */
export function MainActions({detail: {document, actions}}: DocumentActionsProps): ReactNode {
  const {t} = useTranslation(['documents', 'common']);
  const navigation = useAppNavigation();
  const {print, isPrinting} = usePrintActions();
  const {id, customerId} = document;
  const nextType = actions.conversionTargets.at(0);
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="printer-outline"
        label={t('common:actions.print')}
        isLoading={isPrinting}
        onPress={() => print({kind: 'document', id})}
      />
      {nextType && <ConvertButton variant="confirm" type={nextType} sourceDocId={id} />}
      {actions.canIssueCorrection && (
        <Button
          variant="confirm"
          label={t('actions.issueCorrection')}
          onPress={() => navigation.navigate('DocumentEditor', {sourceDocId: id})}
        />
      )}
      {actions.canCollect && (
        <Button
          variant="confirm"
          icon="cash"
          label={t('actions.collect')}
          onPress={() => navigation.navigate('PaymentEntry', {customerId, invoiceId: id})}
        />
      )}
    </ButtonRow>
  );
}

export function OtherActions({detail: {document, actions}}: DocumentActionsProps): ReactNode {
  const {t} = useTranslation('documents');
  const navigation = useAppNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const {id, type} = document;
  const {conversionTargets, canRectify, canReturn, canReplace, canCancel} = actions;
  const laterType = conversionTargets.at(1);
  return (
    <>
      {(laterType || canRectify || canReturn || canReplace || canCancel) && (
        <Section>
          <ButtonRow>
            {laterType && <ConvertButton variant="outlined" type={laterType} sourceDocId={id} />}
            {canReplace && (
              <Button
                variant="outlined"
                label={t('actions.replace')}
                onPress={() => navigation.navigate('DocumentEditor', {sourceDocId: id})}
              />
            )}
            {(canRectify || canReturn) && (
              <Button
                variant="outlined"
                label={t(canRectify ? 'actions.rectify' : 'actions.returnGoods')}
                onPress={() => navigation.navigate('ReturnEntry', {documentId: id})}
              />
            )}
            {canCancel && (
              <Button
                variant="danger"
                label={t(type === 'order' ? 'cancellation.order.title' : 'cancellation.invoice.title')}
                onPress={() => setIsCancelling(true)}
              />
            )}
          </ButtonRow>
        </Section>
      )}
      {isCancelling && <CancellationDialog documentId={id} onDismiss={() => setIsCancelling(false)} />}
    </>
  );
}

interface ConvertButtonProps extends Pick<ButtonProps, 'variant'> {
  type: DocumentType;
  sourceDocId: string;
}

function ConvertButton({variant, type, sourceDocId}: ConvertButtonProps): ReactNode {
  const {t} = useTranslation('documents');
  const navigation = useAppNavigation();
  return (
    <Button
      variant={variant}
      label={t(type === 'invoice' ? 'actions.convert.invoice' : 'actions.convert.deliveryNote')}
      onPress={() => navigation.navigate('DocumentEditor', {type, sourceDocId})}
    />
  );
}
