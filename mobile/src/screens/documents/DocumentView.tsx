import {getDisplayName, type SalesDocument} from '@trajin/domain';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ContextRow,
  Footer,
  MaxTextScaleContext,
  QueryState,
  TotalsFooter,
  useColors,
} from '../../components/index.ts';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {useDocumentDetail} from '../../hooks/documents/useDocument.ts';
import {usePdfFile} from '../../hooks/printing/usePdf.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {DocumentDetail} from '../../services/documents/getDocumentDetail.ts';
import {PdfPane} from '../printing/PdfPane.tsx';
import {MainActions} from './DocumentActions.tsx';
import {DocumentLines} from './DocumentLines.tsx';

export interface DocumentViewProps {
  documentId: string;
  /** Shows the PDF beside the summary. Otherwise a button switches between them. */
  isWide: boolean;
}

/** Memoized, so that typing in the search field beside it does not render it again. */
export const DocumentView = memo(DocumentViewContent);

function DocumentViewContent({documentId, isWide}: DocumentViewProps): ReactNode {
  const query = useDocumentDetail(documentId);
  return (
    <QueryState query={query}>
      {detail => (
        <View style={styles.panes}>
          <View style={styles.fill}>
            <MainPane detail={detail} canShowPdf={!isWide} />
          </View>
          {isWide && (
            <View style={styles.fill}>
              <DocumentPdf documentId={documentId} />
            </View>
          )}
        </View>
      )}
    </QueryState>
  );
}

function MainPane({detail, canShowPdf}: {detail: DocumentDetail; canShowPdf: boolean}): ReactNode {
  const {t} = useTranslation('documents');
  const colors = useColors();
  const [isPdfChosen, setIsPdfChosen] = useState(false);
  const isPdfShown = canShowPdf && isPdfChosen;
  return (
    <>
      <View style={[styles.header, {backgroundColor: colors.contextRow}]}>
        <View style={styles.fill}>
          <CustomerRow document={detail.document} />
        </View>
        {canShowPdf && (
          <View style={[styles.viewSwitch, {borderColor: colors.divider}]}>
            <MaxTextScaleContext value={MAX_TEXT_SCALE.topBar}>
              <Button
                variant="text"
                label={t(isPdfShown ? 'detail.showSummary' : 'detail.showPdf')}
                onPress={() => setIsPdfChosen(!isPdfShown)}
              />
            </MaxTextScaleContext>
          </View>
        )}
      </View>
      {isPdfShown ? (
        <>
          <DocumentPdf documentId={detail.document.id} />
          <Footer>
            <MainActions detail={detail} />
          </Footer>
        </>
      ) : (
        <>
          <DocumentLines detail={detail} />
          <TotalsFooter totals={detail.document} territory={detail.document.issuer.territory}>
            <MainActions detail={detail} />
          </TotalsFooter>
        </>
      )}
    </>
  );
}

function CustomerRow({document: {recipient, customerId}}: {document: SalesDocument}): ReactNode {
  const {t} = useTranslation(['documents', 'common']);
  const navigation = useAppNavigation();
  return (
    <ContextRow
      icon="account-outline"
      label={t('facts.customer')}
      value={recipient ? getDisplayName(recipient) : t('common:walkInCustomer')}
      trailingIcon="chevron-right"
      onPress={customerId === null ? undefined : () => navigation.push('CustomerDetail', {customerId})}
    />
  );
}

function DocumentPdf({documentId}: {documentId: string}): ReactNode {
  const query = usePdfFile({kind: 'document', id: documentId}, 'file');
  return <PdfPane query={query} />;
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  header: {flexDirection: 'row'},
  viewSwitch: {
    justifyContent: 'center',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
