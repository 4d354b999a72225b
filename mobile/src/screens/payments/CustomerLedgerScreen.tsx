import {isNegative, isOverdue, isPositive, isZero, type Customer, type DateRange} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CustomerPicker} from '../../components/catalog/index.ts';
import {
  ContextRow,
  ListRow,
  PagedList,
  PeriodRow,
  QueryState,
  Screen,
  SummaryStrip,
  type StatusBadgeProps,
} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useLedger} from '../../hooks/payments/useLedger.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {Statement, StatementEntry} from '../../services/statements/getStatement.ts';
import {usePrintActions} from '../printing/usePrintActions.ts';

const EARLIEST_DATE = '1900-01-01';

export function CustomerLedgerScreen({route, navigation}: ScreenProps<'CustomerLedger'>): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const {today} = useWorkspace();
  const {print, share, isPrinting, isSharing} = usePrintActions();
  const [chosenPeriod, setChosenPeriod] = useState<DateRange | null>(null);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const {customerId} = route.params;
  const period = chosenPeriod ?? {startDate: EARLIEST_DATE, endDate: today};
  const target = {kind: 'statement', id: customerId, period} as const;

  function showCustomer(customer: Customer): void {
    setIsPickingCustomer(false);
    navigation.setParams({customerId: customer.id});
  }

  return (
    <Screen
      title={t('ledger.title')}
      actions={[
        {icon: 'printer-outline', label: t('common:actions.print'), disabled: isPrinting, onPress: () => print(target)},
        {
          icon: 'share-variant-outline',
          label: t('common:actions.share'),
          disabled: isSharing,
          onPress: () => share(target),
        },
      ]}>
      <QueryState query={useLedger(customerId, period)}>
        {ledger => (
          <>
            <ContextRow
              icon="account-outline"
              label={t('fields.customer')}
              value={ledger.customerName}
              onPress={() => setIsPickingCustomer(true)}
            />
            <PeriodRow value={chosenPeriod} onChange={setChosenPeriod} onClear={() => setChosenPeriod(null)} />
            <LedgerList statement={ledger} />
          </>
        )}
      </QueryState>
      {isPickingCustomer && <CustomerPicker onSelect={showCustomer} onDismiss={() => setIsPickingCustomer(false)} />}
    </Screen>
  );
}

/** Newest first, so the opening balance is the last row. */
function LedgerList({statement: {period, entries, openingBalance, closingBalance}}: {statement: Statement}): ReactNode {
  const {t} = useTranslation('payments');
  const {formatAmount} = useFormat();
  const {today} = useWorkspace();
  const openingRow = (
    <ListRow
      title={t('ledger.openingBalance')}
      amount={formatAmount(openingBalance)}
      details={[t('ledger.before', {date: period.startDate})]}
    />
  );
  return (
    <>
      <PagedList
        query={{rows: [...entries].reverse()}}
        getKey={entry => entry.id}
        renderRow={entry => <LedgerRow entry={entry} />}
        empty={{icon: 'book-open-outline', title: t('ledger.empty'), message: t('ledger.emptyHint')}}
        footer={isZero(openingBalance) ? undefined : openingRow}
      />
      <SummaryStrip
        label={period.endDate < today ? t('ledger.balanceOn', {date: period.endDate}) : t('ledger.balance')}
        value={formatAmount(closingBalance)}
      />
    </>
  );
}

function LedgerRow({entry}: {entry: StatementEntry}): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const {formatAmount, formatDate} = useFormat();
  const navigation = useAppNavigation();
  const {today} = useWorkspace();
  const amountProps = {
    amount: formatAmount(entry.amount),
    amountColor: isNegative(entry.amount) ? 'success' : 'text',
  } as const;
  const balanceText = t('ledger.runningBalance', {amount: entry.balance});
  if (entry.kind === 'payment') {
    return (
      <ListRow
        {...amountProps}
        title={t(`common:paymentKinds.${entry.paymentKind}`)}
        details={[formatDate(entry.date), entry.method && t(`common:paymentMethods.${entry.method}`), balanceText]}
        onPress={() => navigation.navigate('PaymentDetail', {paymentId: entry.id})}
      />
    );
  }
  const openBadge: StatusBadgeProps = isOverdue(entry, today)
    ? {label: t('ledger.overdue'), tone: 'error'}
    : {label: t('ledger.open'), tone: 'warning'};
  return (
    <ListRow
      {...amountProps}
      title={`${t(`common:invoiceTypes.${entry.invoiceType}`)} ${entry.number}`}
      details={[formatDate(entry.date), balanceText]}
      badge={isPositive(entry.openTotal) ? openBadge : undefined}
      onPress={() => navigation.navigate('DocumentDetail', {documentId: entry.id})}
    />
  );
}
