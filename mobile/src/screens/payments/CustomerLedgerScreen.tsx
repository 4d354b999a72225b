import {isNegative, isOverdue, isPositive, isZero, type Customer, type DateRange} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CustomerPicker} from '../../components/catalog/index.ts';
import {
  ContextRow,
  EmptyState,
  ListRow,
  PagedList,
  PeriodRow,
  QueryState,
  Screen,
  SummaryStrip,
  TwoPane,
  useLayout,
  type StatusBadgeProps,
} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useLedger} from '../../hooks/payments/useLedger.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import type {Statement, StatementEntry} from '../../services/statements/getStatement.ts';
import {DocumentView} from '../documents/DocumentView.tsx';
import {usePrintActions} from '../printing/usePrintActions.ts';
import {PaymentPane} from './PaymentPane.tsx';

const EARLIEST_DATE = '1900-01-01';

export function CustomerLedgerScreen({route, navigation}: ScreenProps<'CustomerLedger'>): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const {today} = useWorkspace();
  const {print, share, isPrinting, isSharing} = usePrintActions();
  const [chosenPeriod, setChosenPeriod] = useState<DateRange | null>(null);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const [selectedEntry, setSelectedEntry] = useState<StatementEntry | null>(null);
  const {isTwoPane} = useLayout();
  const {customerId} = route.params;
  const period = chosenPeriod ?? {startDate: EARLIEST_DATE, endDate: today};
  const target = {kind: 'statement', id: customerId, period} as const;

  function showCustomer(customer: Customer): void {
    setIsPickingCustomer(false);
    setSelectedEntry(null);
    navigation.setParams({customerId: customer.id});
  }

  function openEntry(entry: StatementEntry): void {
    if (isTwoPane) {
      setSelectedEntry(entry);
    } else if (entry.kind === 'payment') {
      navigation.navigate('PaymentDetail', {paymentId: entry.id});
    } else {
      navigation.navigate('DocumentDetail', {documentId: entry.id});
    }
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
      <TwoPane
        left={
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
                <LedgerList
                  statement={ledger}
                  selectedId={isTwoPane ? selectedEntry?.id : undefined}
                  onOpen={openEntry}
                />
              </>
            )}
          </QueryState>
        }
        right={<EntryPane key={selectedEntry?.id} entry={selectedEntry} />}
      />
      {isPickingCustomer && <CustomerPicker onSelect={showCustomer} onDismiss={() => setIsPickingCustomer(false)} />}
    </Screen>
  );
}

function EntryPane({entry}: {entry: StatementEntry | null}): ReactNode {
  const {t} = useTranslation('payments');
  if (entry === null) {
    return <EmptyState icon="book-open-outline" title={t('ledger.select')} />;
  }
  return entry.kind === 'payment' ? (
    <PaymentPane paymentId={entry.id} />
  ) : (
    <DocumentView documentId={entry.id} isWide={false} />
  );
}

interface LedgerListProps {
  statement: Statement;
  selectedId?: string;
  onOpen(entry: StatementEntry): void;
}

/** Newest first, so the opening balance is the last row. */
function LedgerList({statement, selectedId, onOpen}: LedgerListProps): ReactNode {
  const {period, entries, openingBalance, closingBalance} = statement;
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
        renderRow={entry => (
          <LedgerRow entry={entry} isSelected={entry.id === selectedId} onPress={() => onOpen(entry)} />
        )}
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

interface LedgerRowProps {
  entry: StatementEntry;
  isSelected: boolean;
  onPress(): void;
}

function LedgerRow({entry, isSelected, onPress}: LedgerRowProps): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const {formatAmount, formatDate} = useFormat();
  const {today} = useWorkspace();
  const rowProps = {
    isSelected,
    onPress,
    amount: formatAmount(entry.amount),
    amountColor: isNegative(entry.amount) ? 'success' : 'text',
  } as const;
  const balanceText = t('ledger.runningBalance', {amount: entry.balance});
  if (entry.kind === 'payment') {
    return (
      <ListRow
        {...rowProps}
        title={t(`common:paymentKinds.${entry.paymentKind}`)}
        details={[formatDate(entry.date), entry.method && t(`common:paymentMethods.${entry.method}`), balanceText]}
      />
    );
  }
  const openBadge: StatusBadgeProps = isOverdue(entry, today)
    ? {label: t('ledger.overdue'), tone: 'error'}
    : {label: t('ledger.open'), tone: 'warning'};
  return (
    <ListRow
      {...rowProps}
      title={`${t(`common:invoiceTypes.${entry.invoiceType}`)} ${entry.number}`}
      details={[formatDate(entry.date), balanceText]}
      badge={isPositive(entry.openTotal) ? openBadge : undefined}
    />
  );
}
