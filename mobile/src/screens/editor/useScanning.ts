import {useTranslation} from 'react-i18next';
import type {ScanHandler} from '../../components/fields/useScanDetection.ts';
import {useSnackbar, type NoticeProps} from '../../components/index.ts';
import {useEditor} from '../../hooks/editor/useEditor.ts';
import {translateError} from '../../i18n/translateError.ts';

/** Returns the function that adds one unit of the product with a code, and describes the outcome. */
export function useAddScannedProduct(): (barcode: string) => Promise<NoticeProps> {
  const {t} = useTranslation('editor');
  const editor = useEditor();
  return async barcode => {
    try {
      const addition = await editor.addByBarcode(barcode);
      return addition
        ? {tone: 'success', message: t('scanner.added', {name: addition.product.name, qty: addition.qty})}
        : {tone: 'error', message: t('scanner.unknownBarcode', {barcode})};
    } catch (error) {
      return {tone: 'error', message: translateError(error)};
    }
  };
}

/** For a quantity field that edits the document as the user types. */
export function useQuantityScanHandler(): ScanHandler {
  const editor = useEditor();
  const addScannedProduct = useAddScannedProduct();
  const {showMessage} = useSnackbar();
  return {
    createCheckpoint: () => editor.createCheckpoint(),
    onScan: async barcode => showMessage((await addScannedProduct(barcode)).message),
  };
}
