// The expected ledger, worked out from the journal in integer arithmetic. It calls no function of the product.
import type {BusinessTransaction, DocumentLine, SalesDocument} from '@trajin/domain';

/** The distinct rows of a journal. Two devices that cancel the same document or reverse the same payment create one row. */
export type JournalRows = {
  [Key in 'document' | 'cancellation' | 'payment' | 'visit' | 'settlement' | 'record' as `${Key}s`]: NonNullable<
    BusinessTransaction[Key]
  >[];
} & Required<Pick<BusinessTransaction, 'stockOperations'>>;

/** Integer sums by key. A sum of zero has no entry, so two maps are equal if their sums are. */
export type SumsByKey = Map<string, bigint>;

export function sumByKey(entries: [key: string, amount: bigint][]): SumsByKey {
  const sums: SumsByKey = new Map();
  entries.forEach(([key, amount]) => sums.set(key, (sums.get(key) ?? 0n) + amount));
  return new Map([...sums].filter(([, sum]) => sum !== 0n));
}

function parseScaled(decimal: string, decimalCount: number): bigint {
  const [integerPart, fraction = ''] = decimal.split('.');
  return BigInt(integerPart + fraction.padEnd(decimalCount, '0'));
}

export const parseCents = (amount: string): bigint => parseScaled(amount, 2);

export const parseThousandths = (qty: string): bigint => parseScaled(qty, 3);

/** Rounds half away from zero. */
function divideRounded(dividend: bigint, divisor: bigint): bigint {
  return (dividend + (dividend < 0n ? -divisor : divisor) / 2n) / divisor;
}

export function listJournalRows(transactions: BusinessTransaction[]): JournalRows {
  function collectRows<Row extends {id: string}>(
    getRows: (transaction: BusinessTransaction) => Row | Row[] | null | undefined,
  ): Row[] {
    const rows = transactions.flatMap(transaction => getRows(transaction) ?? []);
    return [...new Map(rows.map(row => [row.id, row])).values()];
  }
  return {
    documents: collectRows(transaction => transaction.document),
    cancellations: collectRows(transaction => transaction.cancellation),
    payments: collectRows(transaction => transaction.payment),
    visits: collectRows(transaction => transaction.visit),
    settlements: collectRows(transaction => transaction.settlement),
    records: collectRows(transaction => transaction.record),
    stockOperations: collectRows(transaction => transaction.stockOperations),
  };
}

function calculateGrossCents({lines}: SalesDocument): bigint {
  const calculateNet = ({qty, unitPrice, discountPct}: DocumentLine): bigint =>
    divideRounded(
      parseThousandths(qty) * parseScaled(unitPrice, 4) * (10_000n - parseScaled(discountPct, 2)),
      10n ** 9n,
    );
  let grossCents = 0n;
  for (const [rates, netCents] of sumByKey(
    lines.map(line => [`${line.vatRate}/${line.surchargeRate}`, calculateNet(line)]),
  )) {
    const [vatCents, surchargeCents] = rates
      .split('/')
      .map(rate => divideRounded(netCents * parseScaled(rate, 2), 10_000n));
    grossCents += netCents + vatCents + surchargeCents;
  }
  return grossCents;
}

/** A rectification can absorb a cent of net amount, VAT and surcharge from each other rectification of its invoice. */
export function hasExpectedTotal(document: SalesDocument, documents: SalesDocument[]): boolean {
  const rectifications = documents.filter(
    ({invoiceType, sourceDocId}) => invoiceType?.startsWith('R') && sourceDocId === document.sourceDocId,
  );
  const toleranceCents = rectifications.includes(document) ? 3 * (rectifications.length - 1) : 0;
  return Math.abs(Number(parseCents(document.grossTotal) - calculateGrossCents(document))) <= toleranceCents;
}

function listUncancelledDocuments({documents, cancellations}: JournalRows): SalesDocument[] {
  return documents.filter(document => !cancellations.some(({documentId}) => documentId === document.id));
}

/** Returns thousandths of a unit by `warehouseId:productId`. */
export function calculateStock(rows: JournalRows): SumsByKey {
  const orderIds = rows.documents.filter(({type}) => type === 'order').map(({id}) => id);
  const entries: [string, bigint][] = [];
  for (const {type, lines, warehouseId, returnCondition} of listUncancelledDocuments(rows)) {
    for (const {productId, qty, source, tracksStock} of lines) {
      const movesGoods = qty.startsWith('-')
        ? returnCondition === 'saleable'
        : !source || orderIds.includes(source.documentId);
      if (type !== 'order' && tracksStock && movesGoods) {
        entries.push([`${warehouseId}:${productId}`, -parseThousandths(qty)]);
      }
    }
  }
  for (const {lines, warehouseId, counterpartWarehouseId} of rows.stockOperations) {
    for (const {productId, qty} of lines) {
      entries.push([`${warehouseId}:${productId}`, parseThousandths(qty)]);
      if (counterpartWarehouseId) {
        entries.push([`${counterpartWarehouseId}:${productId}`, -parseThousandths(qty)]);
      }
    }
  }
  return sumByKey(entries);
}

/** A replacement (F3) repeats a simplified invoice and adds no debt. */
function listBilledInvoices(rows: JournalRows): SalesDocument[] {
  return listUncancelledDocuments(rows).filter(({invoiceType}) => invoiceType !== null && invoiceType !== 'F3');
}

/** Returns the cents that each customer was billed or applied to a walk-in invoice, minus the cents that it paid. */
export function calculateBalances(rows: JournalRows): SumsByKey {
  const walkInIds = rows.documents.filter(({customerId}) => customerId === null).map(({id}) => id);
  return sumByKey([
    ...rows.payments.flatMap(({customerId, allocations}) =>
      allocations.flatMap<[string, bigint]>(({invoiceId, amount}) =>
        customerId && walkInIds.includes(invoiceId) ? [[customerId, parseCents(amount)]] : [],
      ),
    ),
    ...listBilledInvoices(rows).flatMap<[string, bigint]>(({customerId, grossTotal}) =>
      customerId ? [[customerId, parseCents(grossTotal)]] : [],
    ),
    ...rows.payments.flatMap<[string, bigint]>(({customerId, amount}) =>
      customerId ? [[customerId, -parseCents(amount)]] : [],
    ),
  ]);
}

/** Returns the cents left to collect of each invoice. A rectification counts against its original. */
export function calculateOpenAmounts(rows: JournalRows): SumsByKey {
  const sums = sumByKey([
    ...listBilledInvoices(rows).map<[string, bigint]>(({id, invoiceType, sourceDocId, grossTotal}) => [
      invoiceType!.startsWith('R') ? sourceDocId! : id,
      parseCents(grossTotal),
    ]),
    ...rows.payments
      .flatMap(payment => payment.allocations)
      .map<[string, bigint]>(({invoiceId, amount}) => [invoiceId, -parseCents(amount)]),
  ]);
  // Refunds can take back more than was paid, and an invoice is never open for more than its total.
  return sumByKey(
    listBilledInvoices(rows).map(({id, grossTotal}) => [id, clampCents(sums.get(id) ?? 0n, parseCents(grossTotal))]),
  );
}

/** Limits `cents` to `maximum`, and then to zero or more. */
function clampCents(cents: bigint, maximum: bigint): bigint {
  const limitedCents = cents > maximum ? maximum : cents;
  return limitedCents > 0n ? limitedCents : 0n;
}
