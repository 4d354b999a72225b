import {DOCUMENT_STATUSES, DOCUMENT_TYPES, type DocumentFilter} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CustomerPicker} from '../../components/catalog/index.ts';
import {ContextRow, PeriodRow, SelectRow, useColors, useLayout} from '../../components/index.ts';
import {useCustomerName} from '../../hooks/documents/useDocument.ts';

export interface DocumentFiltersProps {
  filter: DocumentFilter;
  onChange(changes: DocumentFilter): void;
}

export function DocumentFilters({filter, onChange}: DocumentFiltersProps): ReactNode {
  const {t} = useTranslation(['documents', 'common']);
  const colors = useColors();
  const {isLargeText} = useLayout();
  const {type, status, customerId, startDate, endDate} = filter;
  const cellStyle = isLargeText ? styles.fullCell : styles.halfCell;
  return (
    <View style={[styles.grid, {backgroundColor: colors.contextRow}]}>
      <View style={cellStyle}>
        <SelectRow
          icon="file-document-outline"
          label={t('list.type')}
          options={[
            {value: undefined, label: t('list.allTypes')},
            ...DOCUMENT_TYPES.map(value => ({value, label: t(`list.types.${value}`)})),
          ]}
          value={type}
          onChange={value => onChange({type: value})}
        />
      </View>
      <View style={cellStyle}>
        <SelectRow
          icon="progress-check"
          label={t('list.status')}
          options={[
            {value: undefined, label: t('list.allStatuses')},
            {value: 'open', label: t('list.openStatus'), description: t('list.openStatusHint')},
            ...DOCUMENT_STATUSES.map(value => ({value, label: t(`common:documentStatuses.${value}`)})),
          ]}
          value={status}
          onChange={value => onChange({status: value})}
        />
      </View>
      <View style={cellStyle}>
        <CustomerFilter customerId={customerId} onChange={value => onChange({customerId: value})} />
      </View>
      <View style={cellStyle}>
        <PeriodRow
          value={startDate && endDate ? {startDate, endDate} : null}
          onChange={onChange}
          onClear={() => onChange({startDate: undefined, endDate: undefined})}
        />
      </View>
    </View>
  );
}

interface CustomerFilterProps {
  customerId: string | undefined;
  onChange(customerId: string | undefined): void;
}

function CustomerFilter({customerId, onChange}: CustomerFilterProps): ReactNode {
  const {t} = useTranslation('documents');
  const customerName = useCustomerName(customerId ?? null);
  const [isOpen, setIsOpen] = useState(false);

  function selectCustomer(selectedId: string | undefined): void {
    setIsOpen(false);
    onChange(selectedId);
  }

  return (
    <>
      <ContextRow
        icon="account-outline"
        label={t('facts.customer')}
        value={customerName ?? t('list.allCustomers')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CustomerPicker
          firstRow={{
            icon: 'account-multiple-outline',
            title: t('list.allCustomers'),
            onPress: () => selectCustomer(undefined),
          }}
          onSelect={customer => selectCustomer(customer.id)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end'},
  halfCell: {width: '50%'},
  fullCell: {width: '100%'},
});
