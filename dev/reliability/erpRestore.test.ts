import {startFakeRestErp} from '../erp/fakeRestErp.ts';
import {createLinkedCompany} from '../erp/linkedCompany.ts';
import {backUpCompany, restoreCompany} from '../simulation/companyBackup.ts';
import {confirmSale, payInvoice} from '../testing/deviceActions.ts';
import {startTestServer} from '../testing/testServer.ts';

let server, erp, company, invoice;

// The backup lacks an ERP product, and a paid invoice for it that the ERP has already received.
beforeAll(async () => {
  server = await startTestServer();
  erp = await startFakeRestErp();
  company = await createLinkedCompany(server, erp);
  const {companyId, account} = company.admin;
  await company.runFullSync();
  const backup = await backUpCompany(server, companyId);

  erp.tables.products.push({...erp.tables.products[0], id: 3, sku: 'P3'});
  erp.tables.stock.push({productId: 3, qty: 10});
  await company.runFullSync();
  const device = await company.openDevice();
  const [customer] = await company.findRows('customers', {code: 'C001'});
  const [product] = await company.findRows('products', {sku: 'P3'});
  invoice = await confirmSale(device, {customer, product});
  await payInvoice(device, invoice);
  await device.syncNow();
  await company.runSync();

  await restoreCompany(server, companyId, backup);
  await device.signIn(await server.issueTokens(account.id));
  await company.runFullSync();
});
afterAll(() => Promise.all([server.stop(), erp.server.close()]));

test('the next import makes the recovered product visible', async () => {
  expect(await company.findRows('products', {sku: 'P3'})).toMatchObject([{deleted: false}]);
});

test('the ERP holds the resent invoice and payment once', () => {
  expect(erp.listDocumentNumbers()).toEqual(['F-2026-0001', invoice.number]);
  expect(erp.tables.payments).toHaveLength(1);
});

test("the stock matches the ERP's once the resent invoice has been exported", async () => {
  await company.runFullSync();

  const levels = await company.findRows('stockLevels', {productId: invoice.lines[0].productId});

  expect(levels.map(level => level.qty).sort()).toEqual(['-1', '10']);
});
