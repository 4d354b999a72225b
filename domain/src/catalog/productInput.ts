import * as v from 'valibot';
import {canCreateRow, canEditField, type AccessContext} from '../permissions/masterData.ts';
import type {Territory} from '../schemas/company.ts';
import {EXEMPTION_CODES, productSchema, type ExemptionCode} from '../schemas/product.ts';

export const productInputSchema = v.omit(productSchema, ['id', 'updatedAt', 'deleted', 'externalId']);
export type ProductInput = v.InferOutput<typeof productInputSchema>;
export type ProductField = keyof ProductInput;

export function listEditableProductFields(access: AccessContext, isNew: boolean): ProductField[] {
  const fields = Object.keys(productInputSchema.entries) as ProductField[];
  return fields.filter(field => (isNew ? canCreateRow(access, 'products') : canEditField(access, 'products', field)));
}

/** E1 to E4 cite articles of the VAT law, which does not govern IGIC or IPSI. */
export function listExemptionCodes(territory: Territory): readonly ExemptionCode[] {
  return territory === 'mainland' ? EXEMPTION_CODES : ['E6'];
}
