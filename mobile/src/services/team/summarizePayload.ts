import {amountSchema, quantitySchema} from '@trajin/domain';
import * as v from 'valibot';

/** A value that is missing or invalid becomes undefined. */
function createLenientSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

const textSchema = createLenientSchema(v.string());
const lenientAmountSchema = createLenientSchema(amountSchema);

const summarySchema = v.object({
  document: createLenientSchema(
    v.object({
      number: textSchema,
      recipient: createLenientSchema(v.object({name: textSchema})),
      lines: createLenientSchema(v.array(v.object({description: v.string(), qty: quantitySchema}))),
      grossTotal: lenientAmountSchema,
    }),
  ),
  payment: createLenientSchema(v.object({amount: lenientAmountSchema})),
});
export type PayloadSummary = Partial<v.InferOutput<typeof summarySchema>>;

/** Returns the readable parts of a quarantined transaction, any field of which can be damaged. */
export function summarizePayload(payloadJson: string): PayloadSummary {
  return v.parse(createLenientSchema(v.pipe(v.string(), v.parseJson(), summarySchema)), payloadJson) ?? {};
}
