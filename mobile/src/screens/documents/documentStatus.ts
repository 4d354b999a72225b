import {hasConsumedLines, isRectifyingInvoice, type DocumentSummary} from '@trajin/domain';
import type {ParseKeys} from 'i18next';
import type {Tone} from '../../constants/colors.ts';

export type StatusFields = Pick<
  DocumentSummary,
  'type' | 'invoiceType' | 'status' | 'isOpen' | 'dueDate' | 'consumedQuantities'
>;

interface DisplayStatus {
  labelKey: ParseKeys<['documents', 'common']>;
  tone: Tone;
}

/** Returns the status in a seller's words: what is still to be done with the document, or how it ended. */
export function getDisplayStatus(fields: StatusFields, today: string): DisplayStatus {
  const {type, status, isOpen} = fields;
  if (status === 'draft') {
    return {labelKey: 'common:documentStatuses.draft', tone: 'neutral'};
  }
  if (type === 'invoice') {
    return getInvoiceStatus(fields, today);
  }
  if (status === 'cancelled') {
    return {labelKey: 'common:documentStatuses.cancelled', tone: 'error'};
  }
  if (isOpen) {
    return {labelKey: type === 'order' ? 'statuses.toDeliver' : 'statuses.toInvoice', tone: 'info'};
  }
  return {labelKey: `common:documentStatuses.${status}`, tone: 'neutral'};
}

function getInvoiceStatus(invoice: StatusFields, today: string): DisplayStatus {
  const {status, isOpen, dueDate, invoiceType} = invoice;
  if (status === 'cancelled') {
    return {labelKey: 'statuses.cancelledInvoice', tone: 'error'};
  }
  if (isOpen) {
    const isOverdue = dueDate !== null && dueDate < today;
    return isOverdue ? {labelKey: 'statuses.overdue', tone: 'error'} : {labelKey: 'statuses.unpaid', tone: 'warning'};
  }
  if (status === 'converted') {
    return {labelKey: 'statuses.replaced', tone: 'neutral'};
  }
  if (isRectifyingInvoice(invoice) || invoiceType === 'F3') {
    return {labelKey: 'statuses.issued', tone: 'neutral'};
  }
  return hasConsumedLines(invoice)
    ? {labelKey: 'statuses.rectified', tone: 'neutral'}
    : {labelKey: 'statuses.paid', tone: 'success'};
}
