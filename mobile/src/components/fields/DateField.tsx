import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {usePlatform, useWorkspace} from '../../hooks/core/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {FieldProps} from './FieldFrame.tsx';
import {PickerField} from './PickerField.tsx';

/** Dates are `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange(date: string): void;
  onClear?(): void;
  minimumDate?: string;
  placeholder?: string;
}

export function DateField({value, onChange, minimumDate, ...fieldProps}: DateFieldProps): ReactNode {
  const {t} = useTranslation();
  const {language, formatDate} = useFormat();
  const {DatePicker} = usePlatform();
  const {dark} = useTheme();
  const {today} = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-blank-outline"
        text={value ? formatDate(value) : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          date={value ?? today}
          minimumDate={minimumDate}
          language={language}
          isDark={dark}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
