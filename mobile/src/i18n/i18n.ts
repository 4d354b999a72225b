import type {Language} from '@trajin/domain';
import {createInstance} from 'i18next';
import * as en from './en/index.ts';
import * as es from './es/index.ts';
import {formatAmount, formatDate, formatPercentage, formatQuantity, formatUnitPrice} from './format.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Components use `useTranslation`; other code uses `i18n.getFixedT(language, namespace)`. */
export const i18n = createInstance();

void i18n.init({
  resources: {es: {...es}, en: {...en}},
  lng: 'es',
  fallbackLng: 'es',
  defaultNS: 'common',
  initAsync: false,
  // Translations are drawn as text, never parsed as HTML.
  interpolation: {escapeValue: false},
});

// Placeholders such as `{{limit, amount}}`. A missing value, as in the details of a server error, is left blank.
const PLACEHOLDER_FORMATS = {
  amount: formatAmount,
  unitPrice: formatUnitPrice,
  quantity: formatQuantity,
  percentage: formatPercentage,
  date: formatDate,
};
for (const [name, format] of Object.entries(PLACEHOLDER_FORMATS)) {
  i18n.services.formatter?.add(name, (value, language) =>
    value === undefined || value === null ? '' : format(String(value), language as Language),
  );
}
