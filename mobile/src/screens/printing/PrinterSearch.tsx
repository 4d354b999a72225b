import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, ListRow, Notice, Section, SectionHeading, Text} from '../../components/index.ts';
import {usePrinterScan} from '../../hooks/printing/usePrinter.ts';
import type {PrinterDevice} from '../../platform/types.ts';

export interface PrinterSearchProps {
  onSelect(printer: PrinterDevice): void;
}

export function PrinterSearch({onSelect}: PrinterSearchProps): ReactNode {
  const {t} = useTranslation('printing');
  const {scan, printers} = usePrinterScan();
  return (
    <>
      <Section>
        <Text color="secondaryText">{t('settings.noPrinter')}</Text>
        <Button
          icon="bluetooth"
          label={t('settings.search')}
          isLoading={scan.isPending}
          onPress={() => scan.mutate()}
        />
        <ErrorNotice error={scan.error} />
        {scan.isSuccess && printers.length === 0 && <Notice tone="warning" message={t('settings.noneFound')} />}
      </Section>
      {printers.length > 0 && <SectionHeading title={t('settings.nearbyDevices')} icon="access-point" />}
      {printers.map(printer => (
        <ListRow
          key={printer.id}
          icon="printer-pos-outline"
          title={printer.name}
          details={[t('settings.pairHint')]}
          onPress={() => onSelect(printer)}
        />
      ))}
    </>
  );
}
