import {addDays, getPeriodRange, type DateRange, type PeriodUnit} from '@trajin/domain';

interface NamedPeriod {
  name: 'today' | 'yesterday' | 'thisWeek' | 'thisMonth' | 'lastMonth' | 'thisQuarter' | 'lastQuarter' | 'thisYear';
  range: DateRange;
}

function getPreviousRange(date: string, unit: PeriodUnit): DateRange {
  return getPeriodRange(addDays(getPeriodRange(date, unit).startDate, -1), unit);
}

export function listNamedPeriods(today: string): NamedPeriod[] {
  return [
    {name: 'today', range: getPeriodRange(today, 'day')},
    {name: 'yesterday', range: getPreviousRange(today, 'day')},
    {name: 'thisWeek', range: getPeriodRange(today, 'isoWeek')},
    {name: 'thisMonth', range: getPeriodRange(today, 'month')},
    {name: 'lastMonth', range: getPreviousRange(today, 'month')},
    {name: 'thisQuarter', range: getPeriodRange(today, 'quarter')},
    {name: 'lastQuarter', range: getPreviousRange(today, 'quarter')},
    {name: 'thisYear', range: getPeriodRange(today, 'year')},
  ];
}
