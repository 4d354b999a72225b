import {isCalendarDate, listDistinct, type ImportOptions} from '@trajin/domain';

const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d\d(:\d\d)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d\d)$/;
const MONTH_NAME_PATTERN = /^(\d{1,2})[- ]([a-z]{3})[a-z]*\.?[- ](\d{4}|\d\d)$/;
const MONTH_ABBREVIATIONS = [
  ['ene', 'jan'],
  ['feb'],
  ['mar'],
  ['abr', 'apr'],
  ['may'],
  ['jun'],
  ['jul'],
  ['ago', 'aug'],
  ['sep'],
  ['oct'],
  ['nov'],
  ['dic', 'dec'],
];

/** Returns each `YYYY-MM-DD` date that `text` can mean: none if it is not a date, and two if it is ambiguous. */
export function listDateInterpretations(text: string, dateOrder: ImportOptions['dateOrder']): string[] {
  return listDistinct(listCandidates(text.replace(TIME_SUFFIX_PATTERN, ''), dateOrder)).filter(isCalendarDate);
}

function listCandidates(text: string, dateOrder: ImportOptions['dateOrder']): string[] {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch;
    return [formatDate(year, month, day)];
  }
  const monthNameMatch = MONTH_NAME_PATTERN.exec(text.toLowerCase());
  if (monthNameMatch) {
    const [, day, monthName, year] = monthNameMatch;
    const monthNumber = MONTH_ABBREVIATIONS.findIndex(names => names.includes(monthName)) + 1;
    return [formatDate(year, String(monthNumber), day)];
  }
  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  if (!yearLastMatch) {
    return [];
  }
  const [, first, second, year] = yearLastMatch;
  const dates = {dayFirst: formatDate(year, second, first), monthFirst: formatDate(year, first, second)};
  return dateOrder ? [dates[dateOrder]] : Object.values(dates);
}

function formatDate(year: string, month: string, day: string): string {
  return `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
