import * as v from 'valibot';
import {addressSchema, dateSchema, nameSchema, taxIdSchema} from '../schemas/fields.ts';
import {validateTaxId} from '../taxId.ts';

/** `NombreSistemaInformatico` and `IdSistemaInformatico`. A new `code` would start new chains at AEAT. */
export const INVOICING_SYSTEM = {name: 'Trajín', code: 'TJ'} as const;

/** The legal producer of a deployment, named in every record, and the signing of its declaración responsable. */
export const producerSchema = v.object({
  name: nameSchema,
  taxId: v.pipe(
    taxIdSchema,
    v.check(taxId => validateTaxId(taxId).status === 'valid', 'invalidTaxId'),
  ),
  address: addressSchema,
  signingDate: dateSchema,
  /** Town and country. */
  signingPlace: nameSchema,
});
export type Producer = v.InferOutput<typeof producerSchema>;

/** `producer` is null on a test server whose operator has not set one. */
export const declarationSchema = v.object({producer: v.nullable(producerSchema)});
export type Declaration = v.InferOutput<typeof declarationSchema>;
