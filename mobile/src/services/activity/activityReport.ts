import {
  addDays,
  countDaysBetween,
  getPeriodRange,
  groupByKey,
  roundAmount,
  sumAmounts,
  type DateRange,
} from '@trajin/domain';
import Big from 'big.js';
import type {ActivityFilter, CustomerSales, DailySales, Sales} from '../../database/repositories/activity.ts';
import type {Repositories} from '../../database/repositories/index.ts';

const TOP_CUSTOMER_COUNT = 8;

/** The dates of a week that lie in the period. */
type WeeklySales = Sales & DateRange;

export interface ActivityReport extends Sales {
  /** Null unless the device's history starts after the start of the requested period. */
  historyStartDate: string | null;
  averageSale: string;
  collectedTotal: string;
  visitCount: number;
  /** Every date from the first to the last that has a document. */
  days: DailySales[];
  weeks: WeeklySales[];
  topCustomers: CustomerSales[];
}

/** Before its history starts, a device has only the documents that were still open, whose sum would mislead. */
export async function limitToHistory({localState}: Repositories, filter: ActivityFilter): Promise<ActivityFilter> {
  const startDate = await localState.getValue('historyStartDate');
  return startDate !== null && startDate > filter.period.startDate
    ? {...filter, period: {...filter.period, startDate}}
    : filter;
}

export async function getActivityReport(
  repositories: Repositories,
  requestedFilter: ActivityFilter,
): Promise<ActivityReport> {
  const {activity} = repositories;
  const filter = await limitToHistory(repositories, requestedFilter);
  const {startDate} = filter.period;
  const days = addMissingDays(await activity.listDailySales(filter));
  const {salesTotal, saleCount} = sumSales(days);
  return {
    historyStartDate: startDate === requestedFilter.period.startDate ? null : startDate,
    salesTotal,
    saleCount,
    averageSale: saleCount > 0 ? roundAmount(new Big(salesTotal).div(saleCount)) : '0.00',
    collectedTotal: await activity.sumPayments(filter),
    visitCount: await activity.countVisits(filter),
    days,
    weeks: groupByWeek(days),
    topCustomers: await activity.listCustomerSales(filter, {offset: 0, limit: TOP_CUSTOMER_COUNT}),
  };
}

function sumSales(days: readonly Sales[]): Sales {
  return {
    salesTotal: sumAmounts(days.map(day => day.salesTotal)),
    saleCount: days.reduce((count, day) => count + day.saleCount, 0),
  };
}

function addMissingDays(days: readonly DailySales[]): DailySales[] {
  if (days.length === 0) {
    return [];
  }
  const daysByDate = new Map(days.map(day => [day.date, day]));
  const firstDate = days[0].date;
  return Array.from({length: countDaysBetween(firstDate, days.at(-1)!.date) + 1}, (_day, index) => {
    const date = addDays(firstDate, index);
    return daysByDate.get(date) ?? {date, salesTotal: '0.00', saleCount: 0};
  });
}

function groupByWeek(days: readonly DailySales[]): WeeklySales[] {
  const daysByMonday = groupByKey(days, day => getPeriodRange(day.date, 'isoWeek').startDate);
  return [...daysByMonday.values()].map(weekDays => ({
    ...sumSales(weekDays),
    startDate: weekDays[0].date,
    endDate: weekDays.at(-1)!.date,
  }));
}
