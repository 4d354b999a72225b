import {convertDocuments} from '@trajin/domain';
import {confirmDocument} from '../../mobile/src/services/documents/confirmDocument.ts';
import {saveDraft} from '../../mobile/src/services/editor/drafts.ts';
import {runCompanyTransaction} from '../../server/src/database/companyScope.ts';
import {saveRows} from '../../server/src/database/syncedRows.ts';
import {revokeInstallation} from '../../server/src/team/installations.ts';
import {submitCompanyRecords} from '../../server/src/verifactu/submission/submitCompanyRecords.ts';
import {addTestMember} from '../server/testAccounts.ts';
import {backUpCompany, restoreCompany} from '../simulation/companyBackup.ts';
import {attachInitialState, buildCustomer, buildProduct, TEST_TIME} from '../testing/builders.ts';
import {
  addProduct,
  addVanStock,
  buildSaleContent,
  confirmSale,
  getVanStock,
  payInvoice,
} from '../testing/deviceActions.ts';
import {TestDevice} from '../testing/testDevice.ts';
import {startTestServer} from '../testing/testServer.ts';
import {createSalesSetup} from './salesSetup.ts';

let server, setup, companyId, device, sale, backup;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.setTime(TEST_TIME);
  setup = await createSalesSetup(server);
  ({companyId, device, sale} = setup);
  device.currentTime = TEST_TIME;
  backup = await backUpCompany(server, companyId);
});

const addDevice = userId => setup.signIn(new TestDevice({serverUrl: server.url, clock: server.clock}), userId);

async function addSellerDevice() {
  const account = await server.createAccount();
  await addTestMember(server.context, companyId, account);
  return addDevice(account.id);
}

async function importRow(table, row) {
  await runCompanyTransaction(server.context, companyId, scope => saveRows(scope, table, [row]));
  await device.syncNow();
  return row;
}

async function restoreAndSignIn(...devices) {
  await restoreCompany(server, companyId, backup);
  for (const existingDevice of devices) {
    await setup.signIn(existingDevice, existingDevice.context.userId);
  }
}

async function listNumbersAtAeat() {
  await submitCompanyRecords(server.context, companyId);
  return server.aeat
    .listStoredInvoices(companyId)
    .map(({key}) => key.NumSerieFactura)
    .sort();
}

describe('an invoice reaches AEAT although the backup lacks', () => {
  test('its imported customer and product', async () => {
    const customer = await importRow('customers', buildCustomer());
    await confirmSale(device, {customer, product: await importRow('products', buildProduct())});

    await restoreAndSignIn(device);

    expect(await listNumbersAtAeat()).toEqual(['A1-2027-000001']);
  });

  test('a product that was in the editor during the restore', async () => {
    const product = await importRow('products', buildProduct());
    await restoreAndSignIn(device);

    await confirmSale(device, {...sale, product});
    await device.syncNow();

    expect(await listNumbersAtAeat()).toEqual(['A1-2027-000001']);
  });

  test("its seller's account and van, once an admin signs in on the device", async () => {
    const sellerDevice = await addSellerDevice();
    await confirmSale(sellerDevice, sale);
    await restoreAndSignIn();
    await server.context.database.accounts.destroy({where: {id: sellerDevice.context.userId}});

    await setup.signIn(sellerDevice, setup.adminId);

    expect(await listNumbersAtAeat()).toEqual(['A2-2027-000001']);
  });

  test("the device's earlier installation, which issued it", async () => {
    const sellerId = (await addSellerDevice()).context.userId;
    backup = await backUpCompany(server, companyId);
    const sellerDevice = await addDevice(sellerId);
    const {installationId} = await confirmSale(sellerDevice, sale);
    await revokeInstallation(server.context, companyId, installationId);
    await setup.signIn(sellerDevice, sellerId);

    await restoreAndSignIn(sellerDevice);

    expect(await listNumbersAtAeat()).toEqual(['A3-2027-000001']);
  });

  test('its order, which a lost device created', async () => {
    const lostDevice = await addDevice();
    const order = await confirmSale(lostDevice, {...sale, type: 'order'});
    await lostDevice.syncNow();
    await device.syncNow();
    await confirmDocument(device.context, convertDocuments([attachInitialState(order)], 'invoice'));

    await restoreAndSignIn(device);

    expect(await listNumbersAtAeat()).toEqual(['A1-2027-000001']);
  });
});

