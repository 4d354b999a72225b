import * as v from 'valibot';
import {configSchema} from '../schemas/config.ts';
import {codeSchema, createIntegerSchema, createTextSchema, nameSchema} from '../schemas/fields.ts';
import {restMappingSchema} from './restMapping.ts';

export const ERP_TYPES = ['odoo', 'dolibarr', 'rest'] as const;
export type ErpType = (typeof ERP_TYPES)[number];

export const ODOO_PROTOCOLS = ['jsonRpc', 'json2'] as const;

/** No user name, password or query: the URL is stored unencrypted and shown to admins. */
const urlSchema = v.pipe(
  createTextSchema(250),
  v.regex(/^https?:\/\/([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?(\/[^\s?#\\]*)?$/i, 'invalidErpUrl'),
);
const rowIdSchema = createIntegerSchema(1, 2 ** 31 - 1);

export const erpSettingsSchema = v.variant('type', [
  v.object({type: v.literal('rest'), url: urlSchema, mapping: restMappingSchema}),
  v.object({
    type: v.literal('odoo'),
    url: urlSchema,
    protocol: v.picklist(ODOO_PROTOCOLS),
    database: v.pipe(codeSchema, v.regex(/^[\w.-]+$/, 'invalidCharacters')),
    login: nameSchema,
    warehouseCode: codeSchema,
    invoiceJournalCode: codeSchema,
    cashJournalCode: codeSchema,
    bankJournalCode: codeSchema,
  }),
  v.object({
    type: v.literal('dolibarr'),
    url: urlSchema,
    warehouseId: rowIdSchema,
    cashAccountId: rowIdSchema,
    bankAccountId: rowIdSchema,
  }),
]);
export type ErpSettings<Type extends ErpType = ErpType> = Extract<
  v.InferOutput<typeof erpSettingsSchema>,
  {type: Type}
>;

export const erpConnectionInputSchema = v.object({
  settings: erpSettingsSchema,
  /** Null keeps the stored key; see canKeepApiKey. */
  apiKey: v.nullable(createTextSchema(4000, /^[ -~]*$/)),
  /** The admin's statement that a changed address leads to the same data, whose IDs therefore still hold. */
  isSameErp: v.boolean(),
});
export type ErpConnectionInput = v.InferOutput<typeof erpConnectionInputSchema>;

export const erpOptionsSchema = v.pick(configSchema, [
  'erpEditableCustomerFields',
  'erpEditableProductFields',
  'erpAllowNewCustomers',
  'erpAllowVanStockOperations',
]);

interface ErpAddress {
  type: ErpType;
  url: string;
  database?: string;
}

/** A stored key is only ever sent to the URL that it was entered for. */
export function canKeepApiKey(stored: ErpAddress | null, edited: ErpAddress): boolean {
  return stored?.type === edited.type && stored.url === edited.url;
}

export function isSameErpAddress(stored: ErpAddress, edited: ErpAddress): boolean {
  return canKeepApiKey(stored, edited) && stored.database === edited.database;
}
