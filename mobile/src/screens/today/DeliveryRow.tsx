import {countDaysBetween} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/index.ts';
import type {DueDelivery} from '../../database/repositories/deliveries.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

export function DeliveryRow({delivery}: {delivery: DueDelivery}): ReactNode {
  const {t} = useTranslation('today');
  const {formatAmount} = useFormat();
  const navigation = useAppNavigation();
  const {today} = useWorkspace();
  const lateDayCount = countDaysBetween(delivery.deliveryDate ?? today, today);
  return (
    <ListRow
      icon="package-variant-closed"
      title={delivery.customerName}
      amount={formatAmount(delivery.openTotal)}
      details={[delivery.number, t('deliveries.ordered', {date: delivery.date})]}
      badge={lateDayCount > 0 ? {label: t('deliveries.late', {count: lateDayCount}), tone: 'error'} : undefined}
      onPress={() => navigation.navigate('DocumentDetail', {documentId: delivery.id})}
    />
  );
}