describe('with a paid invoice that another device has downloaded', () => {
  let issuingDevice;

  beforeEach(async () => {
    issuingDevice = await addDevice();
    await payInvoice(issuingDevice, await confirmSale(issuingDevice, sale), '2.00');
    await issuingDevice.syncNow();
    await device.syncNow();
  });

  test('the copy replaces the lost device', async () => {
    await restoreAndSignIn(device);

    expect(await setup.listServerRows('documentStates')).toMatchObject([{openTotal: '10.10'}]);
  });

  test('the admin is told which device supplied the copy', async () => {
    await restoreAndSignIn(device);

    expect(await setup.listServerRows('alerts')).toMatchObject([{kind: 'recoveredData', details: {subSeries: 'A1'}}]);
  });

  test('the copy and the original count once', async () => {
    await restoreAndSignIn(device, issuingDevice);

    expect(await setup.listServerRows('documentStates')).toMatchObject([{openTotal: '10.10'}]);
    expect(issuingDevice.syncStatus).toMatchObject({pendingCount: 0, failedCount: 0});
  });
});

test("the admin's resent product replaces the hidden copy that a seller supplied", async () => {
  const sellerDevice = await addSellerDevice();
  backup = await backUpCompany(server, companyId);
  const product = await addProduct(device);
  await device.syncNow();
  await sellerDevice.syncNow();
  await confirmSale(sellerDevice, {...sale, product});

  await restoreAndSignIn(sellerDevice, device);

  expect(await setup.listServerRows('products')).toMatchObject([{deleted: false}, {deleted: false}]);
});

test('a resent draft stays deleted if another device has supplied its invoice', async () => {
  const otherDevice = await addDevice();
  const content = await buildSaleContent(device, sale);
  await saveDraft(device.context, content);
  await confirmDocument(device.context, content);
  await device.syncNow();
  await otherDevice.syncNow();

  await restoreAndSignIn(otherDevice, device);

  expect(await setup.listServerRows('drafts')).toMatchObject([{deleted: true}]);
});

test('a device drops a stock level that the restored server does not hold', async () => {
  const lostDevice = await addDevice();
  await addVanStock(lostDevice, sale.product, '20');
  await lostDevice.syncNow();
  await device.syncNow();

  await restoreAndSignIn(device);

  expect(await getVanStock(device, sale.product)).toBe('0');
});

test('a device hides a product that the restored server does not hold', async () => {
  const product = await importRow('products', buildProduct());

  await restoreAndSignIn(device);

  expect(await device.repositories.rows.getById('products', product.id)).toMatchObject({deleted: true});
});

test.each([
  ['a year slow at the push', '2026-01-08', '2027-01-08'],
  ['a year fast after the push', '2027-01-08', '2028-01-08'],
])('a device whose clock was %s still resends its invoice', async (_description, pushDate, laterDate) => {
  await confirmSale(device, sale);
  for (const date of [pushDate, laterDate]) {
    device.currentTime = new Date(date);
    await device.syncNow();
  }

  await restoreAndSignIn(device);

  expect(await setup.listServerNumbers()).toEqual(['A1-2027-000001']);
  expect(await setup.listServerRows('alerts')).toEqual([]);
});

test.each([
  [90, expect.any(String)],
  [91, null],
])("%i days after a push by the server's clock, the ID of the kept item is %s", async (dayCount, expectedId) => {
  const {installation} = await device.getWorkspace();
  server.clock.advanceTime(dayCount * 24 * 3_600_000);

  await device.syncNow();

  expect(await device.repositories.syncItems.findIdBySequence(installation.id, 1)).toEqual(expectedId);
});
