import {isNegative, sumAllocations, type Payment} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, type ListRowProps} from '../../components/index.ts';
import type {ColorName} from '../../constants/colors.ts';
import type {PaymentSummary} from '../../database/repositories/payments.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

/** The money that moved or, if none did, the credit that was applied. */
export function getDisplayedAmount({method, amount, allocations}: Payment): string {
  return method === null ? sumAllocations(allocations) : amount;
}

function getAmountColor({method, amount}: Payment): ColorName {
  if (method === null) {
    return 'secondaryText';
  }
  return isNegative(amount) ? 'error' : 'text';
}

/** Opens the receipt. `rowProps` replace the defaults. */
export function PaymentRow({payment, ...rowProps}: {payment: PaymentSummary} & Partial<ListRowProps>): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const {formatAmount, formatDate} = useFormat();
  const navigation = useAppNavigation();
  const {kind, method, allocations} = payment;
  return (
    <ListRow
      title={payment.customerName ?? t('common:walkInCustomer')}
      amount={formatAmount(getDisplayedAmount(payment))}
      amountColor={getAmountColor(payment)}
      details={[
        formatDate(payment.date),
        kind !== 'collection' && t(`common:paymentKinds.${kind}`),
        method && t(`common:paymentMethods.${method}`),
        allocations.length > 1 ? t('list.invoiceCount', {count: allocations.length}) : allocations[0]?.invoiceNumber,
      ]}
      badge={payment.reversalId ? {label: t('list.reversed'), tone: 'neutral'} : undefined}
      onPress={() => navigation.push('PaymentDetail', {paymentId: payment.id})}
      {...rowProps}
    />
  );
}
