import {useEffect, useState} from 'react';
import {createStore} from 'zustand/vanilla';

const scannerStore = createStore(() => ({isInUse: false}));

/**
 * Tells whether the previous document was scanned with a keyboard-mode scanner, which needs a focused field.
 * Focusing the field for everyone would cover the products with the on-screen keyboard.
 */
export function useKeyboardScanner(): {wasScannerUsed: boolean; recordScan(): void} {
  const [wasScannerUsed] = useState(() => scannerStore.getState().isInUse);
  useEffect(() => scannerStore.setState({isInUse: false}), []);
  return {wasScannerUsed, recordScan: () => scannerStore.setState({isInUse: true})};
}
