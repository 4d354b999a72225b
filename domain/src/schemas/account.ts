// Bodies of the routes that take an account from sign-in to its first sync.
import * as v from 'valibot';
import {companySchema, environmentSchema, LANGUAGES, userSchema} from './company.ts';
import {createIntegerSchema, emailSchema, idSchema, nameSchema} from './fields.ts';

export const profileSchema = v.object({
  account: v.object({id: idSchema, email: emailSchema, name: nameSchema}),
  environment: environmentSchema,
  /** Null until the account creates or joins a company. */
  membership: v.nullable(v.object({company: companySchema, user: userSchema})),
});
export type Profile = v.InferOutput<typeof profileSchema>;

/** What the admin chooses at setup and can change in the settings. */
export const companyChoiceEntries = {
  ...v.pick(companySchema, ['name', 'taxId', 'address', 'mode', 'verifactu', 'seriesPrefix', 'defaultVat', 'territory'])
    .entries,
  /** The admin's statement that the company is outside the VERI*FACTU regime. */
  isOutsideVerifactu: v.boolean(),
};

export function hasRequiredStatement(choices: {verifactu: boolean; isOutsideVerifactu: boolean}): boolean {
  return choices.verifactu || choices.isOutsideVerifactu;
}

export const companySetupSchema = v.pipe(
  v.object({
    ...companyChoiceEntries,
    /** The language of the default warehouse names. */
    language: v.picklist(LANGUAGES),
  }),
  v.forward(
    v.partialCheck([['verifactu'], ['isOutsideVerifactu']], setup => hasRequiredStatement(setup), 'statementRequired'),
    ['isOutsideVerifactu'],
  ),
);
export type CompanySetup = v.InferOutput<typeof companySetupSchema>;

export const installationSchema = v.object({
  id: idSchema,
  /** `NumeroInstalacion`. Never reused within a company. */
  number: createIntegerSchema(1, 99_999_999),
  /** The company's series prefix followed by `number`, such as `A1`. */
  subSeries: v.pipe(v.string(), v.regex(/^[A-Z]{1,6}\d{1,8}$/, 'invalidValue')),
  environment: environmentSchema,
});
export type Installation = v.InferOutput<typeof installationSchema>;

export const installationRequestSchema = v.object({
  /** Chosen by the device, which makes the request idempotent. */
  id: idSchema,
  deviceName: nameSchema,
  /** What the device was assigned earlier, so that a server restored from a backup can reinstate it. */
  assigned: v.nullable(v.pick(installationSchema, ['number', 'subSeries'])),
});
export type InstallationRequest = v.InferOutput<typeof installationRequestSchema>;

export const installationResponseSchema = v.object({installation: installationSchema, epoch: idSchema});
export type InstallationResponse = v.InferOutput<typeof installationResponseSchema>;

export const errorResponseSchema = v.object({
  code: v.string(),
  message: v.string(),
  /** For the code `invalidInput`: `field` and `reason`. */
  details: v.record(v.string(), v.unknown()),
});
export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;
