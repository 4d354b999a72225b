import {foldText} from '@trajin/domain';
import {useMemo, useState, type ReactNode} from 'react';
import {DialogFrame} from '../dialogs/DialogFrame.tsx';
import {ScrollBody} from '../layout/ScrollBody.tsx';
import {ListRow, type ListRowProps} from '../rows/ListRow.tsx';
import {PickerDialog} from './PickerDialog.tsx';

const MAX_OPTIONS_WITHOUT_SEARCH = 13;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<NoInfer<Value>>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Chooses among options that are already in memory. A long list gets a search field. */
export function OptionPicker<Value>({
  label,
  options,
  value,
  onChange,
  onDismiss,
}: ChoiceProps<Value> & {onDismiss(): void}): ReactNode {
  const [searchText, setSearchText] = useState('');
  const foldedLabels = useMemo(() => options.map(option => foldText(option.label)), [options]);
  const foldedSearchText = foldText(searchText).trim();

  function getRowProps(option: Option<Value>): ListRowProps {
    const isSelected = option.value === value;
    return {
      title: option.label,
      details: [option.description],
      icon: isSelected ? 'radiobox-marked' : 'radiobox-blank',
      isSelected,
    };
  }

  function selectOption(option: Option<Value>): void {
    onDismiss();
    onChange(option.value);
  }

  if (options.length > MAX_OPTIONS_WITHOUT_SEARCH || options.length === 0) {
    return (
      <PickerDialog
        title={label}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        query={{rows: options.filter((_option, index) => foldedLabels[index].includes(foldedSearchText))}}
        getKey={option => String(option.value)}
        getRowProps={getRowProps}
        onSelect={selectOption}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <DialogFrame title={label} onDismiss={onDismiss}>
      <ScrollBody fitsContent>
        {options.map(option => (
          <ListRow key={String(option.value)} {...getRowProps(option)} onPress={() => selectOption(option)} />
        ))}
      </ScrollBody>
    </DialogFrame>
  );
}
