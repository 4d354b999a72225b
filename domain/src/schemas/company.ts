import * as v from 'valibot';
import {isTimeZone} from '../dates.ts';
import {isValidIban, normalizeIban} from '../iban.ts';
import {
  addressSchema,
  codeSchema,
  emailSchema,
  idSchema,
  instantSchema,
  masterRowEntries,
  nameSchema,
  percentageSchema,
  taxIdSchema,
} from './fields.ts';

export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Selects the indirect tax: IVA, IGIC or IPSI. `mainland` includes the Balearic Islands. */
export const TERRITORIES = ['mainland', 'canaryIslands', 'ceutaMelilla'] as const;
export type Territory = (typeof TERRITORIES)[number];

export const environmentSchema = v.picklist(['test', 'production']);
export type Environment = v.InferOutput<typeof environmentSchema>;

export const companySchema = v.object({
  ...masterRowEntries,
  deleted: v.literal(false),
  name: nameSchema,
  taxId: taxIdSchema,
  address: addressSchema,
  phone: v.nullable(codeSchema),
  email: v.nullable(emailSchema),
  iban: v.nullable(v.pipe(v.string(), v.transform(normalizeIban), v.check(isValidIban, 'invalidIban'))),
  mode: v.picklist(['standalone', 'erp']),
  verifactu: v.boolean(),
  seriesPrefix: v.pipe(v.string('required'), v.toUpperCase(), v.regex(/^[A-Z]{1,6}$/, 'invalidSeriesPrefix')),
  defaultVat: percentageSchema,
  territory: v.picklist(TERRITORIES),
  timeZone: v.pipe(codeSchema, v.check(isTimeZone, 'invalidValue')),
  createdAt: instantSchema,
});
export type Company = v.InferOutput<typeof companySchema>;

export const ROLES = ['admin', 'seller'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = v.object({
  id: idSchema,
  email: v.nullable(emailSchema),
  name: nameSchema,
  role: v.picklist(ROLES),
  vanWarehouseId: v.nullable(idSchema),
  active: v.boolean(),
});
/** A member of a company. `id` is the ID of the account, and `email` is null once that account is deleted. */
export type User = v.InferOutput<typeof userSchema>;
