import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DialogFrame, ListRow, Notice, PagedList} from '../../components/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {GroupedInvoicingResult} from '../../services/documents/issueGroupedInvoices.ts';

export interface GroupedInvoicingOutcomeProps {
  result: GroupedInvoicingResult;
}

export function GroupedInvoicingOutcome({
  result: {invoices, errorsByCustomerId, isSynced},
}: GroupedInvoicingOutcomeProps): ReactNode {
  const {t} = useTranslation('documents');
  const {formatAmount} = useFormat();
  const navigation = useAppNavigation();
  const [isListOpen, setIsListOpen] = useState(false);
  const issuedText = t('grouping.issued', {count: invoices.length});

  function openInvoice(documentId: string): void {
    setIsListOpen(false);
    navigation.navigate('DocumentDetail', {documentId});
  }

  return (
    <>
      {invoices.length > 0 && (
        <Notice
          isBanner
          tone="success"
          message={issuedText}
          action={{label: t('grouping.showInvoices'), onPress: () => setIsListOpen(true)}}
        />
      )}
      {invoices.length > 0 && !isSynced && <Notice isBanner tone="warning" message={t('grouping.notSynced')} />}
      {errorsByCustomerId.size > 0 && (
        <Notice isBanner tone="error" message={t('grouping.failed', {count: errorsByCustomerId.size})} />
      )}
      {isListOpen && (
        <DialogFrame title={issuedText} onDismiss={() => setIsListOpen(false)} isTall>
          <PagedList
            query={{rows: invoices}}
            getKey={invoice => invoice.id}
            renderRow={({id, customerName, number, grossTotal}) => (
              <ListRow
                title={customerName}
                amount={formatAmount(grossTotal)}
                details={[number]}
                hasChevron
                onPress={() => openInvoice(id)}
              />
            )}
            empty={{icon: 'file-document-outline', title: issuedText}}
          />
        </DialogFrame>
      )}
    </>
  );
}
