import type {DraftLine} from '@trajin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScanHandler} from '../../../components/fields/useScanDetection.ts';
import type {Form, NoticeProps} from '../../../components/index.ts';
import {useBarcodeLookup} from '../../../hooks/catalog/useProductSearch.ts';
import {translateError} from '../../../i18n/translateError.ts';
import {useAddScannedProduct} from '../useScanning.ts';

/** A scan into a field of `form` adds its product to the document. `scanNotice` describes the last scan. */
export function useLineScanning<Values>(
  line: DraftLine,
  form: Form<Values>,
): {scanHandler: ScanHandler; scanNotice: NoticeProps | null} {
  const {t} = useTranslation('editor');
  const findByBarcode = useBarcodeLookup();
  const addScannedProduct = useAddScannedProduct();
  const [scanNotice, setScanNotice] = useState<NoticeProps | null>(null);

  function createCheckpoint(): () => void {
    const {values} = form;
    return () => form.setValues(values);
  }

  async function handleScan(barcode: string): Promise<void> {
    try {
      const product = await findByBarcode(barcode);
      if (product && product.id === line.productId) {
        // Saving the form would overwrite the added unit.
        setScanNotice({message: t('scanner.sameProduct', {name: product.name})});
      } else {
        setScanNotice(await addScannedProduct(barcode));
      }
    } catch (error) {
      setScanNotice({tone: 'error', message: translateError(error)});
    }
  }

  return {scanHandler: {createCheckpoint, onScan: handleScan}, scanNotice};
}
