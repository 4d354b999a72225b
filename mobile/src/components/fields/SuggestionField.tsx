import {useState, type ReactNode} from 'react';
import {OptionPicker} from '../pickers/OptionPicker.tsx';
import {TextField, type TextFieldProps} from './TextField.tsx';

interface SuggestionFieldProps extends Omit<TextFieldProps, 'action'> {
  suggestions: readonly string[];
  /** Names the picker and the button that opens it. */
  suggestionsLabel: string;
}

/** Free text that can also be picked from a list. */
export function SuggestionField({suggestions, suggestionsLabel, ...fieldProps}: SuggestionFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const action = {icon: 'chevron-down', label: suggestionsLabel, onPress: () => setIsOpen(true)} as const;
  return (
    <>
      <TextField {...fieldProps} action={suggestions.length > 0 ? action : undefined} />
      {isOpen && (
        <OptionPicker
          label={suggestionsLabel}
          options={suggestions.map(text => ({value: text, label: text}))}
          value={fieldProps.value}
          onChange={fieldProps.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
