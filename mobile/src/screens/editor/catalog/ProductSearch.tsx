import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {SearchField, useSnackbar} from '../../../components/index.ts';
import {useEditor} from '../../../hooks/editor/useEditor.ts';
import {useKeyboardScanner} from '../../../hooks/editor/useKeyboardScanner.ts';
import {useOpenDialog} from '../dialogs/dialogRequest.ts';

/** EAN, UPC and ITF codes. */
const NUMERIC_BARCODE_PATTERN = /^\d{8,14}$/;

export interface ProductSearchProps {
  value: string;
  onChange(text: string): void;
  /** Called when the user scans, with the camera or with a keyboard-mode scanner. */
  onScan(): void;
}

export function ProductSearch({value, onChange, onScan}: ProductSearchProps): ReactNode {
  const {t} = useTranslation('editor');
  const editor = useEditor();
  const openDialog = useOpenDialog();
  const {showMessage, showError} = useSnackbar();
  const {wasScannerUsed, recordScan} = useKeyboardScanner();

  async function submitText(text: string): Promise<void> {
    // Cleared at once, because a scanner may already be typing the next code.
    onChange('');
    const isScan = NUMERIC_BARCODE_PATTERN.test(text);
    if (isScan) {
      recordScan();
    }
    if (await editor.addByBarcode(text)) {
      onScan();
    } else if (isScan) {
      showMessage(t('scanner.unknownBarcode', {barcode: text}));
    } else {
      onChange(text);
      Keyboard.dismiss();
    }
  }

  function openCamera(): void {
    openDialog({name: 'scanner'});
    onScan();
  }

  return (
    <SearchField
      label={t('catalog.search')}
      autoFocus={wasScannerUsed}
      value={value}
      onChange={onChange}
      onSubmit={text => submitText(text).catch(showError)}
      onScanPress={openCamera}
    />
  );
}
