import {startFakeRestErp} from '../../../dev/erp/fakeRestErp.ts';
import {createLinkedCompany} from '../../../dev/erp/linkedCompany.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {createLogger} from '../logger.ts';

const logLines = [];
let server, erp, company;

beforeAll(async () => {
  server = await startTestServer({services: {logger: createLogger('debug', {write: line => logLines.push(line)})}});
});
beforeEach(async () => {
  erp = await startFakeRestErp();
  company = await createLinkedCompany(server, erp);
});
afterEach(() => erp.server.close());
afterAll(() => server.stop());

function sendSettings(method, path, changes = {}, apiKey = null) {
  return company.admin.sendRequest(method, path, {settings: {...erp.settings, ...changes}, apiKey, isSameErp: true});
}

describe('the API key', () => {
  test('is stored encrypted', async () => {
    const row = await server.context.database.erpConnections.findByPk(company.admin.companyId, {raw: true});

    expect(JSON.stringify(row)).not.toContain(erp.apiKey);
  });

  test('is neither returned nor logged, even if the ERP quotes it', async () => {
    erp.server.interceptRequest = ({headers}) => ({status: 400, body: {key: headers.authorization}});
    await company.runSync();

    const {body} = await company.admin.sendRequest('get', '/erp/connection');

    expect(body.errors[0].details.reason).toBe('{"key":"Bearer ***"} (HTTP 400, /customers)');
    expect(JSON.stringify(body) + logLines.join()).not.toContain(erp.apiKey);
  });

  test('is kept when the settings are saved without it', async () => {
    await sendSettings('put', '/erp/connection');

    expect(await company.runSync()).toMatchObject({failure: null});
  });

  test.each([
    ['put', '/erp/connection'],
    ['post', '/erp/preview'],
  ])('must be entered again for a changed URL in %s %s', async (method, path) => {
    const {body} = await sendSettings(method, path, {url: `${erp.settings.url}/other`});

    expect(body).toMatchObject({code: 'invalidInput', details: {field: 'apiKey', reason: 'required'}});
    expect(erp.server.requests).toEqual([]);
  });

  test('is deleted with the connection', async () => {
    await company.admin.sendRequest('delete', '/erp/connection');

    expect(await server.context.database.erpConnections.findByPk(company.admin.companyId)).toBeNull();
  });
});

describe('the connection test', () => {
  test('returns mapped rows', async () => {
    const {body} = await sendSettings('post', '/erp/preview');

    expect(body.sections.find(section => section.entity === 'products').rows).toEqual([
      {name: 'Cerveza', sku: 'P1', basePrice: '10', vatRate: '21'},
      {name: 'Café molido', sku: 'P2', basePrice: '4.5', vatRate: '10'},
    ]);
  });

  test('imports nothing', async () => {
    await sendSettings('post', '/erp/preview');

    expect(await company.findRows('products')).toEqual([]);
  });

  test('reports a wrong path in its own section', async () => {
    const {mapping} = erp.settings;

    const {body} = await sendSettings('post', '/erp/preview', {
      mapping: {...mapping, paths: {...mapping.paths, stock: '/existencias'}},
    });

    expect(body.sections.filter(section => section.failure)).toMatchObject([
      {entity: 'stock', failure: {details: {status: 404}}},
    ]);
  });

  test("reports a wrong key with 422, which does not end the admin's session", async () => {
    expect(await sendSettings('post', '/erp/preview', {}, 'wrong-key')).toMatchObject({
      status: 422,
      body: {code: 'erpUnauthorized'},
    });
  });

  test('refuses a private host that the operator has not allowed', async () => {
    const {body} = await sendSettings(
      'post',
      '/erp/preview',
      {url: erp.settings.url.replace('127.0.0.1', 'localhost')},
      erp.apiKey,
    );

    expect([body.code, erp.server.requests]).toEqual(['erpAddressRefused', []]);
  });
});

test('the same ERP at a new address keeps its links', async () => {
  await company.runSync();
  const [{id}] = await company.findRows('products', {sku: 'P1'});
  erp.tables.products[0].sku = 'P1-NUEVO';

  await sendSettings('put', '/erp/connection', {url: `${erp.settings.url}/`}, erp.apiKey);
  await company.runSync();

  expect(await company.findRows('products', {id})).toMatchObject([{sku: 'P1-NUEVO'}]);
});
