import {getWeekday} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChartCard, type ChartEntry} from '../../components/charts/ChartCard.tsx';
import {Columns, EmptyState, KeyFigure, Notice, Section} from '../../components/index.ts';
import {useSyncStatus, useWorkspace} from '../../hooks/core/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ActivityReport} from '../../services/activity/activityReport.ts';

const MIN_CHART_WIDTH = 340;

export function SalesDashboard({report}: {report: ActivityReport}): ReactNode {
  const {t} = useTranslation('activity');
  const {formatAmount, formatQuantity} = useFormat();
  const {salesTotal, saleCount, averageSale, collectedTotal, visitCount, days} = report;
  return (
    <Section>
      <HistoryNotices report={report} />
      <Columns>
        <KeyFigure label={t('figures.sales')} value={formatAmount(salesTotal)} caption={t('figures.taxIncluded')} />
        <KeyFigure label={t('figures.collected')} value={formatAmount(collectedTotal)} valueColor="success" />
        <KeyFigure
          label={t('figures.averageSale')}
          value={formatAmount(averageSale)}
          caption={t('figures.saleCount', {count: saleCount})}
        />
        <KeyFigure label={t('figures.visits')} value={formatQuantity(String(visitCount))} />
      </Columns>
      {days.length > 0 ? (
        <SalesCharts report={report} />
      ) : (
        <EmptyState icon="chart-box-outline" title={t('noSales')} message={t('noSalesHint')} />
      )}
    </Section>
  );
}

/** Says why the figures may be lower than the company's own. */
function HistoryNotices({report: {historyStartDate}}: {report: ActivityReport}): ReactNode {
  const {t} = useTranslation('activity');
  const {company} = useWorkspace();
  const {firstPullProgress} = useSyncStatus();
  return (
    <>
      {firstPullProgress !== null && <Notice tone="warning" message={t('history.downloading')} />}
      {historyStartDate !== null && company.createdAt < historyStartDate && (
        <Notice tone="warning" message={t('history.limited', {historyStartDate})} />
      )}
    </>
  );
}

/** Converts `2027-01-08` to `8/1`. */
function formatAxisDate(date: string): string {
  const [, month, day] = date.split('-').map(Number);
  return `${day}/${month}`;
}

function SalesCharts({report: {days, weeks, topCustomers}}: {report: ActivityReport}): ReactNode {
  const {t} = useTranslation(['activity', 'common']);
  const {formatDate} = useFormat();
  const weekdayNames = t('common:shortWeekdays', {returnObjects: true});
  const dayEntries = days.map(({date, salesTotal}): ChartEntry => ({
    label: formatAxisDate(date),
    name: `${weekdayNames[getWeekday(date)]} ${formatDate(date)}`,
    amount: salesTotal,
  }));
  const weekEntries = weeks.map(({startDate, endDate, salesTotal}): ChartEntry => ({
    label: formatAxisDate(startDate),
    name: `${formatDate(startDate)} – ${formatDate(endDate)}`,
    amount: salesTotal,
  }));
  const customerEntries = topCustomers.map(({customerName, salesTotal}, index): ChartEntry => ({
    label: String(index + 1),
    name: `${index + 1}. ${customerName ?? t('common:walkInCustomer')}`,
    amount: salesTotal,
  }));
  return (
    <>
      <ChartCard title={t('charts.days')} entries={dayEntries} />
      <Columns minColumnWidth={MIN_CHART_WIDTH}>
        <ChartCard title={t('charts.weeks')} entries={weekEntries} />
        {customerEntries.length > 0 && (
          <ChartCard title={t('charts.customers')} entries={customerEntries} isListInitiallyOpen />
        )}
      </Columns>
    </>
  );
}
