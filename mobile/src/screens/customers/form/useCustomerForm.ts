import {
  canSetCustomerField,
  createCustomerInputSchema,
  listRequiredCustomerFields,
  type Customer,
  type CustomerInput,
} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import {parseAmount, parseNumber, parseText, useForm, type Form} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useFormat} from '../../../i18n/useFormat.ts';
import type {Coordinates} from '../../../platform/types.ts';

const TEXT_FIELDS = [
  'code',
  'name',
  'tradeName',
  'taxId',
  'address',
  'deliveryAddress',
  'phone',
  'email',
  'notes',
] as const;

type TextValues = Record<(typeof TEXT_FIELDS)[number], string>;

interface CustomerValues extends TextValues, Pick<Customer, 'priceListId' | 'appliesSurcharge' | 'invoicingMode'> {
  paymentDays: string;
  creditLimit: string;
  location: Coordinates | null;
}

export type CustomerField = keyof CustomerValues;

export interface CustomerFieldProps<Name extends CustomerField> {
  label: string;
  value: CustomerValues[Name];
  onChange(value: CustomerValues[Name]): void;
  error: string | undefined;
  hint: string | undefined;
  disabled: boolean;
}

export interface CustomerFormState extends Form<CustomerValues> {
  requiredFields: CustomerField[];
  hasReadOnlyFields: boolean;
  /** As `bindField`, with the label and what the company's settings make of the field. */
  getFieldProps<Name extends CustomerField>(name: Name): CustomerFieldProps<Name>;
}

function buildInput({location, ...values}: CustomerValues): unknown {
  return {
    ...values,
    ...Object.fromEntries(TEXT_FIELDS.map(name => [name, parseText(values[name])])),
    paymentDays: parseNumber(values.paymentDays) ?? 0,
    creditLimit: parseAmount(values.creditLimit),
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
  };
}

export function useCustomerForm(
  customer: CustomerInput,
  isNew: boolean,
  onSubmit: (input: CustomerInput) => Promise<void>,
): CustomerFormState {
  const {t} = useTranslation('customers');
  const {formatDecimalInput} = useFormat();
  const workspace = useWorkspace();
  const requiredFields = listRequiredCustomerFields(workspace, isNew);
  const {lat, lng, priceListId, appliesSurcharge, invoicingMode} = customer;
  const initialValues: CustomerValues = {
    ...(Object.fromEntries(TEXT_FIELDS.map(name => [name, customer[name] ?? ''])) as TextValues),
    priceListId,
    appliesSurcharge,
    invoicingMode,
    paymentDays: String(customer.paymentDays),
    creditLimit: formatDecimalInput(customer.creditLimit),
    location: lat === null || lng === null ? null : {lat, lng},
  };
  const form = useForm({initialValues, schema: createCustomerInputSchema(requiredFields), buildInput, onSubmit});
  const isReadOnlyField = (name: string): boolean => !canSetCustomerField(workspace, name, isNew);
  return {
    ...form,
    requiredFields,
    hasReadOnlyFields: Object.keys(initialValues).some(isReadOnlyField),
    getFieldProps: name => ({
      ...form.bindField(name),
      label: t(`fields.${name as CustomerField}`),
      error: form.getError(name === 'location' ? 'lat' : name),
      hint: requiredFields.some(field => field === name) ? t('form.required') : undefined,
      disabled: isReadOnlyField(name),
    }),
  };
}
