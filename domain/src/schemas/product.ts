import * as v from 'valibot';
import {
  codeSchema,
  descriptionSchema,
  externalIdSchema,
  masterRowEntries,
  nameSchema,
  percentageSchema,
  positiveQuantitySchema,
  unitPriceSchema,
} from './fields.ts';

/** AEAT's `OperacionExenta` codes. E5 is left out: it needs a foreign VAT number, which no customer can have. */
export const EXEMPTION_CODES = ['E1', 'E2', 'E3', 'E4', 'E6'] as const;
export type ExemptionCode = (typeof EXEMPTION_CODES)[number];

export const productSchema = v.object({
  ...masterRowEntries,
  sku: codeSchema,
  name: descriptionSchema,
  unit: codeSchema,
  vatRate: percentageSchema,
  exemptionCode: v.nullable(v.picklist(EXEMPTION_CODES)),
  basePrice: unitPriceSchema,
  active: v.boolean(),
  /** False for a service. */
  tracksStock: v.boolean(),
  barcode: v.nullable(codeSchema),
  family: v.nullable(nameSchema),
  /** Base units in one box. */
  packSize: v.nullable(positiveQuantitySchema),
  externalId: externalIdSchema,
});
export type Product = v.InferOutput<typeof productSchema>;

export const PRODUCT_DEFAULTS: Omit<Product, 'id' | 'updatedAt' | 'sku' | 'name' | 'vatRate' | 'basePrice'> = {
  deleted: false,
  unit: 'ud',
  exemptionCode: null,
  active: true,
  tracksStock: true,
  barcode: null,
  family: null,
  packSize: null,
  externalId: null,
};
