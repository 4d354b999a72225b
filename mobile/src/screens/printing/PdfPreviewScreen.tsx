import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Footer, Screen, Text, useLayout, useSnackbar} from '../../components/index.ts';
import {usePdfFile, usePrintPdf} from '../../hooks/printing/usePdf.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {PdfPane} from './PdfPane.tsx';
import {usePrintActions} from './usePrintActions.ts';

export function PdfPreviewScreen({route: {params: target}, navigation}: ScreenProps<'PdfPreview'>): ReactNode {
  const {t} = useTranslation(['printing', 'common']);
  const {isLargeText} = useLayout();
  const {showMessage, showError} = useSnackbar();
  const {save, isSharing} = usePrintActions();
  const printPdf = usePrintPdf();
  const query = usePdfFile(target, 'paper');

  function printTarget(): void {
    printPdf.mutate(target, {
      onSuccess: outcome => outcome === 'saved' && showMessage(t('actions.savedInstead')),
      onError: showError,
    });
  }

  return (
    <Screen
      title={t('preview.title')}
      actions={[
        {icon: 'printer-pos-outline', label: t('settings.title'), onPress: () => navigation.replace('PrinterSettings')},
      ]}>
      <PdfPane query={query} />
      <Footer>
        {!isLargeText && (
          <Text variant="caption" color="secondaryText" align="center">
            {t('preview.printHint')}
          </Text>
        )}
        <ButtonRow>
          <Button
            variant="outlined"
            icon="tray-arrow-down"
            label={t('actions.savePdf')}

            isLoading={isSharing}
            onPress={() => save(target)}
          />
          <Button
            icon="printer-outline"
            label={t('common:actions.print')}

            isLoading={printPdf.isPending}
            onPress={printTarget}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}
