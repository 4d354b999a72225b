import type {Product} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {parseBaseQty, type QuantityValues} from '../../components/catalog/packedQuantity.ts';
import {Columns, NumberField, parseDecimal, parseText, type Form} from '../../components/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';

interface QuantityFieldsProps {
  form: Pick<Form<QuantityValues>, 'values' | 'setValues' | 'getError'>;
  product: Product | undefined;
  autoFocus?: boolean;
}

/** `qty` is in base units. It is null if nothing was typed, so that blank fields never count as 0. */
export function buildQuantityInput(
  values: QuantityValues,
  product: Product | undefined,
): {packCount: string; qty: string | null} {
  const isBlank = parseText(values.packCount + values.qty) === null;
  return {
    packCount: parseDecimal(values.packCount) ?? '0',
    qty: isBlank ? null : parseBaseQty(values, product?.packSize ?? null),
  };
}

/** Boxes and loose units, or one quantity for a product without a pack size. */
export function QuantityFields({form, product, autoFocus = false}: QuantityFieldsProps): ReactNode {
  const {t} = useTranslation('editor');
  const {formatQuantity} = useFormat();
  const packSize = product?.packSize ?? null;
  return (
    <Columns>
      {packSize !== null && (
        <NumberField
          label={t('line.boxes')}
          suffix={`× ${formatQuantity(packSize)}`}
          autoFocus={autoFocus}
          value={form.values.packCount}
          onChange={packCount => form.setValues({packCount})}
          error={form.getError('packCount')}
        />
      )}
      <NumberField
        label={packSize === null ? t('line.quantity') : t('line.looseUnits')}
        suffix={product?.unit}
        autoFocus={autoFocus && packSize === null}
        value={form.values.qty}
        onChange={qty => form.setValues({qty})}
        error={form.getError('qty')}
      />
    </Columns>
  );
}
