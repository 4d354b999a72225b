import {useState, type ReactNode} from 'react';
import {OptionPicker, type ChoiceProps} from '../pickers/OptionPicker.tsx';
import type {FieldProps} from './FieldFrame.tsx';
import {PickerField} from './PickerField.tsx';

export interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
}

export function SelectField<Value>({options, value, onChange, ...fieldProps}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField {...fieldProps} text={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionPicker
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
