import {getDisplayName, type Customer} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {DetailList, Text, useSnackbar, type IconButtonProps} from '../../components/index.ts';
import {PaneHeader} from '../../components/layout/PaneHeader.tsx';
import {usePlatform} from '../../hooks/core/index.ts';
import {useTitleActions} from './useTitleActions.ts';

export function CustomerHeader({customer, hasTitle}: {customer: Customer; hasTitle: boolean}): ReactNode {
  const {t} = useTranslation('customers');
  const {showMessage} = useSnackbar();
  const {location} = usePlatform();
  const titleActions = useTitleActions(customer);
  const {lat, lng, phone} = customer;
  const address = customer.deliveryAddress ?? customer.address;
  const coordinates = lat === null || lng === null ? null : {lat, lng};

  async function openDirections(): Promise<void> {
    if (!(await location.openDirections({coordinates, address}))) {
      showMessage(t('detail.noNavigationApp'));
    }
  }

  function callNumber(phoneNumber: string): void {
    Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`).catch(() => showMessage(t('detail.cannotCall')));
  }

  const contactActions: IconButtonProps[] = [];
  if (phone !== null) {
    contactActions.push({icon: 'phone-outline', label: t('detail.call'), onPress: () => callNumber(phone)});
  }
  if (coordinates !== null || address !== null) {
    contactActions.push({icon: 'navigation-variant-outline', label: t('detail.directions'), onPress: openDirections});
  }
  return (
    <PaneHeader
      title={hasTitle ? getDisplayName(customer) : undefined}
      actions={hasTitle ? [...contactActions, ...titleActions] : contactActions}>
      {address !== null && <Text>{address.replaceAll('\n', ', ')}</Text>}
      <DetailList details={[customer.code, customer.tradeName && customer.name, customer.taxId]} />
    </PaneHeader>
  );
}
