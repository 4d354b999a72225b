import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListRow, Text} from '../../components/index.ts';
import type {DeliveryGroup} from '../../database/repositories/monthlyDeliveries.ts';
import {translateError} from '../../i18n/translateError.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

export interface DeliveryGroupRowProps {
  group: DeliveryGroup;
  /** Why the last attempt failed. With one, the row opens the customer's form instead of its documents. */
  error: unknown;
  isSelected: boolean;
  canInvoice: boolean;
  onOpen(): void;
  onInvoice(): void;
}

export function DeliveryGroupRow({
  group,
  error,
  isSelected,
  canInvoice,
  onOpen,
  onInvoice,
}: DeliveryGroupRowProps): ReactNode {
  const {t} = useTranslation('documents');
  const {formatAmount} = useFormat();
  const navigation = useAppNavigation();
  const {customerId, customerName, deliveryNoteIds, openTotal} = group;
  return (
    <ListRow
      title={customerName}
      amount={formatAmount(openTotal)}
      details={[t('grouping.deliveryNoteCount', {count: deliveryNoteIds.length})]}
      isSelected={isSelected}
      onPress={error ? () => navigation.push('CustomerForm', {customerId}) : onOpen}
      trailing={
        <Button
          variant="text"
          label={t('grouping.invoice')}
          accessibilityLabel={t('grouping.invoiceCustomer', {customerName})}
          disabled={!canInvoice}
          onPress={onInvoice}
        />
      }>
      {error ? (
        <Text variant="label" color="error">
          {translateError(error)}
        </Text>
      ) : null}
    </ListRow>
  );
}
