// Shared by the connectors that post straight into an ERP's books.
import {CUSTOMER_DEFAULTS, negateQuantity} from '@trajin/domain';
import type {ExportedCustomer, ExportedDocument, ExportedLine} from './connector.ts';

/** Holds the sales without a customer. It is created on first use and never imported. */
export const WALK_IN_CUSTOMER: ExportedCustomer = {
  ...CUSTOMER_DEFAULTS,
  reference: 'trajin-walk-in',
  code: 'TRAJIN-CONTADO',
  name: 'Clientes de contado (Trajín)',
  priceListExternalId: null,
};

/**
 * The sale and the debt of a replacement (F3) are already booked under the simplified invoice.
 * Each of its lines is therefore followed by its opposite, and the ERP's copy totals zero.
 */
export function listBookedLines({invoiceType, lines, sources}: ExportedDocument): ExportedLine[] {
  if (invoiceType !== 'F3') {
    return lines;
  }
  const description = `Facturado en ${sources[0]?.number ?? 'factura simplificada'}`;
  return lines.flatMap(line => [line, {...line, description, lotNumber: null, qty: negateQuantity(line.qty)}]);
}

export function describeLine({description, lotNumber}: ExportedLine): string {
  return lotNumber === null ? description : `${description} (lote ${lotNumber})`;
}
