import {
  listEditableProductFields,
  normalizeDecimal,
  productInputSchema,
  type ProductField,
  type ProductInput,
} from '@trajin/domain';
import {parseAmount, parseDecimal, parseText, useForm, type Form} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useFormat} from '../../../i18n/useFormat.ts';

type OptionalTextField = 'barcode' | 'family' | 'packSize';
type ProductValues = Omit<ProductInput, OptionalTextField> & Record<OptionalTextField, string>;

interface ProductFieldProps<Name extends ProductField> {
  value: ProductValues[Name];
  onChange(value: ProductValues[Name]): void;
  error: string | undefined;
  disabled: boolean;
}

export interface ProductFormState extends Form<ProductValues> {
  editableFields: ProductField[];
  /** As `bindField`, and disables a field that the user cannot change. */
  getFieldProps<Name extends ProductField>(name: Name): ProductFieldProps<Name>;
}

function buildInput(values: ProductValues): unknown {
  return {
    ...values,
    sku: parseText(values.sku),
    name: parseText(values.name),
    unit: parseText(values.unit),
    barcode: parseText(values.barcode),
    family: parseText(values.family),
    basePrice: parseDecimal(values.basePrice),
    packSize: parseDecimal(values.packSize),
  };
}

/** `onSubmit` gets the editable fields only: reformatting an ERP's `10.00` as `10` would count as a forbidden edit. */
export function useProductForm(
  product: ProductInput,
  isNew: boolean,
  onSubmit: (changes: Partial<ProductInput>) => Promise<void>,
): ProductFormState {
  const {formatDecimalInput} = useFormat();
  const editableFields = listEditableProductFields(useWorkspace(), isNew);
  const initialValues: ProductValues = {
    ...product,
    vatRate: normalizeDecimal(product.vatRate),
    basePrice: formatDecimalInput(parseAmount(product.basePrice)),
    barcode: product.barcode ?? '',
    family: product.family ?? '',
    packSize: formatDecimalInput(product.packSize),
  };
  const form = useForm({
    initialValues,
    schema: productInputSchema,
    buildInput,
    onSubmit: input => onSubmit(Object.fromEntries(editableFields.map(field => [field, input[field]]))),
  });
  return {
    ...form,
    editableFields,
    getFieldProps: name => ({...form.bindField(name), disabled: !editableFields.includes(name)}),
  };
}
