// Behaves like the REST API of Dolibarr 20, except that every empty list is a 404, as in version 18.
import {FAKE_API_KEY, SEED_TIME, sumCents, TEST_SEED, type ErpSeed, type FakeErp} from '../fakeErp.ts';
import {startFakeServer, type FakeRequest, type FakeResponse, type Json} from '../fakeServer.ts';
import {createApiError, DolibarrDatabase} from './database.ts';
import {createDocument, SALES_ROUTES, type Routes} from './salesRoutes.ts';

const PAYMENT_TERMS = [
  {id: '1', code: 'RECEP', nbjour: '1'},
  {id: '2', code: '30D', nbjour: '30'},
];

/** Dates stay numbers; every other number becomes a string. */
function formatRow(database: DolibarrDatabase, table: string, row: Json, properties?: string): Json {
  const entries = Object.entries(table === 'invoices' ? {...row, remaintopay: database.getRemainder(row)} : row);
  const formatNumber = (name: string, value: number): string =>
    name.startsWith('total_') ? value.toFixed(8) : String(value);
  return Object.fromEntries(
    entries
      .filter(([name]) => properties?.split(',').includes(name) ?? true)
      .map(([name, value]) => [
        name,
        typeof value === 'number' && !name.startsWith('date') ? formatNumber(name, value) : value,
      ]),
  );
}

function listRows(database: DolibarrDatabase, {query}: FakeRequest, table: string): Json[] {
  const {sqlfilters, status, properties, limit = '100', page = '0'} = query;
  const rows = database
    .filterRows(table, sqlfilters)
    .filter(row => status !== 'unpaid' || row.statut === 1)
    .slice(Number(page) * Number(limit), (Number(page) + 1) * Number(limit));
  if (rows.length === 0) {
    throw createApiError(404, `Not Found: ${table} not found`);
  }
  return rows.map(row => formatRow(database, table, row, properties));
}

function createThirdParty(database: DolibarrDatabase, {body}: FakeRequest): number {
  if (body.code_client !== 'auto') {
    throw createApiError(500, 'Internal Server Error: Error creating thirdparty', '', 'ErrorBadCustomerCodeSyntax');
  }
  const code = `CU-${database.tables.thirdparties.length + 1}`;
  return Number(database.insertRow('thirdparties', {...body, code_client: code, status: 1, price_level: 1}).id);
}

function createStockMovement(database: DolibarrDatabase, {body}: FakeRequest): number {
  const product = database.getRow('products', body.product_id);
  const real = String(Number(product.stock_warehouse[body.warehouse_id].real) + Number(body.qty));
  database.updateRow(product, {stock_warehouse: {[body.warehouse_id]: {real}}});
  return Number(database.insertRow('stockmovements', {inventorycode: body.movementcode}).id);
}

const ROUTES: Routes = {
  ...SALES_ROUTES,
  'GET /status': () => ({success: {code: 200, dolibarr_version: '20.0.1'}}),
  'GET /setup/dictionary/payment_terms': () => PAYMENT_TERMS,
  'GET /(thirdparties|products|orders|invoices|stockmovements)': listRows,
  'GET /(orders|invoices|warehouses)/(\\d+)': (database, _request, table, id) =>
    formatRow(database, table, database.getRow(table, id)),
  'GET /(orders|invoices)/ref_ext/(.+)': (database, _request, table, reference) =>
    formatRow(database, table, database.getRow(table, reference, 'ref_ext')),
  'GET /products/\\d+/selling_multiprices/\\w+': () => {
    throw createApiError(400, 'Bad Request: API not available: this mode of pricing is not enabled by setup');
  },
  'POST /thirdparties': createThirdParty,
  'PUT /thirdparties/(\\d+)/setpricelevel/(\\d+)': (database, _request, id, level) =>
    database.updateRow(database.getRow('thirdparties', id), {price_level: level}),
  'POST /stockmovements': createStockMovement,
};

function handleRequest(database: DolibarrDatabase, request: FakeRequest): FakeResponse {
  if (request.headers.dolapikey !== FAKE_API_KEY) {
    throw createApiError(401, 'Unauthorized: Error user not valid');
  }
  for (const [pattern, handleRoute] of Object.entries(ROUTES)) {
    const match = `${request.method} ${request.path}`.match(`^${pattern.replace(' ', ' /api/index.php')}$`);
    if (match) {
      return {status: 200, body: handleRoute(database, request, ...match.slice(1))};
    }
  }
  return {status: 404, body: '<h1>Not Found</h1>'};
}

function seedDatabase(database: DolibarrDatabase, {customers, products, invoices}: ErpSeed): void {
  database.insertRow('warehouses', {label: 'Central'});
  for (const {code, name, taxId, street, postalCode, city, paymentDays, hasPriceList, appliesSurcharge} of customers) {
    const terms = {
      cond_reglement_id: paymentDays ? 2 : 1,
      price_level: hasPriceList ? 2 : 1,
      localtax1_assuj: appliesSurcharge ? 1 : 0,
    };
    database.insertRow(
      'thirdparties',
      {
        ...terms,
        code_client: code,
        name,
        name_alias: '',
        idprof1: taxId,
        address: street,
        zip: postalCode,
        town: city,
        status: 1,
      },
      SEED_TIME,
    );
  }
  for (const {sku, name, price, vatRate, stock, listPrice} of products) {
    const multiprices = {1: price.toFixed(8), 2: listPrice?.toFixed(8) ?? null};
    database.insertRow(
      'products',
      {
        ref: sku,
        label: name,
        price,
        multiprices,
        tva_tx: vatRate.toFixed(4),
        status: 1,
        type: 0,
        stock_warehouse: {1: {real: String(stock)}},
      },
      SEED_TIME,
    );
  }
  for (const {number, customerId, date, netTotal, paidTotal} of invoices) {
    const lines = [{qty: 1, subprice: netTotal, tva_tx: 21}];
    const {id} = createDocument(database, 'invoices', {
      ref: number,
      statut: 1,
      socid: customerId,
      date: Date.parse(date) / 1000,
      lines,
    });
    database.insertRow('payments', {fk_facture: id, amount: paidTotal, ref_ext: null});
  }
}

export async function startFakeDolibarr(seed: ErpSeed = TEST_SEED): Promise<FakeErp & {database: DolibarrDatabase}> {
  const database = new DolibarrDatabase();
  seedDatabase(database, seed);
  const server = await startFakeServer(request => handleRequest(database, request));
  return {
    server,
    database,
    apiKey: FAKE_API_KEY,
    settings: {type: 'dolibarr', url: server.url, warehouseId: 1, cashAccountId: 1, bankAccountId: 2},
    sumPayments: id =>
      sumCents(
        database.tables.payments
          .filter(row => database.getRow('invoices', row.fk_facture).socid === id)
          .map(row => row.amount),
      ),
    listDocumentNumbers: () => [
      ...database.tables.orders.map(row => row.ref_client),
      ...database.tables.invoices.map(row => row.ref),
    ],
  };
}
