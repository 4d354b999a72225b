import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ExpandableList, ListRow, SectionHeading, Text} from '../../components/index.ts';
import {useInvoicesToCorrect} from '../../hooks/verifactu/useRecords.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {SUBMIT_STATUS_TONES} from './RecordBadge.tsx';

export function InvoicesToCorrect(): ReactNode {
  const {t} = useTranslation(['verifactu', 'common']);
  const {formatAmount, formatDate} = useFormat();
  const navigation = useAppNavigation();
  const {data: invoices = []} = useInvoicesToCorrect();
  if (invoices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('settings.invoicesToCorrect')} />
      <ExpandableList
        rows={invoices}
        renderRow={({document: invoice, problem: {cause, record}}) => (
          <ListRow
            key={invoice.id}
            title={invoice.recipient?.name ?? t('common:walkInCustomer')}
            amount={formatAmount(invoice.grossTotal)}
            details={[formatDate(invoice.date), invoice.number]}
            badge={{
              label: t(`common:submitStatuses.${record.submitStatus}`),
              tone: SUBMIT_STATUS_TONES[record.submitStatus],
            }}
            hasChevron
            onPress={() => navigation.navigate('RecordCorrection', {invoiceId: invoice.id})}>
            <Text variant="caption">{t(`problems.${cause}.title`)}</Text>
          </ListRow>
        )}
      />
    </>
  );
}
