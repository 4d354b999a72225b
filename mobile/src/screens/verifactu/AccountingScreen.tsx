import {getPeriodRange} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorNotice,
  OnlineOnlyNotice,
  PeriodRow,
  Screen,
  ScrollBody,
  Section,
  StatusCard,
  Text,
  useSnackbar,
} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useExportInvoiceBook, useVerifyIntegrity} from '../../hooks/verifactu/useAccounting.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {IntegrityReportView} from './IntegrityReportView.tsx';

export function AccountingScreen(): ReactNode {
  const {t} = useTranslation('verifactu');
  const {language} = useFormat();
  const {today} = useWorkspace();
  const {showMessage} = useSnackbar();
  const [period, setPeriod] = useState(() => getPeriodRange(today, 'quarter'));
  const bookExport = useExportInvoiceBook();
  const verification = useVerifyIntegrity();

  function exportBook(): void {
    const fileName = `${t('accounting.bookFileName')}_${period.startDate}_${period.endDate}.xlsx`;
    bookExport.mutate(
      {...period, language, fileName},
      {onSuccess: outcome => outcome === 'saved' && showMessage(t('accounting.bookSaved', {fileName}))},
    );
  }

  return (
    <Screen title={t('accounting.title')}>
      <PeriodRow value={period} onChange={setPeriod} />
      <OnlineOnlyNotice />
      <ScrollBody isNarrow>
        <Section>
          <StatusCard title={t('accounting.bookTitle')}>
            <Text>{t('accounting.bookMessage')}</Text>
            <ErrorNotice error={bookExport.error} />
            <Button
              icon="file-excel-outline"
              label={t('accounting.bookAction')}
              isLoading={bookExport.isPending}
              onPress={exportBook}
            />
          </StatusCard>
          <StatusCard title={t('integrity.title')}>
            <Text>{t('integrity.message')}</Text>
            <ErrorNotice error={verification.error} />
            <Button
              variant="outlined"
              icon="shield-search"
              label={t('integrity.action')}
              isLoading={verification.isPending}
              onPress={() => verification.mutate()}
            />
          </StatusCard>
        </Section>
        {verification.data && <IntegrityReportView report={verification.data} />}
      </ScrollBody>
    </Screen>
  );
}
