import {useRef, useState} from 'react';
import {Keyboard, type TextInputProps} from 'react-native';
import {getInsertedText, isScannedCode} from './scannedText.ts';

/** A scanner sends its keys closer together than this, also over Bluetooth. A person on a touch screen does not. */
const BURST_TIMEOUT_MS = 150;

export interface ScanHandler {
  /** Called before keys that may be a scan. Returns the function that undoes what they change. */
  createCheckpoint(): () => void;
  onScan(code: string): void;
}

/** Keys that arrive with no pause between them. */
interface KeyBurst {
  /** The field's text before the first key, without the part that the key replaced. */
  retainedText: string;
  restoreCheckpoint(): void;
  timer?: ReturnType<typeof setTimeout>;
}

/**
 * Returns the props with which a number field hands the code of a keyboard-mode scanner to `scanHandler`.
 * It reads text changes, because Android does not send `onKeyPress` for a hardware keyboard. Each change is passed on at
 * once, and undone if Enter ends the burst, so that a typed number is never held back.
 */
export function useScanDetection(
  {value = '', onChangeText, onFocus}: TextInputProps,
  scanHandler: ScanHandler | undefined,
): TextInputProps {
  const burstRef = useRef<KeyBurst | null>(null);
  /** The text that `selectTextOnFocus` selected, until a key or a tap removes the selection. */
  const selectedTextRef = useRef<string | null>(null);
  // Shown instead of `value`: if the field refused a key, React Native would reset the text in the middle of the code.
  const [burstText, setBurstText] = useState<string | null>(null);
  if (!scanHandler) {
    return {};
  }

  function endBurst(): void {
    clearTimeout(burstRef.current?.timer);
    burstRef.current = null;
    setBurstText(null);
  }

  return {
    value: burstText ?? value,
    maxLength: undefined,
    selectTextOnFocus: true,
    // The field keeps the focus for the next scan.
    submitBehavior: 'submit',
    onPressIn() {
      selectedTextRef.current = null;
    },
    onFocus(event) {
      selectedTextRef.current = value;
      onFocus?.(event);
    },
    onChangeText(text) {
      burstRef.current ??= {
        retainedText: selectedTextRef.current === value ? '' : value,
        restoreCheckpoint: scanHandler.createCheckpoint(),
      };
      selectedTextRef.current = null;
      clearTimeout(burstRef.current.timer);
      burstRef.current.timer = setTimeout(endBurst, BURST_TIMEOUT_MS);
      setBurstText(text);
      onChangeText?.(text);
    },
    onSubmitEditing({nativeEvent}) {
      const burst = burstRef.current;
      const code = burst ? getInsertedText(burst.retainedText, nativeEvent.text) : '';
      endBurst();
      if (burst && isScannedCode(code)) {
        burst.restoreCheckpoint();
        scanHandler.onScan(code);
      } else {
        Keyboard.dismiss();
      }
    },
  };
}
