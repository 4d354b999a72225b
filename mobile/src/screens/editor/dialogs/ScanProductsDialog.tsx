import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScannerDialog} from '../../../components/catalog/index.ts';
import {Button, Footer, Notice, type NoticeProps} from '../../../components/index.ts';
import {useEditor} from '../../../hooks/editor/useEditor.ts';
import {translateError} from '../../../i18n/translateError.ts';
import type {DismissProps} from './dialogRequest.ts';

/** Adds one unit per scan, and stays open for the next product. */
export function ScanProductsDialog({onDismiss}: DismissProps): ReactNode {
  const {t} = useTranslation(['editor', 'common']);
  const editor = useEditor();
  const [notice, setNotice] = useState<NoticeProps>({message: t('scanner.hint')});

  async function addProduct(barcode: string): Promise<void> {
    try {
      const addition = await editor.addByBarcode(barcode);
      setNotice(
        addition
          ? {tone: 'success', message: t('scanner.added', {name: addition.product.name, qty: addition.qty})}
          : {tone: 'error', message: t('scanner.unknownBarcode', {barcode})},
      );
    } catch (error) {
      setNotice({tone: 'error', message: translateError(error)});
    }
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
