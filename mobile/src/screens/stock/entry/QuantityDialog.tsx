import {nonNegativeQuantitySchema, type Product} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {formatQuantityValues} from '../../../components/catalog/packedQuantity.ts';
import {DetailRow, FormDialog, useForm} from '../../../components/index.ts';
import type {EntryLines} from '../../../hooks/stock/useEntryLines.ts';
import {useFormat} from '../../../i18n/useFormat.ts';
import {buildQuantityInput, QuantityFields} from '../QuantityFields.tsx';
import {useStockTexts} from '../useStockTexts.ts';

const quantityFormSchema = v.object({packCount: nonNegativeQuantitySchema, qty: nonNegativeQuantitySchema});

interface QuantityDialogProps {
  product: Product;
  entryLines: EntryLines;
  onDismiss(): void;
}

export function QuantityDialog({product, entryLines, onDismiss}: QuantityDialogProps): ReactNode {
  const {t} = useTranslation();
  const {language} = useFormat();
  const {formatUnits} = useStockTexts();
  const form = useForm({
    initialValues: formatQuantityValues(entryLines.getQty(product), product.packSize, language),
    schema: quantityFormSchema,
    buildInput: values => buildQuantityInput(values, product),
    onSubmit(input) {
      entryLines.upsertLines([{product, qty: input.qty}]);
      onDismiss();
    },
  });
  const {qty} = buildQuantityInput(form.values, product);
  return (
    <FormDialog title={product.name} form={form} submitLabel={t('actions.done')} onDismiss={onDismiss}>
      <QuantityFields form={form} product={product} autoFocus />
      {product.packSize !== null && (
        <DetailRow
          label={t('totals.total')}
          value={v.is(nonNegativeQuantitySchema, qty) ? formatUnits(product, qty) : '–'}
          isTotal
        />
      )}
    </FormDialog>
  );
}
