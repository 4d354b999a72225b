import assert from 'node:assert/strict';
import {once} from 'node:events';
import {parentPort, workerData} from 'node:worker_threads';
import {WorkbookWriter} from '@cj-tech-master/excelts';
import {
  compareDecimals,
  convertToExcelSerial,
  EXCEL_AMOUNT_FORMAT,
  getDeclaredExemptionCode,
  sumAmounts,
  TERRITORY_TAXES,
  type TaxGroup,
} from '@trajin/domain';
import type {BookInvoice} from './bookInvoices.ts';
import type {InvoiceBook} from './invoiceBook.ts';
import {INVOICE_BOOK_TEXTS} from './invoiceBookTexts.ts';

const MAX_ROWS_PER_SHEET = 1_048_576;
const COLUMN_WIDTH = 20;
const NAME_COLUMN_WIDTH = 40;

// Cells share these objects, because the library serializes each distinct style object.
const GENERAL_STYLE = {};
const AMOUNT_STYLE = {numFmt: EXCEL_AMOUNT_FORMAT};
/** The library's name for Excel's built-in format 14, which follows the reader's regional settings. */
const DATE_STYLE = {numFmt: 'mm-dd-yy'};

type Sheet = ReturnType<WorkbookWriter['addWorksheet']>;
/** A string becomes a text cell, which a spreadsheet never evaluates. */
type Cell = string | number | {value: number; style: {numFmt: string}} | null;
type Amounts = Pick<TaxGroup, 'netAmount' | 'vatAmount' | 'surchargeAmount'>;

/** The book has one row for each tax rate of each invoice. */
interface BookEntry {
  invoice: BookInvoice;
  group: TaxGroup;
}

interface IssuerTotals {
  issuerName: string;
  rateTotals: BookEntry[];
}

const book: InvoiceBook = workerData;
const texts = INVOICE_BOOK_TEXTS[book.language];
const summaryColumns = [...texts.taxColumns, ...texts.amountColumns];
const invoiceColumns = [...texts.invoiceColumns, ...summaryColumns, ...texts.statusColumns, texts.issuerColumn];

function createDateCell(date: string | null): Cell {
  return date === null ? null : {value: convertToExcelSerial(date), style: DATE_STYLE};
}

function createTaxCells({invoice, group}: BookEntry): Cell[] {
  const {taxName} = TERRITORY_TAXES[invoice.territory];
  return group.exemptionCode === null
    ? [taxName, null, Number(group.vatRate), Number(group.surchargeRate)]
    : [taxName, getDeclaredExemptionCode(group.exemptionCode, invoice.territory), null, null];
}

function createAmountCells({netAmount, vatAmount, surchargeAmount}: Amounts): Cell[] {
  const amounts = [netAmount, vatAmount, surchargeAmount];
  return [...amounts, sumAmounts(amounts)].map(amount => ({value: Number(amount), style: AMOUNT_STYLE}));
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
    ...createAmountCells(entry.group),
    invoice.originalNumber,
    invoice.submitStatus && texts.statuses[invoice.submitStatus],
    invoice.issuerTaxId,
  ];
}

function createExcludedRow(entry: BookEntry): Cell[] {
  return [...createInvoiceRow(entry), entry.invoice.isCancelled ? texts.cancelled : texts.replacement];
}

function sumEntries(entries: BookEntry[]): Amounts {
  const sumField = (field: keyof Amounts): string => sumAmounts(entries.map(({group}) => group[field]));
  return {
    netAmount: sumField('netAmount'),
    vatAmount: sumField('vatAmount'),
    surchargeAmount: sumField('surchargeAmount'),
  };
}

/** Returns one entry for each tax rate, with the sums of its amounts. */
function sumByRate(entries: BookEntry[]): BookEntry[] {
  const entriesByRate = [...Map.groupBy(entries, entry => createTaxCells(entry).join()).values()];
  return entriesByRate.map(rateEntries => {
    const [{invoice, group}] = rateEntries;
    return {invoice, group: {...group, ...sumEntries(rateEntries)}};
  });
}

