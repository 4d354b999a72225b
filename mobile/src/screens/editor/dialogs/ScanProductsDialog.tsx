import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScannerDialog} from '../../../components/catalog/index.ts';
import {Button, Footer, Notice, type NoticeProps} from '../../../components/index.ts';
import {useAddScannedProduct} from '../useScanning.ts';
import type {DismissProps} from './dialogRequest.ts';

/** Adds one unit per scan, and stays open for the next product. */
export function ScanProductsDialog({onDismiss}: DismissProps): ReactNode {
  const {t} = useTranslation(['editor', 'common']);
  const addScannedProduct = useAddScannedProduct();
  const [notice, setNotice] = useState<NoticeProps>({message: t('scanner.hint')});

  async function addProduct(barcode: string): Promise<void> {
    setNotice(await addScannedProduct(barcode));
  }

  return (
    <ScannerDialog onScan={addProduct} onDismiss={onDismiss}>
      <Footer>
        <Notice {...notice} />
        <Button label={t('common:actions.done')} onPress={onDismiss} />
      </Footer>
    </ScannerDialog>
  );
}
