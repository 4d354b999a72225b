import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../basics/Button.tsx';
import {DialogFrame} from '../dialogs/DialogFrame.tsx';
import type {EmptyStateProps} from '../feedback/EmptyState.tsx';
import {SearchField} from '../fields/SearchField.tsx';
import {Footer} from '../layout/Footer.tsx';
import {ListRow, type ListRowProps} from '../rows/ListRow.tsx';
import {PagedList, type ListQuery} from '../rows/PagedList.tsx';

export interface PickerDialogProps<Row> {
  title: string;
  searchText: string;
  onSearchTextChange(searchText: string): void;
  query: ListQuery<Row>;
  getKey(row: Row): string;
  getRowProps(row: Row): ListRowProps;
  onSelect(row: Row): void;
  onDismiss(): void;
  /** Rows above the results, such as "All customers". */
  header?: ReactElement;
  empty?: EmptyStateProps;
  /** Pins a Done button under the list, for a picker that stays open while several rows are chosen. */
  hasDoneButton?: boolean;
}

/** A searchable, paged list to choose one row from. */
export function PickerDialog<Row>({
  title,
  searchText,
  onSearchTextChange,
  getRowProps,
  onSelect,
  onDismiss,
  empty,
  hasDoneButton,
  ...listProps
}: PickerDialogProps<Row>): ReactNode {
  const {t} = useTranslation();
  return (
    <DialogFrame title={title} onDismiss={onDismiss} isTall>
      <SearchField label={t('actions.search')} value={searchText} onChange={onSearchTextChange} />
      <PagedList
        {...listProps}
        searchText={searchText}
        empty={empty ?? {icon: 'tray', title: t('picker.empty')}}
        renderRow={row => <ListRow {...getRowProps(row)} onPress={() => onSelect(row)} />}
      />
      {hasDoneButton && (
        <Footer>
          <Button label={t('actions.done')} onPress={onDismiss} />
        </Footer>
      )}
    </DialogFrame>
  );
}
