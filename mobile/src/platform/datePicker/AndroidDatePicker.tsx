import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {DatePickerProps} from '../types.ts';
import {formatPickerDate, parsePickerDate} from './pickerDate.ts';

/** The system dialog, which follows the system's language and theme. */
export function AndroidDatePicker({
  date,
  minimumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const confirmSelection = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);

  // The library's component resets the selected day whenever a callback prop changes; its imperative API does not.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parsePickerDate(date),
      minimumDate: minimumDate ? parsePickerDate(minimumDate) : undefined,
      positiveButton: {label: confirmLabel},
      negativeButton: {label: cancelLabel},
      onValueChange: (_event, instant) => confirmSelection(formatPickerDate(instant)),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [date, minimumDate, confirmLabel, cancelLabel]);

  return null;
}
