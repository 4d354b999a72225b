import {useTranslation} from 'react-i18next';
import {useConfirm, useSnackbar} from '../../components/index.ts';
import {useSavePdf, useSharePdf} from '../../hooks/printing/usePdf.ts';
import {usePrintReceipt} from '../../hooks/printing/usePrinter.ts';
import {translateError} from '../../i18n/translateError.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {PrintTarget} from '../../services/printouts/printout.ts';

interface PrintActions {
  /** Prints on the paired receipt printer, or else opens the print view. */
  print(target: PrintTarget): Promise<void>;
  /** Saves the PDF instead if the device cannot share it. */
  share(target: PrintTarget): void;
  save(target: PrintTarget): void;
  isPrinting: boolean;
  /** True while `share` or `save` runs. */
  isSharing: boolean;
}

/** Each action tells the user its outcome. */
export function usePrintActions(): PrintActions {
  const {t} = useTranslation('printing');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {showMessage, showError} = useSnackbar();
  const printReceipt = usePrintReceipt();
  const sharePdf = useSharePdf();
  const savePdf = useSavePdf();

  async function print(target: PrintTarget): Promise<void> {
    try {
      if ((await printReceipt.mutateAsync(target)) === 'printed') {
        showMessage(t('actions.printed'));
      } else {
        navigation.navigate('PdfPreview', target);
      }
    } catch (error) {
      const message = t('actions.printFailedMessage', {problem: translateError(error)});
      if (await confirm({title: t('actions.printFailed'), message, confirmLabel: t('actions.openPdf')})) {
        navigation.navigate('PdfPreview', target);
      }
    }
  }

  return {
    print,
    share: target =>
      sharePdf.mutate(target, {
        onSuccess: outcome => outcome === 'saved' && showMessage(t('actions.savedInstead')),
        onError: showError,
      }),
    save: target =>
      savePdf.mutate(target, {
        onSuccess: outcome => outcome === 'saved' && showMessage(t('actions.saved')),
        onError: showError,
      }),
    isPrinting: printReceipt.isPending,
    isSharing: sharePdf.isPending || savePdf.isPending,
  };
}
