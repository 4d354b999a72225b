import type {Language} from '@trajin/domain';

const SPANISH = {
  title: 'Libro registro de facturas expedidas',
  period: 'Periodo',
  total: 'Total',
  sheets: {summary: 'Resumen', invoices: 'Facturas expedidas', excluded: 'Anuladas y sustitutivas'},
  invoiceColumns: [
    'Fecha de expedición',
    'Fecha de operación',
    'Número',
    'Tipo de factura',
    'NIF del cliente',
    'Cliente',
  ],
  taxColumns: ['Impuesto', 'Exención', 'Tipo (%)', 'Recargo (%)'],
  amountColumns: ['Base imponible', 'Cuota', 'Cuota de recargo', 'Total'],
  statusColumns: ['Factura de origen', 'Estado en la AEAT'],
  issuerColumn: 'NIF del emisor',
  exclusionColumn: 'Por qué no suma',
  cancelled: 'Anulada',
  replacement: 'Ya suma su factura simplificada',
  statuses: {
    pending: 'Pendiente',
    accepted: 'Aceptada',
    acceptedWithErrors: 'Aceptada con errores',
    rejected: 'Rechazada',
  },
};

export const INVOICE_BOOK_TEXTS: Record<Language, typeof SPANISH> = {
  es: SPANISH,
  en: {
    title: 'Book of issued invoices',
    period: 'Period',
    total: 'Total',
    sheets: {summary: 'Summary', invoices: 'Issued invoices', excluded: 'Cancelled and replacements'},
    invoiceColumns: ['Issue date', 'Operation date', 'Number', 'Invoice type', 'Customer tax ID', 'Customer'],
    taxColumns: ['Tax', 'Exemption', 'Rate (%)', 'Surcharge (%)'],
    amountColumns: ['Taxable base', 'Tax amount', 'Surcharge amount', 'Total'],
    statusColumns: ['Original invoice', 'Status at AEAT'],
    issuerColumn: 'Issuer tax ID',
    exclusionColumn: 'Why it is not counted',
    cancelled: 'Cancelled',
    replacement: 'Its simplified invoice is counted',
    statuses: {
      pending: 'Pending',
      accepted: 'Accepted',
      acceptedWithErrors: 'Accepted with errors',
      rejected: 'Rejected',
    },
  },
};
