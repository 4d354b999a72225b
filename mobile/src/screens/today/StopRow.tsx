import {getDisplayName, isPositive, type StopStatus} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, ListRow, Text, type IconName} from '../../components/index.ts';
import type {ColorName, Tone} from '../../constants/colors.ts';
import {SPACING} from '../../constants/spacing.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {TodayStop} from '../../services/today/todayOverview.ts';
import {getStreet} from '../../components/map/customerLocation.ts';
import {StopNumber, type StopVariant} from '../routes/StopNumber.tsx';

type ShownStatus = StopStatus | 'next';

export const STATUS_STYLES: Record<ShownStatus, {variant: StopVariant; tone: Tone}> = {
  pending: {variant: 'pending', tone: 'info'},
  next: {variant: 'next', tone: 'warning'},
  order: {variant: 'productive', tone: 'success'},
  delivery: {variant: 'productive', tone: 'success'},
  collection: {variant: 'productive', tone: 'success'},
  noOrder: {variant: 'unproductive', tone: 'neutral'},
  closed: {variant: 'unproductive', tone: 'neutral'},
};

export function getShownStatus(stop: TodayStop, nextStop: TodayStop | null): ShownStatus {
  return stop.position === nextStop?.position ? 'next' : stop.status;
}

export function StopRow({stop, nextStop}: {stop: TodayStop; nextStop: TodayStop | null}): ReactNode {
  const {t} = useTranslation('today');
  const {formatAmount} = useFormat();
  const navigation = useAppNavigation();
  const {customer, position, salesTotal} = stop;
  const status = getShownStatus(stop, nextStop);
  const {variant, tone} = STATUS_STYLES[status];
  return (
    <ListRow
      leading={<StopNumber position={position} variant={variant} />}
      title={getDisplayName(customer)}
      amount={isPositive(salesTotal) ? formatAmount(salesTotal) : undefined}
      details={[getStreet(customer)]}
      badge={{label: t(`statuses.${status}`), tone}}
      onPress={() => navigation.navigate('CustomerDetail', {customerId: customer.id})}>
      <StopReminders stop={stop} />
    </ListRow>
  );
}

/** What is left to deliver or to collect at a stop. */
export function StopReminders({stop: {hasDueDelivery, overdueTotal}}: {stop: TodayStop}): ReactNode {
  const {t} = useTranslation('today');
  const hasOverdueInvoices = isPositive(overdueTotal);
  return (
    (hasDueDelivery || hasOverdueInvoices) && (
      <View style={styles.reminders}>
        {hasDueDelivery && <Reminder icon="package-variant-closed" color="primary" text={t('reminders.delivery')} />}
        {hasOverdueInvoices && (
          <Reminder icon="cash-clock" color="error" text={t('reminders.overdue', {overdueTotal})} />
        )}
      </View>
    )
  );
}

function Reminder({icon, color, text}: {icon: IconName; color: ColorName; text: string}): ReactNode {
  return (
    <View style={styles.reminder}>
      <Icon name={icon} color={color} size={16} />
      <Text variant="label" color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reminders: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
  reminder: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
