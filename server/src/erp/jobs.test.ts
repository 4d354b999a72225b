import {setTimeout as sleep} from 'node:timers/promises';
import {CONTRACT_ERPS} from '../../../dev/erp/contractErps.ts';
import {startFakeRestErp} from '../../../dev/erp/fakeRestErp.ts';
import {createLinkedCompany} from '../../../dev/erp/linkedCompany.ts';
import {addCustomer, confirmSale, payInvoice} from '../../../dev/testing/deviceActions.ts';
import {signInDevice} from '../../../dev/testing/signInDevice.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';

let server;

beforeAll(async () => {
  server = await startTestServer({runsWorkers: true});
});
afterAll(() => server.stop());

async function waitUntilIdle(company) {
  while ((await company.getStatus()).isRunning) {
    await sleep(50);
  }
}

describe.each(CONTRACT_ERPS)('with $name, after a push of a partly paid invoice with the surcharge', ({startErp}) => {
  let erp, company, customer, invoice;

  beforeAll(async () => {
    erp = await startErp();
    company = await createLinkedCompany(server, erp);
    await waitUntilIdle(company);
    const device = await company.openDevice();
    const [product] = await company.findRows('products', {sku: 'P1'});
    [customer] = await company.findRows('customers', {code: 'C002'});
    invoice = await confirmSale(device, {customer, product, qty: '3'});
    await payInvoice(device, invoice, '10.00');
    await device.syncNow();
    await waitUntilIdle(company);
  });
  afterAll(() => erp.server.close());

  test('a worker has exported the invoice', () => {
    expect(erp.listDocumentNumbers()).toContain(invoice.number);
  });

  test('a worker has exported the payment', () => {
    expect(erp.sumPayments(customer.externalId)).toBe(10);
  });

  test('a full read finds that both sides agree', async () => {
    await company.runFullSync();

    expect(await company.getStatus()).toMatchObject({errors: [], lastRun: {failure: null, importedCount: 0}});
  });
});

test('five unresponsive ERPs do not delay another company', async () => {
  const [unresponsiveErp, erp] = [await startFakeRestErp(), await startFakeRestErp()];
  unresponsiveErp.server.interceptRequest = () => new Promise(() => {});
  await Promise.all(Array.from({length: 5}, () => createLinkedCompany(server, unresponsiveErp)));

  const company = await createLinkedCompany(server, erp);
  await waitUntilIdle(company);
  const failedRunCount = await server.context.database.erpConnections.count({
    where: {'lastRun.failure.code': 'erpUnreachable'},
  });
  await Promise.all([unresponsiveErp.server.close(), erp.server.close()]);

  expect(failedRunCount).toBe(0);
});

test('queues nothing for a standalone company', async () => {
  const {companyId, account} = await server.createCompany();
  const device = await signInDevice(server, account.id);
  await addCustomer(device);

  await device.syncNow();

  expect(await server.context.database.erpExports.count({where: {companyId}})).toBe(0);
});
