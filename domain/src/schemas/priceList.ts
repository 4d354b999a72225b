import * as v from 'valibot';
import {
  dateSchema,
  externalIdSchema,
  idSchema,
  masterRowEntries,
  nameSchema,
  nonNegativeQuantitySchema,
  percentageSchema,
  positiveQuantitySchema,
  unitPriceSchema,
} from './fields.ts';

export const priceListSchema = v.object({...masterRowEntries, name: nameSchema, externalId: externalIdSchema});
export type PriceList = v.InferOutput<typeof priceListSchema>;

/** A list can hold several items for one product: one per quantity tier and validity period. */
export const priceListItemSchema = v.object({
  ...masterRowEntries,
  priceListId: idSchema,
  productId: idSchema,
  price: unitPriceSchema,
  discountPct: percentageSchema,
  minQty: nonNegativeQuantitySchema,
  validFrom: v.nullable(dateSchema),
  validTo: v.nullable(dateSchema),
  /** Every `buyQty` units sold add `freeQty` free units. */
  buyQty: v.nullable(positiveQuantitySchema),
  freeQty: v.nullable(positiveQuantitySchema),
});
export type PriceListItem = v.InferOutput<typeof priceListItemSchema>;

export const PRICE_LIST_ITEM_DEFAULTS: Omit<PriceListItem, 'id' | 'updatedAt' | 'priceListId' | 'productId' | 'price'> =
  {
    deleted: false,
    discountPct: '0',
    minQty: '0',
    validFrom: null,
    validTo: null,
    buyQty: null,
    freeQty: null,
  };
