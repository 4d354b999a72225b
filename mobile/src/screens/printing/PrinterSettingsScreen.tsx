import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  QueryState,
  Screen,
  ScrollBody,
  Section,
  SectionHeading,
  SegmentedChoice,
  SelectField,
  StatusCard,
  useSnackbar,
} from '../../components/index.ts';
import {CODE_PAGES, PAPER_WIDTHS_MM} from '../../constants/receiptPrinters.ts';
import {usePrinterSettings, usePrintTestPage, useUpdatePrinterSettings} from '../../hooks/printing/usePrinter.ts';
import type {PrinterDevice} from '../../platform/types.ts';
import type {PrinterSettings, ReceiptFormat} from '../../services/receipts/printerSettings.ts';
import {PrinterSearch} from './PrinterSearch.tsx';

export function PrinterSettingsScreen(): ReactNode {
  const {t} = useTranslation('printing');
  const {showError} = useSnackbar();
  const query = usePrinterSettings();
  const update = useUpdatePrinterSettings();

  function saveChanges(changes: Partial<PrinterSettings>): void {
    update.mutate(changes, {onError: showError});
  }

  return (
    <Screen title={t('settings.title')}>
      <QueryState query={query}>
        {({printer, ...format}) => (
          <ScrollBody isNarrow>
            <SectionHeading title={t('settings.printer')} icon="printer-pos-outline" />
            {printer ? (
              <PairedPrinter printer={printer} format={format} onForget={() => saveChanges({printer: null})} />
            ) : (
              <PrinterSearch onSelect={selectedPrinter => saveChanges({printer: selectedPrinter})} />
            )}
            <SectionHeading title={t('settings.format')} icon="receipt-text-outline" />
            <Section>
              <SegmentedChoice
                label={t('settings.paperWidth')}
                options={PAPER_WIDTHS_MM.map(width => ({value: width, label: t('settings.millimetres', {width})}))}
                value={format.paperWidthMm}
                onChange={paperWidthMm => saveChanges({paperWidthMm})}
              />
              <SelectField
                label={t('settings.codePage')}
                hint={t('settings.codePageHint', {sample: t('testPage.sample')})}
                options={CODE_PAGES.map(codePage => ({value: codePage, label: t(`settings.codePages.${codePage}`)}))}
                value={format.codePage}
                onChange={codePage => saveChanges({codePage})}
              />
            </Section>
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}

interface PairedPrinterProps {
  printer: PrinterDevice;
  format: ReceiptFormat;
  onForget(): void;
}

function PairedPrinter({printer, format, onForget}: PairedPrinterProps): ReactNode {
  const {t} = useTranslation('printing');
  const {showMessage} = useSnackbar();
  const testPage = usePrintTestPage(format);
  return (
    <Section>
      <StatusCard title={printer.name} badge={{label: t('settings.paired'), tone: 'success'}}>
        <ButtonRow>
          <Button
            label={t('settings.printTestPage')}
            isLoading={testPage.isPending}
            onPress={() => testPage.mutate(printer.id, {onSuccess: () => showMessage(t('actions.printed'))})}
          />
          <Button variant="outlined" label={t('settings.forget')} onPress={onForget} />
        </ButtonRow>
      </StatusCard>
      <ErrorNotice error={testPage.error} />
    </Section>
  );
}
