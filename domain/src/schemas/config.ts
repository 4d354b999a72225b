import * as v from 'valibot';
import {LIMITS} from '../limits.ts';
import {masterRowEntries, noteSchema, percentageSchema} from './fields.ts';

export const REQUIRABLE_CUSTOMER_FIELDS = [
  'taxId',
  'address',
  'phone',
  'email',
  'priceListId',
  'creditLimit',
  'location',
] as const;
export type RequirableCustomerField = (typeof REQUIRABLE_CUSTOMER_FIELDS)[number];

export const ERP_EDITABLE_CUSTOMER_FIELDS = [
  'name',
  'tradeName',
  'taxId',
  'address',
  'deliveryAddress',
  'phone',
  'email',
  'notes',
  'location',
  'priceListId',
  'paymentDays',
  'creditLimit',
  'appliesSurcharge',
  'invoicingMode',
] as const;
export const ERP_EDITABLE_PRODUCT_FIELDS = ['name', 'unit', 'basePrice', 'barcode', 'family', 'packSize'] as const;

export const configSchema = v.object({
  requiredFields: v.array(v.picklist(REQUIRABLE_CUSTOMER_FIELDS)),
  allowNegativeStock: v.boolean(),
  /** When false, loading a van takes nothing from the central warehouse. */
  trackWarehouseStock: v.boolean(),
  blockOverCreditLimit: v.boolean(),
  sellersCanChangePrices: v.boolean(),
  maxSellerDiscountPct: percentageSchema,
  invoiceFooter: v.nullable(noteSchema),
  /** A PNG or JPEG data URL. */
  invoiceLogo: v.nullable(
    v.pipe(
      v.string(),
      v.maxLength(LIMITS.logoLength, 'tooLong'),
      v.regex(/^data:image\/(png|jpeg);base64,[\w+/]+=*$/, 'invalidValue'),
    ),
  ),
  erpEditableCustomerFields: v.array(v.picklist(ERP_EDITABLE_CUSTOMER_FIELDS)),
  erpEditableProductFields: v.array(v.picklist(ERP_EDITABLE_PRODUCT_FIELDS)),
  erpAllowNewCustomers: v.boolean(),
  /** Lets users of an ERP-linked company load, unload and adjust vans. */
  erpAllowVanStockOperations: v.boolean(),
});
export type Config = v.InferOutput<typeof configSchema>;
export type ConfigKey = keyof Config;

export const DEFAULT_CONFIG: Config = {
  requiredFields: [],
  allowNegativeStock: true,
  trackWarehouseStock: true,
  blockOverCreditLimit: false,
  sellersCanChangePrices: true,
  maxSellerDiscountPct: '100',
  invoiceFooter: null,
  invoiceLogo: null,
  erpEditableCustomerFields: ['location', 'notes'],
  erpEditableProductFields: [],
  erpAllowNewCustomers: true,
  erpAllowVanStockOperations: true,
};

/** One row per key, so that two admins who change different options do not conflict. `id` is the key. */
export const configEntrySchema = v.pipe(
  v.object({...masterRowEntries, id: v.keyof(configSchema), deleted: v.literal(false), value: v.unknown()}),
  v.forward(
    v.check(entry => v.is(configSchema.entries[entry.id], entry.value), 'invalidValue'),
    ['value'],
  ),
);

export function buildConfig(entries: readonly {id: string; value: unknown; deleted?: boolean}[]): Config {
  return {
    ...DEFAULT_CONFIG,
    ...Object.fromEntries(entries.filter(entry => !entry.deleted).map(entry => [entry.id, entry.value])),
  };
}
