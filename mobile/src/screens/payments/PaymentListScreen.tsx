import {getDisplayName, getPeriodRange, type Customer, type DateRange, type PaymentMethod} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CustomerPicker} from '../../components/catalog/index.ts';
import {
  ContextRow,
  EmptyState,
  PagedList,
  PeriodRow,
  Screen,
  SelectRow,
  SummaryStrip,
  TwoPane,
  useLayout,
} from '../../components/index.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {usePaymentList, usePaymentTotal} from '../../hooks/payments/usePayments.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {PaymentPane} from './PaymentPane.tsx';
import {PaymentRow} from './PaymentRow.tsx';
import {useMethodOptions} from './useMethodOptions.ts';

export function PaymentListScreen({navigation}: ScreenProps<'PaymentList'>): ReactNode {
  const {t} = useTranslation('payments');
  const {isTwoPane} = useLayout();
  const {isReadOnly} = useSession();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isPickingPayer, setIsPickingPayer] = useState(false);

  function startPayment(payer: Customer): void {
    setIsPickingPayer(false);
    navigation.navigate('PaymentEntry', {customerId: payer.id});
  }

  return (
    <Screen
      title={t('list.title')}
      actions={[{icon: 'plus', label: t('entry.title'), disabled: isReadOnly, onPress: () => setIsPickingPayer(true)}]}>
      <TwoPane
        left={
          <PaymentList
            selectedId={isTwoPane ? selectedId : null}
            onOpen={isTwoPane ? setSelectedId : paymentId => navigation.navigate('PaymentDetail', {paymentId})}
          />
        }
        right={
          selectedId ? (
            <PaymentPane key={selectedId} paymentId={selectedId} />
          ) : (
            <EmptyState icon="receipt-text-outline" title={t('list.select')} message={t('list.selectHint')} />
          )
        }
      />
      {isPickingPayer && <CustomerPicker onSelect={startPayment} onDismiss={() => setIsPickingPayer(false)} />}
    </Screen>
  );
}

function PaymentList({selectedId, onOpen}: {selectedId: string | null; onOpen(paymentId: string): void}): ReactNode {
  const {t} = useTranslation('payments');
  const {formatAmount} = useFormat();
  const {today} = useWorkspace();
  const methodOptions = useMethodOptions();
  const [period, setPeriod] = useState<DateRange | null>(getPeriodRange(today, 'month'));
  const [method, setMethod] = useState<PaymentMethod | null>(null);
  const [customer, setCustomer] = useState<Customer | null>(null);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const filter = {customerId: customer?.id, method, period};
  const query = usePaymentList(filter);
  const {data: total} = usePaymentTotal(filter);

  function filterByCustomer(chosenCustomer: Customer | null): void {
    setCustomer(chosenCustomer);
    setIsPickingCustomer(false);
  }

  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            <ContextRow
              icon="account-outline"
              label={t('fields.customer')}
              value={customer ? getDisplayName(customer) : t('list.allCustomers')}
              onPress={() => setIsPickingCustomer(true)}
            />
            <PeriodRow value={period} onChange={setPeriod} onClear={() => setPeriod(null)} />
            <SelectRow<PaymentMethod | null>
              icon="credit-card-outline"
              label={t('fields.method')}
              options={[{value: null, label: t('list.allMethods')}, ...methodOptions]}
              value={method}
              onChange={setMethod}
            />
          </>
        }
        getKey={payment => payment.id}
        renderRow={payment => (
          <PaymentRow payment={payment} isSelected={payment.id === selectedId} onPress={() => onOpen(payment.id)} />
        )}
        empty={{icon: 'cash-multiple', title: t('list.empty'), message: t('list.emptyHint')}}
      />
      <SummaryStrip label={t('list.total')} value={total && formatAmount(total)} />
      {isPickingCustomer && (
        <CustomerPicker
          firstRow={{title: t('list.allCustomers'), onPress: () => filterByCustomer(null)}}
          onSelect={filterByCustomer}
          onDismiss={() => setIsPickingCustomer(false)}
        />
      )}
    </>
  );
}
