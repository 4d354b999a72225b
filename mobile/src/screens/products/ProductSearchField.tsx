import type {Product} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ScannerDialog} from '../../components/catalog/index.ts';
import {SearchField, useSnackbar} from '../../components/index.ts';
import {useBarcodeLookup} from '../../hooks/catalog/useProductSearch.ts';

interface ProductSearchFieldProps {
  value: string;
  onChange(text: string): void;
  /** Called when the camera or a keyboard-mode scanner reads a product's code. Any other code becomes the search. */
  onScan(product: Product): void;
}

export function ProductSearchField({value, onChange, onScan}: ProductSearchFieldProps): ReactNode {
  const {t} = useTranslation('products');
  const {showError} = useSnackbar();
  const findByBarcode = useBarcodeLookup();
  const [isScanning, setIsScanning] = useState(false);

  async function submitCode(code: string): Promise<void> {
    setIsScanning(false);
    try {
      const product = await findByBarcode(code);
      if (product) {
        onChange('');
        onScan(product);
      } else {
        onChange(code);
        Keyboard.dismiss();
      }
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <SearchField
        label={t('list.search')}
        value={value}
        onChange={onChange}
        onSubmit={submitCode}
        onScanPress={() => setIsScanning(true)}
      />
      {isScanning && <ScannerDialog onScan={submitCode} onDismiss={() => setIsScanning(false)} />}
    </>
  );
}
