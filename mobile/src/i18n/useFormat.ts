import {getLocalTime, TERRITORY_TAXES, type Language} from '@trajin/domain';
import {useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {WorkspaceContext} from '../hooks/core/index.ts';
import {
  formatAmount,
  formatDate,
  formatDateTime,
  formatDecimalInput,
  formatPercentage,
  formatQuantity,
  formatUnitPrice,
} from './format.ts';

export interface Formatters {
  language: Language;
  formatAmount(amount: string): string;
  formatUnitPrice(unitPrice: string): string;
  formatQuantity(qty: string): string;
  formatPercentage(percentage: string): string;
  formatDecimalInput(value: string | number | null): string;
  formatDate(date: string): string;
  formatDateTime(instant: Date | string): string;
  formatTime(instant: Date | string): string;
}

/** The functions of format.ts, bound to the app's language and the company's time zone. */
export function useFormat(): Formatters {
  const language = useTranslation().i18n.language as Language;
  const timeZone = useContext(WorkspaceContext)?.company.timeZone ?? TERRITORY_TAXES.mainland.timeZone;
  return useMemo(
    () => ({
      language,
      formatAmount: amount => formatAmount(amount, language),
      formatUnitPrice: unitPrice => formatUnitPrice(unitPrice, language),
      formatQuantity: qty => formatQuantity(qty, language),
      formatPercentage: percentage => formatPercentage(percentage, language),
      formatDecimalInput: value => formatDecimalInput(value, language),
      formatDate: date => formatDate(date, language),
      formatDateTime: instant => formatDateTime(instant, language, timeZone),
      formatTime: instant => getLocalTime(new Date(instant), timeZone),
    }),
    [language, timeZone],
  );
}
