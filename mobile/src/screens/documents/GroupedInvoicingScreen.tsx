import {listDistinct, sumAmounts} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Footer,
  Notice,
  OnlineOnlyNotice,
  PagedList,
  QueryState,
  Screen,
  SelectRow,
  SummaryStrip,
  TwoPane,
  useConfirm,
  useLayout,
} from '../../components/index.ts';
import type {DeliveryGroup} from '../../database/repositories/monthlyDeliveries.ts';
import {useIsOffline, useWorkspace} from '../../hooks/core/index.ts';
import {useDeliveryGroups, useIssueGroupedInvoices} from '../../hooks/documents/useGroupedInvoicing.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {DeliveryGroupPane} from './DeliveryGroupPane.tsx';
import {DeliveryGroupRow} from './DeliveryGroupRow.tsx';
import {GroupedInvoicingOutcome} from './GroupedInvoicingOutcome.tsx';

export function GroupedInvoicingScreen(): ReactNode {
  const {t} = useTranslation(['documents', 'common']);
  const {user} = useWorkspace();
  const query = useDeliveryGroups();
  return (
    <Screen title={t('grouping.title')}>
      {user.role === 'admin' ? (
        <QueryState query={query}>{groups => <MonthlyDeliveries allGroups={groups} />}</QueryState>
      ) : (
        <EmptyState icon="lock-outline" title={t('common:errors.forbidden')} />
      )}
    </Screen>
  );
}

function MonthlyDeliveries({allGroups}: {allGroups: DeliveryGroup[]}): ReactNode {
  const {t} = useTranslation('documents');
  const {formatAmount} = useFormat();
  const {today} = useWorkspace();
  const {isTwoPane} = useLayout();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const invoicing = useIssueGroupedInvoices();
  const [chosenMonth, setChosenMonth] = useState('');
  const [selectedCustomerId, setSelectedCustomerId] = useState<string | null>(null);

  const months = listDistinct(allGroups.map(group => group.month));
  const month = months.includes(chosenMonth) ? chosenMonth : months[0];
  const groups = allGroups.filter(group => group.month === month);
  const hasGroups = groups.length > 0;
  const selectedGroup = groups.find(group => group.customerId === selectedCustomerId) ?? groups.at(0);

  function openGroup({customerId}: DeliveryGroup): void {
    if (isTwoPane) {
      setSelectedCustomerId(customerId);
    } else {
      navigation.push('DocumentList', {customerId});
    }
  }

  function formatMonth(value: string): string {
    const [year, monthNumber] = value.split('-');
    const monthNames: Record<string, string> = t('grouping.monthNames', {returnObjects: true});
    return t('grouping.monthOfYear', {monthName: monthNames[monthNumber], year});
  }

  async function invoiceGroups(chosenGroups: DeliveryGroup[]): Promise<void> {
    const isConfirmed = await confirm({
      title: t('grouping.confirmTitle', {count: chosenGroups.length}),
      message: t('grouping.confirmMessage', {total: sumOpenTotals(chosenGroups)}),
      confirmLabel: t('grouping.confirm'),
    });
    if (isConfirmed) {
      invoicing.mutate({month, customerIds: chosenGroups.map(group => group.customerId)});
    }
  }

  const list = (
    <>
      {hasGroups && (
        <SelectRow
          icon="calendar-month-outline"
          label={t('grouping.month')}
          options={months.map(value => ({value, label: formatMonth(value)}))}
          value={month}
          onChange={setChosenMonth}
        />
      )}
      <PagedList
        query={{rows: groups}}
        getKey={group => group.customerId}
        renderRow={group => (
          <DeliveryGroupRow
            group={group}
            error={invoicing.data?.errorsByCustomerId.get(group.customerId)}
            isSelected={isTwoPane && group === selectedGroup}
            canInvoice={!isOffline && !invoicing.isPending}
            onOpen={() => openGroup(group)}
            onInvoice={() => invoiceGroups([group])}
          />
        )}
        empty={{icon: 'calendar-check-outline', title: t('grouping.empty'), message: t('grouping.emptyHint')}}
        header={
          <>
            <OnlineOnlyNotice />
            {invoicing.data && <GroupedInvoicingOutcome result={invoicing.data} />}
            {hasGroups && today.startsWith(month) && (
              <Notice isBanner tone="neutral" message={t('grouping.unfinishedMonth')} />
            )}
          </>
        }
      />
      {hasGroups && (
        <>
          <SummaryStrip label={t('grouping.total')} value={formatAmount(sumOpenTotals(groups))} />
          <Footer>
            <ErrorNotice error={invoicing.error} />
            <Button
              variant="confirm"
              label={t('grouping.invoiceAll')}
              disabled={isOffline}
              isLoading={invoicing.isPending}
              onPress={() => invoiceGroups(groups)}
            />
          </Footer>
        </>
      )}
    </>
  );
  if (!selectedGroup) {
    return list;
  }
  const detail = isTwoPane && <DeliveryGroupPane key={`${month}:${selectedGroup.customerId}`} group={selectedGroup} />;
  return <TwoPane leftRatio={0.5} left={list} right={detail} />;
}

function sumOpenTotals(groups: DeliveryGroup[]): string {
  return sumAmounts(groups.map(group => group.openTotal));
}
