import {
  calculateDocumentTotals,
  calculateRectificationAmounts,
  documentContentSchema,
  isPositive,
  nonNegativeQuantitySchema,
  PAYMENT_METHODS,
  RECTIFICATION_REASONS,
  createNegativeLines,
  type DocumentTotals,
  type DocumentWithState,
  type PaymentMethod,
  type RectificationReason,
  type ReturnInput,
} from '@trajin/domain';
import * as v from 'valibot';
import {parseText} from '../../components/index.ts';
import type {DocumentDetail} from '../../services/documents/getDocumentDetail.ts';

export interface ReturnValues extends Required<ReturnInput> {
  reason: RectificationReason;
  isPartial: boolean;
  refundMethod: PaymentMethod;
  notes: string;
}

export const returnSchema = v.object({
  ...v.pick(documentContentSchema, ['returnCondition', 'notes']).entries,
  reason: v.picklist(RECTIFICATION_REASONS),
  refundMethod: v.picklist(PAYMENT_METHODS),
  quantities: v.optional(
    v.pipe(
      v.record(v.string(), nonNegativeQuantitySchema),
      v.check(quantities => Object.values(quantities).some(isPositive), 'nothingReturned'),
    ),
  ),
});

/** An invoice is usually rectified whole, and a delivery is usually returned in part. */
export function createInitialValues({document}: DocumentWithState, reason: RectificationReason): ReturnValues {
  return {
    reason,
    isPartial: document.type === 'deliveryNote',
    quantities: {},
    returnCondition: 'saleable',
    refundMethod: 'cash',
    notes: '',
  };
}

export function buildReturnInput({
  isPartial,
  quantities,
  notes,
  ...values
}: ReturnValues): v.InferInput<typeof returnSchema> {
  return {...values, quantities: isPartial ? quantities : undefined, notes: parseText(notes)};
}

export function calculateReturnTotals(source: DocumentDetail, values: ReturnValues): DocumentTotals {
  const lines = createNegativeLines(source, buildReturnInput(values));
  return source.document.type === 'invoice'
    ? calculateRectificationAmounts(lines, source.document, source.rectifications)
    : calculateDocumentTotals(lines);
}
