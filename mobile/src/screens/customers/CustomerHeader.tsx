import {getDisplayName, getFirstPhoneNumber, type Customer} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {DetailList, Text, useSnackbar, type IconButtonProps} from '../../components/index.ts';
import {PaneHeader} from '../../components/layout/PaneHeader.tsx';
import {getVisitAddress} from '../../components/map/customerLocation.ts';
import {useDirectionsAction} from '../../components/map/useDirectionsAction.ts';
import {useTitleActions} from './useTitleActions.ts';

export function CustomerHeader({customer, hasTitle}: {customer: Customer; hasTitle: boolean}): ReactNode {
  const {t} = useTranslation('customers');
  const {showMessage} = useSnackbar();
  const directionsAction = useDirectionsAction(customer);
  const titleActions = useTitleActions(customer);
  const {phone} = customer;
  const address = getVisitAddress(customer);

  function callFirstNumber(phoneText: string): void {
    Linking.openURL(`tel:${getFirstPhoneNumber(phoneText)}`).catch(() => showMessage(t('detail.cannotCall')));
  }

  const contactActions: IconButtonProps[] = [];
  if (phone !== null) {
    contactActions.push({icon: 'phone-outline', label: t('detail.call'), onPress: () => callFirstNumber(phone)});
  }
  if (directionsAction) {
    contactActions.push(directionsAction);
  }
  return (
    <PaneHeader
      title={hasTitle ? getDisplayName(customer) : undefined}
      actions={hasTitle ? [...contactActions, ...titleActions] : contactActions}>
      {address !== null && <Text>{address}</Text>}
      <DetailList details={[customer.code, customer.tradeName && customer.name, customer.taxId]} />
    </PaneHeader>
  );
}
