import {DEFAULT_REST_MAPPING, parseInput, REST_FIELDS, restMappingSchema} from '@trajin/domain';
import {ConnectorDriver} from '../../../../../dev/erp/connectorDriver.ts';
import {startFakeServer} from '../../../../../dev/erp/fakeServer.ts';
import {buildContent, buildLine, TEST_IDS} from '../../../../../dev/testing/builders.ts';
import {FULL_READ} from '../connector.ts';
import {mapToErp} from './fieldPaths.ts';

function mapOnly(type, paths) {
  return {...Object.fromEntries(REST_FIELDS[type].map(field => [field, null])), ...paths};
}

/** The worked example of docs/erp.md. */
const EXAMPLE_MAPPING = {
  authHeader: 'X-Api-Key',
  authScheme: null,
  listPath: 'resultado.filas',
  pagingStyle: 'cursor',
  pageParameter: 'desde',
  pageSizeParameter: 'max',
  nextCursorPath: 'resultado.siguiente',
  changedSinceParameter: 'modificado',
  referenceParameter: 'ref_externa',
  paths: {...DEFAULT_REST_MAPPING.paths, products: '/articulos', taxes: '/impuestos', orders: '/pedidos'},
  fields: {
    ...DEFAULT_REST_MAPPING.fields,
    tax: {id: 'codigo', vatRate: 'porcentaje'},
    product: mapOnly('product', {
      id: 'id',
      sku: 'codigo',
      name: 'nombre',
      basePrice: 'venta.precio',
      vatRate: 'venta.impuesto',
    }),
    document: mapOnly('document', {
      id: 'id',
      reference: 'ref_externa',
      number: 'numero',
      customerId: 'cliente.id',
      date: 'fecha',
      grossTotal: 'total',
      lines: 'lineas',
    }),
    line: mapOnly('line', {productId: 'articulo', qty: 'cantidad', unitPrice: 'precio', discountPct: 'dto'}),
  },
};

const PRICE_LISTS = ['A', 'B', 'C'].map((name, index) => ({id: index + 1, name}));

let server;

beforeEach(async () => {
  server = await startFakeServer(() => ({status: 404}));
});
afterEach(() => server.close());

function createDriver(mappingChanges, getBody) {
  server.interceptRequest = request => ({status: 200, body: getBody(request)});
  const mapping = parseInput(restMappingSchema, {...DEFAULT_REST_MAPPING, ...mappingChanges});
  const driver = new ConnectorDriver({settings: {type: 'rest', url: server.url, mapping}, apiKey: 'clave'});
  driver.externalIds.set(TEST_IDS.customer, '12').set(TEST_IDS.product, '7');
  return driver;
}

function listPostedBodies() {
  return server.requests.filter(request => request.method === 'POST').map(request => request.body);
}

describe('the worked example', () => {
  function getExampleBody({path}) {
    const rowsByPath = {
      '/impuestos': [{codigo: 'RED', porcentaje: 10}],
      '/articulos': [{id: 7, codigo: '0045120', nombre: 'Café 1 kg', venta: {precio: '14.50', impuesto: 'RED'}}],
      '/pedidos': listPostedBodies().map(order => ({...order, id: 501})),
    };
    return {resultado: {filas: rowsByPath[path], siguiente: null}};
  }

  test('reads nested fields and looks up the tax', async () => {
    const {rows} = await createDriver(EXAMPLE_MAPPING, getExampleBody).connector.readProducts(FULL_READ);

    expect(rows).toEqual([
      {
        externalId: '7',
        sku: '0045120',
        name: 'Café 1 kg',
        basePrice: '14.5',
        vatRate: '10',
        active: true,
        tracksStock: true,
      },
    ]);
  });

  test('sends the key and the changed-since filter', async () => {
    await createDriver(EXAMPLE_MAPPING, getExampleBody).connector.readProducts({
      changedSince: new Date('2027-01-08T09:00:00Z'),
    });

    expect(server.requests.at(-1)).toMatchObject({
      headers: {'x-api-key': 'clave'},
      query: {modificado: '2027-01-08T09:00:00.000Z', max: '500'},
    });
  });

  test('posts only the mapped fields of an order', async () => {
    const content = buildContent('order', {lines: [buildLine({qty: '2', unitPrice: '14.5', vatRate: '10'})]});

    const order = await createDriver(EXAMPLE_MAPPING, getExampleBody).exportDocument(content);

    expect(listPostedBodies()).toEqual([
      {
        ref_externa: `trajin-${order.id}`,
        numero: order.number,
        cliente: {id: '12'},
        fecha: '2027-01-08',
        total: '31.90',
        lineas: [{articulo: '7', cantidad: '2', precio: '14.5', dto: '0'}],
      },
    ]);
  });
});

test.each([
  ['pageFromOne', page => (page - 1) * 2],
  ['pageFromZero', page => page * 2],
  ['offset', offset => offset],
  ['cursor', cursor => cursor],
])('reads every page with the style %s, although the API caps pages at 2 rows', async (pagingStyle, getStartIndex) => {
  const {connector} = createDriver({pagingStyle}, ({query}) => {
    const startIndex = getStartIndex(Number(query.page ?? 0));
    return {data: PRICE_LISTS.slice(startIndex, startIndex + 2), nextCursor: startIndex === 0 ? '2' : null};
  });

  expect((await connector.readPriceLists(FULL_READ)).rows.map(row => row.name)).toEqual(['A', 'B', 'C']);
});

test('reports an API that ignores the page parameter', async () => {
  const {connector} = createDriver({}, () => ({data: PRICE_LISTS}));

  await expect(connector.readPriceLists(FULL_READ)).rejects.toMatchObject({code: 'erpPagingIgnored'});
});

test('reports a response without the mapped list', async () => {
  const {connector} = createDriver({}, () => ({items: PRICE_LISTS}));

  await expect(connector.readPriceLists(FULL_READ)).rejects.toMatchObject({code: 'erpInvalidResponse'});
});

test('posts nothing to an API that ignores the reference filter', async () => {
  const driver = createDriver({}, () => ({data: [{id: 1, reference: 'another order'}]}));

  await expect(driver.exportDocument(buildContent('order'))).rejects.toMatchObject({code: 'erpReferenceIgnored'});
  expect(listPostedBodies()).toEqual([]);
});

test('reports an API that does not store the reference', async () => {
  const driver = createDriver({}, () => ({data: []}));

  await expect(driver.exportDocument(buildContent('order'))).rejects.toMatchObject({code: 'erpReferenceLost'});
});

test('a field path cannot reach a prototype', () => {
  const record = mapToErp({fields: {stock: {qty: '__proto__.isPolluted'}}}, 'stock', {qty: '1'});

  expect([JSON.stringify(record), {}.isPolluted]).toEqual(['{"__proto__":{"isPolluted":"1"}}', undefined]);
});

test('does not take a full first page without the cursor field for the whole list', async () => {
  const driver = createDriver({pagingStyle: 'cursor', pageSize: 3}, () => ({data: PRICE_LISTS, next: 'abc'}));

  await expect(driver.connector.readPriceLists(FULL_READ)).rejects.toMatchObject({code: 'erpInvalidResponse'});
});
