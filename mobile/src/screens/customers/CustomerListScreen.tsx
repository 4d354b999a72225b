import {canCreateRow, getDisplayName, isNegative, isPositive, isZero} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  SelectRow,
  TwoPane,
  useLayout,
  type EmptyStateProps,
  type ListRowProps,
} from '../../components/index.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useCustomerList} from '../../hooks/customers/useCustomers.ts';
import {useNameOptions} from '../../hooks/useNameOptions.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import type {CustomerListEntry} from '../../services/customers/customerOverview.ts';
import {CustomerPane} from './CustomerPane.tsx';

export function CustomerListScreen({route, navigation}: ScreenProps<'CustomerList'>): ReactNode {
  const {t} = useTranslation(['customers', 'common']);
  const {isTwoPane} = useLayout();
  const {isReadOnly} = useSession();
  const canAdd = canCreateRow(useWorkspace(), 'customers');
  const routeOptions = useNameOptions('routes');
  const [searchText, setSearchText] = useState('');
  const [routeId, setRouteId] = useState<string | null>(null);
  const query = useCustomerList({searchText, routeId});
  const selectedId = route.params?.selectedCustomerId;

  function openCustomer(customerId: string): void {
    if (isTwoPane) {
      navigation.setParams({selectedCustomerId: customerId});
    } else {
      navigation.navigate('CustomerDetail', {customerId});
    }
  }

  const addAction = {icon: 'plus', disabled: isReadOnly, onPress: () => navigation.navigate('CustomerForm')} as const;
  const noCustomers: EmptyStateProps = {
    icon: 'account-multiple-outline',
    title: t('list.empty'),
    message: canAdd ? t('list.emptyHint') : t('list.emptyErpHint'),
    action: canAdd ? {...addAction, label: t('common:actions.add')} : undefined,
  };
  const noStops: EmptyStateProps = {
    icon: 'map-marker-path',
    title: t('list.emptyRoute'),
    action: {label: t('list.showAll'), variant: 'outlined', onPress: () => setRouteId(null)},
  };
  const placeholder = query.rows.length > 0 && (
    <EmptyState icon="card-account-details-outline" title={t('list.select')} message={t('list.selectHint')} />
  );
  return (
    <Screen title={t('list.title')} actions={[canAdd && {...addAction, label: t('list.add')}]}>
      <TwoPane
        left={
          <>
            {routeOptions.length > 0 && (
              <SelectRow<string | null>
                icon="map-marker-path"
                label={t('list.route')}
                options={[{value: null, label: t('list.allRoutes')}, ...routeOptions]}
                value={routeId}
                onChange={setRouteId}
              />
            )}
            <SearchField label={t('list.search')} value={searchText} onChange={setSearchText} />
            <PagedList
              query={query}
              searchText={searchText}
              getKey={entry => entry.customer.id}
              renderRow={entry => (
                <CustomerRow
                  entry={entry}
                  isSelected={isTwoPane && entry.customer.id === selectedId}
                  onPress={() => openCustomer(entry.customer.id)}
                />
              )}
              empty={routeId === null ? noCustomers : noStops}
            />
          </>
        }
        right={selectedId ? <CustomerPane key={selectedId} customerId={selectedId} hasTitle /> : placeholder}
      />
    </Screen>
  );
}

interface CustomerRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress'> {
  entry: CustomerListEntry;
}

function CustomerRow({entry: {customer, balance, overdueTotal}, ...rowProps}: CustomerRowProps): ReactNode {
  const {t} = useTranslation('customers');
  const {formatAmount} = useFormat();
  return (
    <ListRow
      {...rowProps}
      title={getDisplayName(customer)}
      amount={isZero(balance) ? undefined : formatAmount(balance)}
      amountColor={isNegative(balance) ? 'success' : undefined}
      details={[customer.code, customer.tradeName ? customer.name : customer.taxId]}
      badge={isPositive(overdueTotal) ? {label: t('detail.overdue'), tone: 'error'} : undefined}
    />
  );
}
