import {
  DomainError,
  type InvoiceBookFile,
  type InvoiceBookQuery,
  type SalesDocument,
  type SubmitStatus,
  type Territory,
} from '@trajin/domain';
import pLimit from 'p-limit';
import {selectRows} from '../../database/companyScope.ts';
import {findRows} from '../../database/syncedRows.ts';
import type {ServerContext} from '../../dependencies.ts';
import {runWorker} from '../runWorker.ts';

// The xlsx library builds a workbook in memory, about 8 kB for each invoice.
const MAX_INVOICES_PER_BOOK = 60_000;
const MAX_CONCURRENT_BOOKS = 1;

const limitConcurrency = pLimit(MAX_CONCURRENT_BOOKS);

// An invoice imported from the ERP has no installation, and is in the ERP's book.
const INVOICE_FILTER_SQL = `
  invoice.company_id = $companyId AND invoice.date BETWEEN $startDate AND $endDate AND invoice.type = 'invoice'
  AND invoice.installation_id IS NOT NULL AND invoice.environment = $environment`;

const COUNT_SQL = `
  SELECT count(*)::integer AS "invoiceCount"
  FROM (SELECT FROM documents invoice WHERE ${INVOICE_FILTER_SQL} LIMIT ${MAX_INVOICES_PER_BOOK + 1}) invoices`;

const INVOICES_SQL = `
  SELECT invoice.number, invoice.date, invoice.operation_date AS "operationDate", invoice.invoice_type AS "invoiceType",
    invoice.recipient ->> 'name' AS "recipientName", invoice.recipient ->> 'taxId' AS "recipientTaxId",
    invoice.issuer ->> 'name' AS "issuerName", invoice.issuer ->> 'taxId' AS "issuerTaxId",
    invoice.issuer ->> 'territory' AS territory, invoice.tax_groups AS "taxGroups",
    CASE WHEN invoice.sources -> 0 ->> 'type' = 'invoice' THEN invoice.sources -> 0 ->> 'number' END AS "originalNumber",
    state.status = 'cancelled' AS "isCancelled",
    (SELECT submit_status FROM invoice_records record WHERE (record.company_id, record.invoice_id) = ($companyId, invoice.id)
     ORDER BY record.kind = 'registration', record.generated_at::timestamptz DESC, record.chain_index DESC LIMIT 1) AS "submitStatus"
  FROM documents invoice
  JOIN document_states state ON (state.company_id, state.id) = (invoice.company_id, invoice.id)
  WHERE ${INVOICE_FILTER_SQL}
  ORDER BY invoice.date, invoice.series, invoice.sequence`;

// One text, which the worker parses: parsing and cloning every row here would block the event loop.
const INVOICES_JSON_SQL = `SELECT coalesce(json_agg(invoices), '[]')::text AS "invoicesJson" FROM (${INVOICES_SQL}) invoices`;

export interface BookInvoice extends Pick<
  SalesDocument,
  'number' | 'date' | 'operationDate' | 'invoiceType' | 'taxGroups'
> {
  issuerName: string;
  issuerTaxId: string;
  recipientName: string | null;
  recipientTaxId: string | null;
  territory: Territory;
  /** The invoice that this one rectifies or replaces. */
  originalNumber: string | null;
  isCancelled: boolean;
  /** Of the latest record; null without VERI*FACTU. */
  submitStatus: SubmitStatus | null;
}

export interface InvoiceBook extends InvoiceBookQuery {
  company: {name: string; taxId: string};
  /** An array of BookInvoice. */
  invoicesJson: string;
}

/** Returns the issued-invoice book as an xlsx file. Throws DomainError `periodTooLarge`. */
export async function exportInvoiceBook(
  {database, environment}: ServerContext,
  companyId: string,
  query: InvoiceBookQuery,
): Promise<InvoiceBookFile> {
  const scope = {database, companyId};
  const parameters = {startDate: query.startDate, endDate: query.endDate, environment};
  const [{invoiceCount}] = await selectRows<{invoiceCount: number}>(scope, COUNT_SQL, parameters);
  if (invoiceCount > MAX_INVOICES_PER_BOOK) {
    throw new DomainError(
      'periodTooLarge',
      `the period from ${query.startDate} to ${query.endDate} must hold at most ${MAX_INVOICES_PER_BOOK} invoices`,
      {limit: MAX_INVOICES_PER_BOOK},
    );
  }
  const [company] = await findRows(scope, 'companies');
  return limitConcurrency(async () => {
    const [{invoicesJson}] = await selectRows<{invoicesJson: string}>(scope, INVOICES_JSON_SQL, parameters);
    const book: InvoiceBook = {...query, company, invoicesJson};
    return runWorker<InvoiceBookFile>(new URL('./invoiceBookWorker.ts', import.meta.url), book);
  });
}
