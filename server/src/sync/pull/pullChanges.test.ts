import {setTimeout} from 'node:timers/promises';
import {createAlert, createId, decodeRowSet} from '@trajin/domain';
import {buildCustomer, buildProduct} from '../../../../dev/testing/builders.ts';
import {addCustomer, addProduct, confirmSale, payInvoice} from '../../../../dev/testing/deviceActions.ts';
import {signInDevice} from '../../../../dev/testing/signInDevice.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {runCompanyTransaction} from '../../database/companyScope.ts';
import {saveRows} from '../../database/syncedRows.ts';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

async function pullPage(member, since) {
  return (await member.sendRequest('GET', since ? `/sync/pull?since=${since}` : '/sync/pull')).body;
}

async function pullAllPages(member, since) {
  const pages = [await pullPage(member, since)];
  while (pages.at(-1).completeVersion === null) {
    pages.push(await pullPage(member, pages.at(-1).cursor));
  }
  return pages;
}

function listPulledRows(pages, table) {
  return pages.flatMap(page => page.rowSets.filter(rowSet => rowSet.table === table).flatMap(decodeRowSet));
}

function saveCompanyRows({companyId}, table, rows) {
  return runCompanyTransaction(server.context, companyId, scope => saveRows(scope, table, rows));
}

function buildProducts(productCount) {
  return Array.from({length: productCount}, (_value, index) => buildProduct({id: createId(), sku: `P${index}`}));
}

test('splits a large first pull into pages that hold each row once', async () => {
  const admin = await server.createCompany();
  await saveCompanyRows(admin, 'products', buildProducts(10_000));

  const pages = await pullAllPages(admin);

  expect(pages.length).toBeGreaterThan(1);
  expect(listPulledRows(pages, 'products')).toHaveLength(10_000);
});

test('resumes an incremental pull inside one version', async () => {
  const admin = await server.createCompany();
  const {cursor} = await pullPage(admin);
  await saveCompanyRows(admin, 'products', buildProducts(10_000));

  const pages = await pullAllPages(admin, cursor);

  expect(new Set(listPulledRows(pages, 'products').map(product => product.id)).size).toBe(10_000);
});

test('sends a changed table that follows one whose changes fill several pages', async () => {
  const admin = await server.createCompany();
  const {cursor} = await pullPage(admin);
  await saveCompanyRows(admin, 'products', buildProducts(5000));
  await saveCompanyRows(admin, 'customerCredits', [{id: createId(), amount: '12.50'}]);

  const pages = await pullAllPages(admin, cursor);

  expect(listPulledRows(pages, 'customerCredits')).toMatchObject([{amount: '12.50'}]);
});

test('does not miss a transaction that commits after a later one has started', async () => {
  const admin = await server.createCompany();
  const {cursor} = await pullPage(admin);
  const [started, released] = [Promise.withResolvers(), Promise.withResolvers()];
  const slowWrite = runCompanyTransaction(server.context, admin.companyId, async scope => {
    await saveRows(scope, 'customers', [buildCustomer({id: createId(), name: 'Slow'})]);
    started.resolve();
    await released.promise;
  });
  await started.promise;
  const fastWrite = saveCompanyRows(admin, 'customers', [buildCustomer({id: createId(), name: 'Fast'})]);
  await Promise.race([fastWrite, setTimeout(200)]);

  const earlyPage = await pullPage(admin, cursor);
  released.resolve();
  await Promise.all([slowWrite, fastWrite]);
  const latePage = await pullPage(admin, earlyPage.cursor);

  expect(listPulledRows([earlyPage, latePage], 'customers').map(customer => customer.name)).toEqual(['Slow', 'Fast']);
});

test('sends an old invoice in a first pull only while it is open', async () => {
  const admin = await server.createCompany();
  const device = await signInDevice(server, admin.account.id);
  device.currentTime = new Date('2025-01-10T10:00:00Z');
  const sale = {customer: await addCustomer(device), product: await addProduct(device)};
  await payInvoice(device, await confirmSale(device, sale));
  const openInvoice = await confirmSale(device, sale);
  await device.syncNow();

  const pages = await pullAllPages(admin);

  expect(listPulledRows(pages, 'documents').map(invoice => invoice.id)).toEqual([openInvoice.id]);
});

test("sends a new invoice's record once", async () => {
  const admin = await server.createCompany();
  const device = await signInDevice(server, admin.account.id);
  const {cursor} = await pullPage(admin);
  const invoice = await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});
  await device.syncNow();

  const pages = await pullAllPages(admin, cursor);

  expect(listPulledRows(pages, 'invoiceRecords').map(record => record.invoiceId)).toEqual([invoice.id]);
});

describe('an interrupted first pull', () => {
  /** The first page holds an open invoice that is older than the history. The invoice is then paid. */
  async function payInvoiceAfterFirstPage() {
    const admin = await server.createCompany();
    const device = await signInDevice(server, admin.account.id);
    device.currentTime = new Date('2025-01-10T10:00:00Z');
    const invoice = await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});
    await device.syncNow();
    await saveCompanyRows(
      admin,
      'alerts',
      Array.from({length: 2000}, () =>
        createAlert('duplicateNumber', createId(), {number: invoice.number}, new Date()),
      ),
    );
    const {cursor, completeVersion} = await pullPage(admin);
    expect(completeVersion).toBeNull();
    await payInvoice(device, invoice);
    await device.syncNow();
    return {admin, cursor};
  }

  test('completes only after the changes to the rows that it had sent', async () => {
    const {admin, cursor} = await payInvoiceAfterFirstPage();

    const pages = await pullAllPages(admin, cursor);

    expect(listPulledRows(pages, 'documentStates')).toMatchObject([{openTotal: '0.00'}]);
  });

  test('misses no change when another user resumes it', async () => {
    const {admin, cursor} = await payInvoiceAfterFirstPage();

    const pages = await pullAllPages(await server.addMember(admin.companyId), cursor);

    expect(listPulledRows(pages, 'documentStates')).toMatchObject([{openTotal: '0.00'}]);
  });
});

describe('alerts', () => {
  async function raiseAlert() {
    const admin = await server.createCompany();
    const seller = await server.addMember(admin.companyId);
    await saveCompanyRows(admin, 'alerts', [createAlert('duplicateNumber', createId(), {number: 'A1'}, new Date())]);
    return seller;
  }

  test('are not sent to a seller', async () => {
    const seller = await raiseAlert();

    expect(listPulledRows(await pullAllPages(seller), 'alerts')).toEqual([]);
  });

  test('are sent once the seller becomes an admin', async () => {
    const seller = await raiseAlert();
    const {cursor} = await pullPage(seller);
    await saveCompanyRows(seller, 'users', [{...seller.user, role: 'admin'}]);

    expect(listPulledRows(await pullAllPages(seller, cursor), 'alerts')).toHaveLength(1);
  });
});

test('answers 400 with the field name to a malformed cursor', async () => {
  const admin = await server.createCompany();

  const response = await admin.sendRequest('GET', '/sync/pull?since=yesterday');

  expect(response).toMatchObject({status: 400, body: {details: {field: 'since'}}});
});

test('answers 409 to the cursor of another epoch', async () => {
  const {cursor} = await pullPage(await server.createCompany());
  const admin = await server.createCompany();

  const response = await admin.sendRequest('GET', `/sync/pull?since=${cursor}`);

  expect(response).toMatchObject({status: 409, body: {code: 'epochChanged'}});
});
