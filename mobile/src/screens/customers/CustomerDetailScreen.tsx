import {getDisplayName} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/index.ts';
import {useCustomerOverview} from '../../hooks/customers/useCustomers.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {CustomerPane} from './CustomerPane.tsx';
import {useTitleActions} from './useTitleActions.ts';

export function CustomerDetailScreen({route}: ScreenProps<'CustomerDetail'>): ReactNode {
  const {t} = useTranslation('customers');
  const {customerId} = route.params;
  const customer = useCustomerOverview(customerId).data?.customer;
  const actions = useTitleActions(customer);
  return (
    <Screen title={customer ? getDisplayName(customer) : t('detail.title')} actions={actions}>
      <CustomerPane customerId={customerId} />
    </Screen>
  );
}
