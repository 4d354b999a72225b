// An API that fits DEFAULT_REST_MAPPING. Like many real ones, it caps the page size, ignores unknown
// parameters, accepts a repeated reference, and recalculates totals, rounding the tax of each line.
import {calculateLineNet, DEFAULT_REST_MAPPING, type DocumentLine, type ErpSettings} from '@trajin/domain';
import {FAKE_API_KEY, roundCents, SEED_TIME, sumCents, TEST_SEED, type ErpSeed, type FakeErp} from './fakeErp.ts';
import {startFakeServer, type FakeRequest, type FakeResponse, type Json} from './fakeServer.ts';

const MAX_PAGE_SIZE = 200;
const DOCUMENT_TABLES = ['orders', 'delivery-notes', 'return-notes', 'invoices'];

/** The rows of each resource, by its path. Tests change them to act as the office. */
type Tables = Record<string, Json[]>;

export interface FakeRestErp extends FakeErp {
  settings: ErpSettings<'rest'>;
  tables: Tables;
}

export async function startFakeRestErp(seed: ErpSeed = TEST_SEED): Promise<FakeRestErp> {
  const tables = createTables(seed);
  const server = await startFakeServer(request => handleRequest(tables, request));
  return {
    server,
    tables,
    apiKey: FAKE_API_KEY,
    settings: {
      type: 'rest',
      url: server.url,
      mapping: {...DEFAULT_REST_MAPPING, changedSinceParameter: 'updatedSince'},
    },
    sumPayments: id => sumCents(tables.payments.filter(row => row.customerId === id).map(row => Number(row.amount))),
    listDocumentNumbers: () => DOCUMENT_TABLES.flatMap(name => tables[name].map(row => row.number)),
  };
}

function createTables({customers, products, invoices}: ErpSeed): Tables {
  const addIds = (rows: Json[]): Json[] =>
    rows.map((row, index) => ({id: index + 1, updatedAt: SEED_TIME.toISOString(), ...row}));
  return {
    customers: addIds(
      customers.map(({street, postalCode, city, hasPriceList, ...customer}) => ({
        ...customer,
        address: `${street}\n${postalCode} ${city}`,
        priceListId: hasPriceList ? 1 : null,
      })),
    ),
    products: addIds(products.map(({sku, name, price, vatRate}) => ({sku, name, basePrice: price, vatRate}))),
    'price-lists': addIds([{name: 'Hostelería'}]),
    prices: addIds(
      products.flatMap(({listPrice}, index) =>
        listPrice ? {priceListId: 1, productId: index + 1, price: listPrice} : [],
      ),
    ),
    stock: products.map(({stock}, index) => ({productId: index + 1, qty: stock})),
    invoices: addIds(
      invoices.map(({paidTotal, ...invoice}) => ({
        ...invoice,
        lines: [],
        grossTotal: roundCents(invoice.netTotal * 1.21),
        openTotal: roundCents(invoice.netTotal * 1.21 - paidTotal),
      })),
    ),
    orders: [],
    'delivery-notes': [],
    'return-notes': [],
    payments: [],
    cancellations: [],
  };
}

function handleRequest(tables: Tables, {method, path, query, headers, body}: FakeRequest): FakeResponse {
  const [, name, id] = path.split('/');
  if (headers.authorization !== `Bearer ${FAKE_API_KEY}`) {
    return {status: 401, body: {message: 'Invalid key'}};
  }
  if (!tables[name] || (id && !findRow(tables[name], id))) {
    return {status: 404, body: {message: 'Not found'}};
  }
  if (method === 'POST') {
    const row = {...body, id: (tables[name].at(-1)?.id ?? 0) + 1, updatedAt: new Date().toISOString()};
    postRow(tables, name, row);
    tables[name].push(row);
    return {status: 201, body: {id: row.id}};
  }
  return {status: 200, body: id ? findRow(tables[name], id) : {data: listRows(tables[name], query)}};
}

function findRow(rows: Json[], id: unknown): Json | undefined {
  return rows.find(row => String(row.id) === String(id));
}

function listRows(
  rows: Json[],
  {reference, updatedSince, status, page = '1', limit = '50'}: Record<string, string>,
): Json[] {
  const pageSize = Math.min(Number(limit), MAX_PAGE_SIZE);
  return rows
    .filter(
      row =>
        (!reference || row.reference === reference) &&
        (!updatedSince || row.updatedAt >= updatedSince) &&
        (status !== 'open' || (row.openTotal > 0 && !row.cancelled)),
    )
    .slice((Number(page) - 1) * pageSize, Number(page) * pageSize);
}

function postRow(tables: Tables, name: string, row: Json): void {
  if (DOCUMENT_TABLES.includes(name)) {
    row.grossTotal = sumCents(row.lines.map(calculateLineGross));
    row.openTotal = ['F1', 'F2'].includes(row.invoiceType) ? row.grossTotal : 0;
    applyDocument(tables, row, 1);
  } else if (name === 'payments') {
    row.allocations.forEach(({invoiceId, amount}: Json) => reduceOpenTotal(tables, invoiceId, Number(amount)));
  } else if (name === 'cancellations') {
    const document = findRow(row.type === 'order' ? tables.orders : tables.invoices, row.documentId)!;
    document.cancelled = true;
    applyDocument(tables, document, -1);
  }
}

function calculateLineGross(line: DocumentLine): number {
  const net = Number(calculateLineNet(line));
  return sumCents([net, ...[line.vatRate, line.surchargeRate].map(rate => roundCents((net * Number(rate)) / 100))]);
}

/** A `sign` of -1 undoes the document. */
function applyDocument(tables: Tables, document: Json, sign: number): void {
  for (const line of document.lines.filter(({movesStock}: Json) => movesStock)) {
    tables.stock.find(level => String(level.productId) === line.productId)!.qty -= sign * Number(line.qty);
    if (line.orderId) {
      deliverOrder(findRow(tables.orders, line.orderId)!, line.productId, sign * Number(line.qty));
    }
  }
  if (document.invoiceType?.startsWith('R')) {
    reduceOpenTotal(tables, document.sourceIds[0], -sign * document.grossTotal);
  }
}

function deliverOrder(order: Json, productId: string, qty: number): void {
  const sumQuantities = (lines: Json[], id: string): number =>
    sumCents(lines.filter(line => line.productId === id).map(line => Number(line.qty)));
  order.deliveries = [...(order.deliveries ?? []), {productId, qty}];
  order.delivered = order.lines.every(
    (line: Json) => sumQuantities(order.deliveries, line.productId) >= sumQuantities(order.lines, line.productId),
  );
}

function reduceOpenTotal(tables: Tables, invoiceId: string, amount: number): void {
  const invoice = findRow(tables.invoices, invoiceId)!;
  invoice.openTotal = roundCents(invoice.openTotal - amount);
}
