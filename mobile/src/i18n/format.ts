// Formats decimal strings as text, so no value passes through a float or depends on the device's Intl data.
import {getLocalDate, getLocalTime, normalizeDecimal, roundAmount, type Language} from '@trajin/domain';

const NO_BREAK_SPACE = '\u00a0';
const ENGLISH_MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const SEPARATORS = {es: {decimal: ',', group: '.'}, en: {decimal: '.', group: ','}};

function formatDecimal(value: string, language: Language, minimumDecimalCount: number): string {
  const {decimal, group} = SEPARATORS[language];
  const [integerDigits, fractionDigits = ''] = normalizeDecimal(value).split('.');
  const integerPart = integerDigits.replace(/\B(?=(\d{3})+$)/g, group);
  const fractionPart = fractionDigits.padEnd(minimumDecimalCount, '0');
  return fractionPart === '' ? integerPart : `${integerPart}${decimal}${fractionPart}`;
}

/** Two to four decimals: `0,125 €` or `€0.125`. */
export function formatUnitPrice(unitPrice: string, language: Language): string {
  const text = formatDecimal(unitPrice, language, 2);
  return language === 'es' ? `${text}${NO_BREAK_SPACE}€` : text.replace(/^-?/, '$&€');
}

/** `1.234,50 €` or `€1,234.50`. */
export function formatAmount(amount: string, language: Language): string {
  return formatUnitPrice(roundAmount(amount), language);
}

/** Without trailing zeros: `1.250,5` or `1,250.5`. */
export function formatQuantity(qty: string, language: Language): string {
  return formatDecimal(qty, language, 0);
}

/** `5,2 %` or `5.2%`. */
export function formatPercentage(percentage: string, language: Language): string {
  return `${formatQuantity(percentage, language)}${language === 'es' ? NO_BREAK_SPACE : ''}%`;
}

/** The text that a numeric field starts with: no grouping, and empty for null. */
export function formatDecimalInput(value: string | number | null, language: Language): string {
  return String(value ?? '').replace('.', SEPARATORS[language].decimal);
}

/** Converts `YYYY-MM-DD` to `08/01/2027` or `8 Jan 2027`. */
export function formatDate(date: string, language: Language): string {
  const [year, month, day] = date.split('-');
  return language === 'es' ? `${day}/${month}/${year}` : `${Number(day)} ${ENGLISH_MONTHS[Number(month) - 1]} ${year}`;
}

/** `08/01/2027 14:05` or `8 Jan 2027 14:05`, in `timeZone`. */
export function formatDateTime(instant: Date | string, language: Language, timeZone: string): string {
  const date = new Date(instant);
  return `${formatDate(getLocalDate(date, timeZone), language)} ${getLocalTime(date, timeZone)}`;
}
