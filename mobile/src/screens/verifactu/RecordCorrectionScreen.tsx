import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ContextRow,
  ListRow,
  Notice,
  QueryState,
  Screen,
  ScrollBody,
  Section,
  SectionHeading,
} from '../../components/index.ts';
import {useInvoiceWithHistory} from '../../hooks/verifactu/useRecords.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {InvoiceWithHistory} from '../../services/verifactu/recordHistory.ts';
import {SUBMIT_STATUS_TONES} from './RecordBadge.tsx';
import {RecordRow} from './RecordRow.tsx';
import {RemedyList} from './RemedyList.tsx';

export function RecordCorrectionScreen({route}: ScreenProps<'RecordCorrection'>): ReactNode {
  const {t} = useTranslation('verifactu');
  const query = useInvoiceWithHistory(route.params.invoiceId);
  return (
    <Screen title={t('correction.title')}>
      <QueryState query={query}>{invoice => <CorrectionContent invoice={invoice} />}</QueryState>
    </Screen>
  );
}

function CorrectionContent({invoice: {document: invoice, history, problem}}: {invoice: InvoiceWithHistory}): ReactNode {
  const {t} = useTranslation(['verifactu', 'common']);
  const {formatAmount, formatDate} = useFormat();
  const navigation = useAppNavigation();
  const {customerId} = invoice;
  const isPending = history.at(-1)?.submitStatus === 'pending';
  return (
    <>
      <ContextRow
        icon="account-outline"
        label={t('correction.customer')}
        value={invoice.recipient?.name ?? t('common:walkInCustomer')}
      />
      <ScrollBody isNarrow>
        <ListRow
          title={invoice.number}
          amount={formatAmount(invoice.grossTotal)}
          details={[
            formatDate(invoice.date),
            t(`common:invoiceTypes.${invoice.invoiceType!}`),
            invoice.recipient?.taxId ?? null,
          ]}
        />
        <Section>
          {problem ? (
            <>
              <Notice
                tone={SUBMIT_STATUS_TONES[problem.record.submitStatus]}
                title={t(`problems.${problem.cause}.title`)}
                message={t(`problems.${problem.cause}.message`)}>
                {problem.cause === 'recipientUnidentified' && customerId !== null && (
                  <Button
                    variant="text"
                    label={t('correction.openCustomer')}
                    onPress={() => navigation.navigate('CustomerDetail', {customerId})}
                  />
                )}
              </Notice>
              <RemedyList invoice={invoice} problem={problem} />
            </>
          ) : (
            <Notice
              tone={isPending ? 'info' : 'success'}
              message={t(isPending ? 'correction.pending' : 'correction.nothingToCorrect')}
            />
          )}
        </Section>
        <SectionHeading title={t('history.title')} icon="shield-check-outline" />
        {history.map(record => (
          <RecordRow key={record.id} record={record} />
        ))}
      </ScrollBody>
    </>
  );
}
