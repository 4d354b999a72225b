import type {InvoiceRecord} from '../schemas/invoiceRecord.ts';

const MAX_CLOCK_SETBACK_MS = 60_000;

type ChainLink = Pick<InvoiceRecord, 'prevHash' | 'previousInvoice'>;
type LinkTarget = Pick<InvoiceRecord, 'hash' | 'invoiceNumber' | 'issueDate'>;

export function isLinkedTo({prevHash, previousInvoice}: ChainLink, target: LinkTarget): boolean {
  return (
    prevHash === target.hash &&
    previousInvoice?.invoiceNumber === target.invoiceNumber &&
    previousInvoice.issueDate === target.issueDate
  );
}

export type ChainWarning = 'brokenLink' | 'clockSetBack';

/** The two checks of Orden HAC/1177/2024 art. 7.i on a chain's latest records, newest first. They never stop invoicing. */
export function listChainWarnings([latestRecord, previousRecord]: readonly InvoiceRecord[], now: Date): ChainWarning[] {
  const warnings: ChainWarning[] = [];
  if (previousRecord && !isLinkedTo(latestRecord, previousRecord)) {
    warnings.push('brokenLink');
  }
  if (latestRecord && Date.parse(latestRecord.generatedAt) - now.getTime() > MAX_CLOCK_SETBACK_MS) {
    warnings.push('clockSetBack');
  }
  return warnings;
}
