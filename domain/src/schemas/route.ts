import * as v from 'valibot';
import {LIMITS} from '../limits.ts';
import {
  createIntegerSchema,
  dateSchema,
  idSchema,
  instantSchema,
  masterRowEntries,
  nameSchema,
  noteSchema,
} from './fields.ts';

export const routeSchema = v.object({
  ...masterRowEntries,
  name: nameSchema,
  userId: v.nullable(idSchema),
  /** ISO weekdays: 1 is Monday. */
  weekdays: v.pipe(v.array(createIntegerSchema(1, 7)), v.maxLength(7, 'tooManyItems')),
  /** The stops in visiting order. They are part of the row so that a reorder is one atomic edit. */
  customerIds: v.pipe(v.array(idSchema), v.maxLength(LIMITS.stopsPerRoute, 'tooManyItems')),
});
export type Route = v.InferOutput<typeof routeSchema>;

export const routeInputSchema = v.pick(routeSchema, ['name', 'userId', 'weekdays', 'customerIds']);

export const VISIT_OUTCOMES = ['order', 'noOrder', 'closed'] as const;

export const visitSchema = v.object({
  id: idSchema,
  customerId: idSchema,
  userId: idSchema,
  at: instantSchema,
  date: dateSchema,
  outcome: v.picklist(VISIT_OUTCOMES),
  note: v.nullable(noteSchema),
});
export type Visit = v.InferOutput<typeof visitSchema>;

export const visitInputSchema = v.pick(visitSchema, ['customerId', 'outcome', 'note']);
export type VisitInput = v.InferOutput<typeof visitInputSchema>;
