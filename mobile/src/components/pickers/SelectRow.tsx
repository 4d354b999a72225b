import {useState, type ReactNode} from 'react';
import type {IconName} from '../basics/Icon.tsx';
import {ContextRow} from '../rows/ContextRow.tsx';
import {OptionPicker, type ChoiceProps} from './OptionPicker.tsx';

/** A context row that chooses among `options`. */
export function SelectRow<Value>({icon, ...choiceProps}: ChoiceProps<Value> & {icon: IconName}): ReactNode {
  const {label, options, value} = choiceProps;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <ContextRow icon={icon} label={label} value={selectedOption?.label ?? label} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionPicker {...choiceProps} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
