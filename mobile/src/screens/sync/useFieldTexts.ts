import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/useFormat.ts';

type Labels = Record<string, string | undefined>;

interface FieldTexts {
  getFieldLabel(field: string): string;
  formatFieldValue(field: string, value: unknown): string;
}

/** Puts any field of an editable row, or any company setting, into the user's words. */
export function useFieldTexts(): FieldTexts {
  const {t} = useTranslation(['sync', 'common']);
  const {formatAmount, formatUnitPrice, formatQuantity, formatPercentage, formatDate, formatDateTime} = useFormat();
  const fieldLabels: Labels = t('fields', {returnObjects: true});

  function getFieldLabel(field: string): string {
    return fieldLabels[field] ?? t('fields.other');
  }

  function getLookup(labels: Labels): (value: string) => string {
    return value => labels[value] ?? t('fields.other');
  }

  const formats: Record<string, ((value: string) => string) | undefined> = {
    creditLimit: formatAmount,
    basePrice: formatUnitPrice,
    price: formatUnitPrice,
    packSize: formatQuantity,
    minQty: formatQuantity,
    buyQty: formatQuantity,
    freeQty: formatQuantity,
    vatRate: formatPercentage,
    defaultVat: formatPercentage,
    discountPct: formatPercentage,
    maxSellerDiscountPct: formatPercentage,
    validFrom: formatDate,
    validTo: formatDate,
    resolvedAt: formatDateTime,
    requiredFields: getFieldLabel,
    erpEditableCustomerFields: getFieldLabel,
    erpEditableProductFields: getFieldLabel,
    mode: getLookup(t('common:companyModes', {returnObjects: true})),
    territory: getLookup(t('common:territories', {returnObjects: true})),
    weekdays: getLookup(t('common:shortWeekdays', {returnObjects: true})),
    invoicingMode: getLookup(t('values', {returnObjects: true})),
    kind: getLookup(t('values', {returnObjects: true})),
    invoiceLogo: () => t('values.image'),
  };

  function formatFieldValue(field: string, value: unknown): string {
    if (Array.isArray(value)) {
      return value.map(element => formatFieldValue(field, element)).join(', ') || t('values.empty');
    }
    if (typeof value === 'boolean') {
      return value ? t('common:yes') : t('common:no');
    }
    const format = formats[field] ?? String;
    return value === null ? t('values.empty') : format(String(value));
  }

  return {getFieldLabel, formatFieldValue};
}
