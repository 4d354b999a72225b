import type {ImportField, ImportPreview, ImportValue} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';

const FIELD_FORMATTERS = {
  basePrice: 'formatUnitPrice',
  price: 'formatUnitPrice',
  creditLimit: 'formatAmount',
  vatRate: 'formatPercentage',
  discountPct: 'formatPercentage',
  qty: 'formatQuantity',
  packSize: 'formatQuantity',
  minQty: 'formatQuantity',
  buyQty: 'formatQuantity',
  freeQty: 'formatQuantity',
  validFrom: 'formatDate',
  validTo: 'formatDate',
} as const;

const TITLE_FIELDS: ImportField[] = ['name', 'sku', 'code'];
const AMOUNT_FIELDS: ImportField[] = ['basePrice', 'price', 'qty'];

export interface ImportSampleRowProps {
  fields: ImportField[];
  row: ImportPreview['sampleRows'][number];
}

/** Shows the values as the server understood them, not as the file spells them. */
export function ImportSampleRow({fields, row: {rowNumber, values}}: ImportSampleRowProps): ReactNode {
  const {t} = useTranslation(['imports', 'common']);
  const format = useFormat();

  function formatValue(field: ImportField, value: ImportValue): string {
    if (typeof value === 'boolean') {
      return t(value ? 'common:yes' : 'common:no');
    }
    const formatterName = FIELD_FORMATTERS[field as keyof typeof FIELD_FORMATTERS];
    return formatterName ? format[formatterName](String(value)) : String(value);
  }

  const rowLabel = t('review.row', {rowNumber});
  const titleField = TITLE_FIELDS.find(field => field in values);
  const amountField = AMOUNT_FIELDS.find(field => field in values);
  const details = fields
    .filter(field => field in values && field !== titleField && field !== amountField)
    .map(field => `${t(`fields.${field}`)}: ${formatValue(field, values[field])}`);
  return (
    <ListRow
      title={titleField ? String(values[titleField]) : rowLabel}
      amount={amountField && formatValue(amountField, values[amountField])}
      details={[titleField && rowLabel, ...details]}
    />
  );
}
