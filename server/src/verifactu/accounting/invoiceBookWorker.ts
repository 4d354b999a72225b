import {parentPort, workerData} from 'node:worker_threads';
import {
  compareDecimals,
  convertToExcelSerial,
  EXCEL_AMOUNT_FORMAT,
  EXCEL_DATE_FORMAT,
  getDeclaredExemptionCode,
  sumAmounts,
  TERRITORY_TAXES,
  XLSX_MIME_TYPE,
  type InvoiceBookFile,
  type TaxGroup,
} from '@trajin/domain';
import * as XLSX from 'xlsx';
import type {BookInvoice, InvoiceBook} from './invoiceBook.ts';
import {INVOICE_BOOK_TEXTS} from './invoiceBookTexts.ts';

const COLUMN_WIDTH = 20;
const NAME_COLUMN_WIDTH = 40;

/** A string becomes a text cell, which a spreadsheet never evaluates. */
type Cell = string | number | XLSX.CellObject | null;

/** The book has one row for each tax rate of each invoice. */
interface BookEntry {
  invoice: BookInvoice;
  group: TaxGroup;
}

const book: InvoiceBook = workerData;
const texts = INVOICE_BOOK_TEXTS[book.language];

function createDateCell(date: string | null): Cell {
  return date === null ? null : {t: 'n', v: convertToExcelSerial(date), z: EXCEL_DATE_FORMAT};
}

function createTaxCells({invoice, group}: BookEntry): Cell[] {
  const {taxName} = TERRITORY_TAXES[invoice.territory];
  return group.exemptionCode === null
    ? [taxName, null, Number(group.vatRate), Number(group.surchargeRate)]
    : [taxName, getDeclaredExemptionCode(group.exemptionCode, invoice.territory), null, null];
}

function createAmountCells(entries: BookEntry[]): Cell[] {
  const amounts = (['netAmount', 'vatAmount', 'surchargeAmount'] as const).map(field =>
    sumAmounts(entries.map(({group}) => group[field])),
  );
  return [...amounts, sumAmounts(amounts)].map(amount => ({t: 'n', v: Number(amount), z: EXCEL_AMOUNT_FORMAT}));
}

function createInvoiceRow(entry: BookEntry): Cell[] {
  const {invoice} = entry;
  return [
    createDateCell(invoice.date),
    createDateCell(invoice.operationDate),
    invoice.number,
    invoice.invoiceType,
    invoice.recipientTaxId,
    invoice.recipientName,
    ...createTaxCells(entry),
    ...createAmountCells([entry]),
    invoice.originalNumber,
    invoice.submitStatus && texts.statuses[invoice.submitStatus],
    invoice.issuerTaxId,
  ];
}

/** A company that has changed its tax ID is two taxpayers, whose totals stay apart. */
function createSummaryRows(entries: BookEntry[]): Cell[][] {
  const entriesByIssuer = [...Map.groupBy(entries, ({invoice}) => invoice.issuerTaxId).values()];
  return [
    [texts.title],
    [texts.period, createDateCell(book.startDate), createDateCell(book.endDate)],
    ...(entries.length === 0 ? createIssuerRows([]) : entriesByIssuer.flatMap(createIssuerRows)),
  ];
}

function createIssuerRows(entries: BookEntry[]): Cell[][] {
  const latestInvoice = entries.at(-1)?.invoice;
  const entriesByRate = [...Map.groupBy(entries, entry => createTaxCells(entry).join()).values()];
  entriesByRate.sort(([left], [right]) => compareDecimals(right.group.vatRate, left.group.vatRate));
  return [
    [],
    latestInvoice ? [latestInvoice.issuerTaxId, latestInvoice.issuerName] : [book.company.taxId, book.company.name],
    [...texts.taxColumns, ...texts.amountColumns],
    ...entriesByRate.map(rateEntries => [...createTaxCells(rateEntries[0]), ...createAmountCells(rateEntries)]),
    [texts.total, null, null, null, ...createAmountCells(entries)],
  ];
}

function createTableSheet(columns: string[], rows: Cell[][]): XLSX.WorkSheet {
  const sheet = XLSX.utils.aoa_to_sheet([columns, ...rows], {dense: true} as XLSX.AOA2SheetOpts);
  const wideColumns = [texts.invoiceColumns.at(-1), texts.exclusionColumn];
  sheet['!cols'] = columns.map(column => ({wch: wideColumns.includes(column) ? NAME_COLUMN_WIDTH : COLUMN_WIDTH}));
  sheet['!autofilter'] = {ref: sheet['!ref']!};
  return sheet;
}

function createWorkbook(): XLSX.WorkBook {
  const invoices: BookInvoice[] = JSON.parse(book.invoicesJson);
  const entries = invoices.flatMap(invoice => invoice.taxGroups.map(group => ({invoice, group})));
  // A replacement (F3) repeats the amounts of a simplified invoice that is already in a book.
  const {counted = [], excluded = []} = Object.groupBy(entries, ({invoice}) =>
    invoice.isCancelled || invoice.invoiceType === 'F3' ? 'excluded' : 'counted',
  );
  const columns = [
    ...texts.invoiceColumns,
    ...texts.taxColumns,
    ...texts.amountColumns,
    ...texts.statusColumns,
    texts.issuerColumn,
  ];
  const excludedRows = excluded.map(entry => [
    ...createInvoiceRow(entry),
    entry.invoice.isCancelled ? texts.cancelled : texts.replacement,
  ]);
  const summarySheet = XLSX.utils.aoa_to_sheet(createSummaryRows(counted));
  summarySheet['!cols'] = [...texts.taxColumns, ...texts.amountColumns].map(() => ({wch: COLUMN_WIDTH}));

  const workbook = XLSX.utils.book_new();
  XLSX.utils.book_append_sheet(
    workbook,
    createTableSheet(columns, counted.map(createInvoiceRow)),
    texts.sheets.invoices,
  );
  XLSX.utils.book_append_sheet(workbook, summarySheet, texts.sheets.summary);
  XLSX.utils.book_append_sheet(
    workbook,
    createTableSheet([...columns, texts.exclusionColumn], excludedRows),
    texts.sheets.excluded,
  );
  return workbook;
}

const bytes: Buffer = XLSX.write(createWorkbook(), {type: 'buffer', bookType: 'xlsx', compression: true});
parentPort!.postMessage({mimeType: XLSX_MIME_TYPE, base64: bytes.toString('base64')} satisfies InvoiceBookFile);
