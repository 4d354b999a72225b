// The only module that imports moment-timezone, which is exact on Hermes because it does not use Intl.
import moment from 'moment-timezone';

export const MS_PER_DAY = 86_400_000;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

/** Returns the wall-clock time (`HH:mm`) of `instant` in `timeZone`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format('HH:mm');
}

export function formatRecordTimestamp(instant: Date, timeZone: string): string {
  // The explicit pattern writes UTC as +00:00; the default pattern writes Z, which AEAT does not specify.
  return moment.tz(instant, timeZone).format('YYYY-MM-DDTHH:mm:ssZ');
}

/** Converts `YYYY-MM-DD` to AEAT's `DD-MM-YYYY`. */
export function formatAeatDate(date: string): string {
  return date.split('-').reverse().join('-');
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** ISO weekdays: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export function getWeekday(date: string): Weekday {
  return moment.utc(date).isoWeekday() as Weekday;
}

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export type PeriodUnit = 'day' | 'isoWeek' | 'month' | 'quarter' | 'year';

/** Returns the calendar period of size `unit` that contains `date`. */
export function getPeriodRange(date: string, unit: PeriodUnit): DateRange {
  return {
    startDate: moment.utc(date).startOf(unit).format(DATE_FORMAT),
    endDate: moment.utc(date).endOf(unit).format(DATE_FORMAT),
  };
}

/** True if `text` is `YYYY-MM-DD`, the day exists and the year is in [1900, 2999]. */
export function isCalendarDate(text: string): boolean {
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}
