import {hash} from 'node:crypto';
import type {InvoiceRecord} from '@trajin/domain';
import {UNKNOWN_RECIPIENT_CODE, type Simulation} from '../createSimulation.ts';
import {assertEqual} from './assertEqual.ts';
import {sumByKey, parseCents, parseThousandths} from './oracle.ts';
import type {ServerRows} from './serverRows.ts';

/** AEAT rejects an invoice that a device with a fast clock has dated in the future. */
const FUTURE_DATE_CODE = 1112;

function calculateHash(record: InvoiceRecord, previousHash: string): string {
  const {issuerTaxId, invoiceNumber, invoiceType, taxTotal, grossTotal, generatedAt} = record;
  const date = record.issueDate.split('-').reverse().join('-');
  const invoiceFields =
    record.kind === 'cancellation'
      ? `IDEmisorFacturaAnulada=${issuerTaxId}&NumSerieFacturaAnulada=${invoiceNumber}&FechaExpedicionFacturaAnulada=${date}`
      : `IDEmisorFactura=${issuerTaxId}&NumSerieFactura=${invoiceNumber}&FechaExpedicionFactura=${date}` +
        `&TipoFactura=${invoiceType}&CuotaTotal=${taxTotal}&ImporteTotal=${grossTotal}`;
  return hash(
    'sha256',
    `${invoiceFields}&Huella=${previousHash}&FechaHoraHusoGenRegistro=${generatedAt}`,
  ).toUpperCase();
}

export function checkChains({invoiceRecords, documents}: ServerRows): void {
  assertEqual(
    'One registration per invoice',
    invoiceRecords
      .filter(({kind}) => kind === 'registration')
      .map(({invoiceNumber}) => invoiceNumber)
      .sort(),
    documents
      .filter(({type}) => type === 'invoice')
      .map(({number}) => number)
      .sort(),
  );
  for (const records of Map.groupBy(invoiceRecords, record => record.installationId).values()) {
    const chain = records.toSorted((left, right) => left.chainIndex - right.chainIndex);
    assertEqual(
      'Hash chain',
      chain.map(record => [record.chainIndex, record.hash]),
      chain.map((record, index) => [index + 1, calculateHash(record, chain[index - 1]?.hash ?? '')]),
    );
  }
}

/** Every record has AEAT's response, and AEAT stores exactly the invoices that the server shows as accepted. */
export function checkAeat({server, companyId}: Simulation, {invoiceRecords}: ServerRows): void {
  assertEqual(
    'No pending record',
    invoiceRecords.filter(({submitStatus}) => submitStatus === 'pending'),
    [],
  );

  const aeatNumbers = server.aeat.listStoredInvoices(companyId).map(({key}) => key.NumSerieFactura);
  const acceptedRecords = invoiceRecords.filter(({submitStatus}) => submitStatus !== 'rejected');
  assertEqual(
    'Invoices at AEAT',
    aeatNumbers.sort(),
    [...new Set(acceptedRecords.map(record => record.invoiceNumber))].sort(),
  );

  const missingRegistrations = invoiceRecords.filter(
    ({kind, invoiceNumber, responseCode}) =>
      kind === 'registration' &&
      !aeatNumbers.includes(invoiceNumber) &&
      ![FUTURE_DATE_CODE, UNKNOWN_RECIPIENT_CODE].includes(Number(responseCode)),
  );
  assertEqual('Every valid invoice reaches AEAT', missingRegistrations, []);
}

export function checkErp({erp}: Simulation, stored: ServerRows): void {
  if (!erp) {
    return;
  }
  assertEqual(
    'Documents in the ERP',
    erp.listDocumentNumbers().sort(),
    stored.documents.map(({number}) => number).sort(),
  );

  const sumCents = (payments: {amount?: string}[]): bigint =>
    payments.reduce((sum, {amount}) => sum + parseCents(amount!), 0n);
  assertEqual('Money in the ERP', sumCents(erp.tables.payments), sumCents(stored.payments));

  const externalIds = new Map(stored.products.map(({id, externalId}) => [id, externalId!]));
  assertEqual(
    'Stock in the ERP',
    sumByKey(erp.tables.stock.map(({productId, qty}) => [String(productId), parseThousandths(qty.toFixed(3))])),
    sumByKey(stored.stockLevels.map(({productId, qty}) => [externalIds.get(productId)!, parseThousandths(qty)])),
  );
}
