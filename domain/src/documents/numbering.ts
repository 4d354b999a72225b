import type {DocumentType} from '../schemas/document.ts';
import {isRectifyingInvoice, isSimplifiedInvoice, type DocumentKind} from './kinds.ts';

const SERIES_SUFFIXES: Record<DocumentType, string> = {invoice: '', order: 'P', deliveryNote: 'A', returnNote: 'D'};

/** Returns the series in which the installation with `subSeries` numbers documents of this `kind`. */
export function getSeries(subSeries: string, kind: DocumentKind): string {
  if (isRectifyingInvoice(kind)) {
    return `${subSeries}R`;
  }
  return isSimplifiedInvoice(kind) ? `${subSeries}S` : subSeries + SERIES_SUFFIXES[kind.type];
}

export function getSeriesYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function formatDocumentNumber(series: string, year: number, sequence: number): string {
  return `${series}-${year}-${String(sequence).padStart(6, '0')}`;
}

/** True for the number of a simplified invoice (F2) that an installation has issued. */
export function isSimplifiedInvoiceNumber(number: string): boolean {
  return /^[A-Z]+\d+S-\d{4}-\d{6,}$/.test(number);
}