/** A company that has changed its tax ID is two taxpayers, whose totals stay apart. */
function addToTotals(totalsByTaxId: Map<string, IssuerTotals>, entries: BookEntry[]): void {
  for (const [taxId, issuerEntries] of Map.groupBy(entries, ({invoice}) => invoice.issuerTaxId)) {
    const previousTotals = totalsByTaxId.get(taxId)?.rateTotals ?? [];
    totalsByTaxId.set(taxId, {
      issuerName: issuerEntries.at(-1)!.invoice.issuerName,
      rateTotals: sumByRate([...previousTotals, ...issuerEntries]),
    });
  }
}

function createSummaryRows(totalsByTaxId: Map<string, IssuerTotals>): Cell[][] {
  const issuerRows =
    totalsByTaxId.size === 0
      ? createIssuerRows(book.company.taxId, {issuerName: book.company.name, rateTotals: []})
      : [...totalsByTaxId].flatMap(([taxId, totals]) => createIssuerRows(taxId, totals));
  return [[texts.title], [texts.period, createDateCell(book.startDate), createDateCell(book.endDate)], ...issuerRows];
}

function createIssuerRows(taxId: string, {issuerName, rateTotals}: IssuerTotals): Cell[][] {
  const entries = rateTotals.toSorted((left, right) => compareDecimals(right.group.vatRate, left.group.vatRate));
  return [
    [],
    [taxId, issuerName],
    summaryColumns,
    ...entries.map(entry => [...createTaxCells(entry), ...createAmountCells(entry.group)]),
    [texts.total, null, null, null, ...createAmountCells(sumEntries(entries))],
  ];
}

function addSheet(workbook: WorkbookWriter, name: string, columns: string[]): Sheet {
  const sheet = workbook.addWorksheet(name);
  const wideColumns = [texts.invoiceColumns.at(-1), texts.exclusionColumn];
  sheet.columns = columns.map(column => ({width: wideColumns.includes(column) ? NAME_COLUMN_WIDTH : COLUMN_WIDTH}));
  return sheet;
}

/** Compresses the row into the file and releases it. */
function writeRow(sheet: Sheet, cells: Cell[]): void {
  const row = sheet.addRow([]);
  assert(row.number <= MAX_ROWS_PER_SHEET, `sheet ${sheet.name} must have at most ${MAX_ROWS_PER_SHEET} rows`);
  cells.forEach((cell, index) => {
    if (cell !== null) {
      Object.assign(row.getCell(index + 1), typeof cell === 'object' ? cell : {value: cell, style: GENERAL_STYLE});
    }
  });
  row.commit();
}

async function requestInvoicePage(): Promise<BookInvoice[]> {
  parentPort!.postMessage('nextPage');
  const [page]: string[][] = await once(parentPort!, 'message');
  return page.map(invoiceJson => JSON.parse(invoiceJson));
}

/** Writes the pages of the main thread up to the next empty one. */
async function writeTableSheet(
  workbook: WorkbookWriter,
  name: string,
  columns: string[],
  createRows: (entries: BookEntry[]) => Cell[][],
): Promise<void> {
  const sheet = addSheet(workbook, name, columns);
  writeRow(sheet, columns);
  let rowCount = 1;
  for (let invoices = await requestInvoicePage(); invoices.length > 0; invoices = await requestInvoicePage()) {
    const entries = invoices.flatMap(invoice => invoice.taxGroups.map(group => ({invoice, group})));
    createRows(entries).forEach(cells => writeRow(sheet, cells));
    rowCount += entries.length;
  }
  sheet.autoFilter = `A1:${sheet.getColumn(columns.length).letter}${rowCount}`;
  sheet.commit();
}

async function writeWorkbook(): Promise<void> {
  const workbook = new WorkbookWriter({filename: book.outputPath, useStyles: true});
  const totalsByTaxId = new Map<string, IssuerTotals>();
  await writeTableSheet(workbook, texts.sheets.invoices, invoiceColumns, entries => {
    addToTotals(totalsByTaxId, entries);
    return entries.map(createInvoiceRow);
  });

  const summarySheet = addSheet(workbook, texts.sheets.summary, summaryColumns);
  createSummaryRows(totalsByTaxId).forEach(cells => writeRow(summarySheet, cells));
  summarySheet.commit();

  await writeTableSheet(workbook, texts.sheets.excluded, [...invoiceColumns, texts.exclusionColumn], entries =>
    entries.map(createExcludedRow),
  );
  await workbook.commit();
}

await writeWorkbook();
