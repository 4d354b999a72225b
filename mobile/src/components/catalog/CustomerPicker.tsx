import {getDisplayName, type Customer} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCustomerSearch} from '../../hooks/catalog/useCustomerSearch.ts';
import {PickerDialog} from '../pickers/PickerDialog.tsx';
import {ListRow, type ListRowProps} from '../rows/ListRow.tsx';

export interface CustomerPickerProps {
  /** The caller closes the picker. */
  onSelect(customer: Customer): void;
  onDismiss(): void;
  /** A row above the results that stands for no customer, such as "All customers". */
  firstRow?: ListRowProps;
  /** Adds a row above the results for creating a customer. */
  onAdd?(): void;
  /** Draws a checkbox on each row, for a caller that keeps the picker open to choose several customers. */
  selectedIds?: readonly string[];
}

export function CustomerPicker({firstRow, onAdd, selectedIds, ...dialogProps}: CustomerPickerProps): ReactNode {
  const {t} = useTranslation(['editor', 'customers']);
  const [searchText, setSearchText] = useState('');
  const query = useCustomerSearch({searchText});
  return (
    <PickerDialog<Customer>
      {...dialogProps}
      title={t('pickers.chooseCustomer')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={query}
      getKey={customer => customer.id}
      getRowProps={customer => ({
        title: getDisplayName(customer),
        icon: selectedIds && (selectedIds.includes(customer.id) ? 'checkbox-marked' : 'checkbox-blank-outline'),
        isSelected: selectedIds?.includes(customer.id),
        details: [customer.code, customer.tradeName && customer.name, customer.taxId],
      })}
      hasDoneButton={selectedIds !== undefined}
      header={
        <>
          {onAdd && <ListRow icon="account-plus-outline" title={t('customers:form.newTitle')} onPress={onAdd} />}
          {firstRow && <ListRow {...firstRow} />}
        </>
      }
      empty={{
        icon: 'account-outline',
        title: t('pickers.noCustomers'),
        message: onAdd ? undefined : t('pickers.noCustomersHint'),
      }}
    />
  );
}
