import * as v from 'valibot';
import {deriveId} from '../ids.ts';
import {dateSchema, idSchema, instantSchema, noteSchema} from './fields.ts';

/** Cancels what is left of an order, or a whole invoice. The document itself is kept. */
export const cancellationSchema = v.object({
  id: idSchema,
  documentId: idSchema,
  /** Null when the ERP cancelled one of its own invoices. */
  userId: v.nullable(idSchema),
  at: instantSchema,
  date: dateSchema,
  note: v.nullable(noteSchema),
});
export type Cancellation = v.InferOutput<typeof cancellationSchema>;

export function getCancellationId(documentId: string): string {
  return deriveId('cancellation', documentId);
}
