import {DomainError, type DateRange, type SalesDocument, type SubmitStatus, type Territory} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import type {ServerContext} from '../../dependencies.ts';

const INVOICES_PER_PAGE = 250;

// An invoice imported from the ERP has no installation, and is in the ERP's book.
const INVOICE_FILTER_SQL = `
  invoice.company_id = $companyId AND invoice.date BETWEEN $startDate AND $endDate AND invoice.type = 'invoice'
  AND invoice.installation_id IS NOT NULL AND invoice.environment = $environment`;

const EXCESS_ROW_SQL = `
  SELECT invoice.id FROM documents invoice, json_array_elements(invoice.tax_groups)
  WHERE ${INVOICE_FILTER_SQL} OFFSET $maxRowCount LIMIT 1`;

// A replacement (F3) repeats the amounts of a simplified invoice that is already in a book.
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
  WHERE ${INVOICE_FILTER_SQL} AND (state.status = 'cancelled' OR invoice.invoice_type = 'F3') = $isExcluded
  ORDER BY invoice.date, invoice.series, invoice.sequence`;

// As text, which the worker parses: parsing and cloning every row would take the main thread's time.
const CURSOR_SQL = `
  DECLARE book_invoices NO SCROLL CURSOR FOR SELECT to_json(invoices)::text AS "invoiceJson" FROM (${INVOICES_SQL}) invoices`;

export type BookFilter = DateRange & Pick<ServerContext, 'environment'>;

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

/** Throws DomainError `periodTooLarge`. The book has one row for each tax rate of each invoice. */
export async function assertBookRowCount(scope: CompanyScope, filter: BookFilter, maxRowCount: number): Promise<void> {
  const [excessRow] = await selectRows(scope, EXCESS_ROW_SQL, {...filter, maxRowCount});
  if (excessRow) {
    throw new DomainError(
      'periodTooLarge',
      `the book from ${filter.startDate} to ${filter.endDate} must have at most ${maxRowCount} rows`,
      {limit: maxRowCount},
    );
  }
}

/** Yields pages of BookInvoice JSON texts, and then one empty page. `isExcluded` selects the uncounted invoices. */
export async function* readInvoicePages(
  scope: Required<CompanyScope>,
  filter: BookFilter & {isExcluded: boolean},
): AsyncGenerator<string[]> {
  await selectRows(scope, CURSOR_SQL, {...filter});
  let rows: {invoiceJson: string}[];
  do {
    rows = await selectRows(scope, `FETCH ${INVOICES_PER_PAGE} FROM book_invoices`);
    yield rows.map(row => row.invoiceJson);
  } while (rows.length > 0);
  await selectRows(scope, 'CLOSE book_invoices');
}
