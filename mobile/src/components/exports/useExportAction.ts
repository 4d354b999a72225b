import {useTranslation} from 'react-i18next';
import {useSpreadsheetExport, type SpreadsheetLoader} from '../../hooks/useSpreadsheetExport.ts';
import type {IconButtonProps} from '../basics/IconButton.tsx';
import {useSnackbar} from '../feedback/SnackbarProvider.tsx';

/** The top bar action that shares an xlsx file, or saves it on a device that cannot share. */
export function useExportAction(loadSpreadsheet: SpreadsheetLoader): IconButtonProps {
  const {t} = useTranslation('stock');
  const {showMessage, showError} = useSnackbar();
  const {mutate, isPending} = useSpreadsheetExport(loadSpreadsheet);
  return {
    icon: isPending ? 'timer-sand' : 'file-excel-outline',
    label: t('export.action'),
    disabled: isPending,
    onPress: () =>
      mutate(undefined, {
        onSuccess: outcome => outcome === 'saved' && showMessage(t('export.saved')),
        onError: showError,
      }),
  };
}
