import * as v from 'valibot';
import {
  addressSchema,
  codeSchema,
  createIntegerSchema,
  emailSchema,
  externalIdSchema,
  idSchema,
  masterRowEntries,
  nameSchema,
  nonNegativeAmountSchema,
  noteSchema,
  taxIdSchema,
} from './fields.ts';

export const INVOICING_MODES = ['perDelivery', 'monthly'] as const;

export const customerSchema = v.object({
  ...masterRowEntries,
  code: codeSchema,
  /** The legal name. */
  name: nameSchema,
  tradeName: v.nullable(nameSchema),
  taxId: v.nullable(taxIdSchema),
  address: v.nullable(addressSchema),
  deliveryAddress: v.nullable(addressSchema),
  phone: v.nullable(codeSchema),
  email: v.nullable(emailSchema),
  notes: v.nullable(noteSchema),
  lat: v.nullable(v.pipe(v.number(), v.minValue(-90), v.maxValue(90))),
  lng: v.nullable(v.pipe(v.number(), v.minValue(-180), v.maxValue(180))),
  priceListId: v.nullable(idSchema),
  paymentDays: createIntegerSchema(0, 365),
  creditLimit: v.nullable(nonNegativeAmountSchema),
  /** Recargo de equivalencia. */
  appliesSurcharge: v.boolean(),
  invoicingMode: v.picklist(INVOICING_MODES),
  externalId: externalIdSchema,
});
export type Customer = v.InferOutput<typeof customerSchema>;

export const CUSTOMER_DEFAULTS: Omit<Customer, 'id' | 'updatedAt' | 'code' | 'name'> = {
  deleted: false,
  tradeName: null,
  taxId: null,
  address: null,
  deliveryAddress: null,
  phone: null,
  email: null,
  notes: null,
  lat: null,
  lng: null,
  priceListId: null,
  paymentDays: 0,
  creditLimit: null,
  appliesSurcharge: false,
  invoicingMode: 'perDelivery',
  externalId: null,
};

export function getDisplayName(customer: Pick<Customer, 'name' | 'tradeName'>): string {
  return customer.tradeName ?? customer.name;
}
