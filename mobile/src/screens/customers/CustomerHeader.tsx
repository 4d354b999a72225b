import {getDisplayName, type Customer} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {DetailList, IconButton, Text, useColors, useLayout, useSnackbar} from '../../components/index.ts';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {usePlatform} from '../../hooks/core/index.ts';
import {useTitleActions} from './useTitleActions.ts';

const MIN_TEXT_WIDTH = 160;

export function CustomerHeader({customer, hasTitle}: {customer: Customer; hasTitle: boolean}): ReactNode {
  const {t} = useTranslation('customers');
  const colors = useColors();
  const {fontScale} = useLayout();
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

  return (
    <View style={[styles.header, {backgroundColor: colors.contextRow, borderColor: colors.divider}]}>
      <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        {hasTitle && (
          <Text role="heading" aria-level={2} variant="heading">
            {getDisplayName(customer)}
          </Text>
        )}
        {address !== null && <Text>{address.replaceAll('\n', ', ')}</Text>}
        <DetailList details={[customer.code, customer.tradeName && customer.name, customer.taxId]} />
      </View>
      <View style={styles.actions}>
        {phone !== null && (
          <IconButton icon="phone-outline" label={t('detail.call')} onPress={() => callNumber(phone)} />
        )}
        {(coordinates !== null || address !== null) && (
          <IconButton icon="navigation-variant-outline" label={t('detail.directions')} onPress={openDirections} />
        )}
        {hasTitle && titleActions.map(action => <IconButton key={action.label} {...action} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  actions: {flexDirection: 'row', paddingHorizontal: SPACING.xs},
});
