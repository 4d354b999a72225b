import {
  canReversePayment,
  isNegative,
  isPositive,
  negateAmount,
  subtractAmounts,
  sumAllocations,
  sumAmounts,
} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  ContextRow,
  DetailRow,
  ExpandableList,
  Footer,
  ListRow,
  Notice,
  QueryState,
  ScrollBody,
  Section,
  SectionHeading,
} from '../../components/index.ts';
import type {PaymentSummary} from '../../database/repositories/payments.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {usePayment} from '../../hooks/payments/usePayments.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {PrintButtons} from '../printing/PrintButtons.tsx';
import {getDisplayedAmount} from './PaymentRow.tsx';
import {ReversalDialog} from './ReversalDialog.tsx';

export function PaymentPane({paymentId}: {paymentId: string}): ReactNode {
  return <QueryState query={usePayment(paymentId)}>{payment => <Receipt payment={payment} />}</QueryState>;
}

function Receipt({payment}: {payment: PaymentSummary}): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const {formatAmount} = useFormat();
  const navigation = useAppNavigation();
  const {user} = useWorkspace();
  const {isReadOnly} = useSession();
  const [isReversing, setIsReversing] = useState(false);
  const {id, customerId, reversalId, reversedPaymentId, allocations} = payment;
  const openPayment = (paymentId: string): void => navigation.push('PaymentDetail', {paymentId});
  return (
    <>
      <ContextRow
        icon="account-outline"
        label={t('fields.customer')}
        value={payment.customerName ?? t('common:walkInCustomer')}
        trailingIcon="chevron-right"
        onPress={customerId === null ? undefined : () => navigation.navigate('CustomerDetail', {customerId})}
      />
      <ScrollBody isNarrow>
        {reversalId !== null && (
          <Notice
            isBanner
            tone="warning"
            message={t('detail.isReversed')}
            action={{label: t('detail.viewReversal'), onPress: () => openPayment(reversalId)}}
          />
        )}
        {reversedPaymentId !== null && (
          <Notice
            isBanner
            tone="neutral"
            message={t('detail.isReversal')}
            action={{label: t('detail.viewOriginal'), onPress: () => openPayment(reversedPaymentId)}}
          />
        )}
        <ReceiptFigures payment={payment} />
        {allocations.length > 0 && <SectionHeading icon="file-document-outline" title={t('detail.invoices')} />}
        <ExpandableList
          rows={allocations}
          renderRow={({invoiceId, invoiceNumber, amount}) => (
            <ListRow
              key={invoiceId}
              title={invoiceNumber}
              amount={formatAmount(amount)}
              hasChevron
              onPress={() => navigation.navigate('DocumentDetail', {documentId: invoiceId})}
            />
          )}
        />
        <Section>
          <ButtonRow>
            <Button
              variant="outlined"
              icon="file-pdf-box"
              label={t('detail.viewPdf')}
              onPress={() => navigation.navigate('PdfPreview', {kind: 'payment', id})}
            />
            {reversalId === null && canReversePayment(user, payment) && (
              <Button
                variant="danger"
                icon="undo"
                label={t('reversal.action')}
                disabled={isReadOnly}
                onPress={() => setIsReversing(true)}
              />
            )}
          </ButtonRow>
        </Section>
      </ScrollBody>
      <Footer>
        <PrintButtons target={{kind: 'payment', id}} />
      </Footer>
      {isReversing && <ReversalDialog paymentId={id} onDismiss={() => setIsReversing(false)} />}
    </>
  );
}

function ReceiptFigures({payment}: {payment: PaymentSummary}): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const {formatAmount, formatDateTime} = useFormat();
  const {kind, method, amount, changeAmount} = payment;
  const creditDelta = subtractAmounts(amount, sumAllocations(payment.allocations));
  return (
    <Section>
      <DetailRow isTotal label={t(`common:paymentKinds.${kind}`)} value={formatAmount(getDisplayedAmount(payment))} />
      <DetailRow label={t('fields.method')} value={method && t(`common:paymentMethods.${method}`)} />
      {isPositive(changeAmount) && (
        <>
          <DetailRow label={t('detail.tendered')} value={formatAmount(sumAmounts([amount, changeAmount]))} />
          <DetailRow label={t('entry.change')} value={formatAmount(changeAmount)} />
        </>
      )}
      {isPositive(creditDelta) && (
        <DetailRow label={t('detail.addedCredit')} value={formatAmount(creditDelta)} valueColor="success" />
      )}
      {isNegative(creditDelta) && (
        <DetailRow label={t('detail.usedCredit')} value={formatAmount(negateAmount(creditDelta))} />
      )}
      <DetailRow label={t('fields.date')} value={formatDateTime(payment.at)} />
      <DetailRow label={t('fields.user')} value={payment.userName} />
      <DetailRow label={kind === 'reversal' ? t('fields.reason') : t('fields.note')} value={payment.note} />
    </Section>
  );
}
