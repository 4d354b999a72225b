import {MS_PER_DAY} from './dates.ts';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** Excel's built-in format 14, which follows the reader's regional settings. */
export const EXCEL_DATE_FORMAT = 'm/d/yy';
export const EXCEL_AMOUNT_FORMAT = '#,##0.00';

/** Excel's serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

/** Returns the number that Excel stores for `date` (`YYYY-MM-DD`). */
export function convertToExcelSerial(date: string): number {
  return Date.parse(date) / MS_PER_DAY + UNIX_EPOCH_SERIAL;
}
