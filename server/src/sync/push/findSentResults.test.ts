import {addCustomer, addProduct, confirmSale, payInvoice} from '../../../../dev/testing/deviceActions.ts';
import {TestDevice} from '../../../../dev/testing/testDevice.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

test("counts a payment once when its push response is lost and a seller then signs in on the author's device", async () => {
  const admin = await server.createCompany();
  const seller = await server.addMember(admin.companyId);
  const device = await new TestDevice({serverUrl: server.url}).signIn(await server.issueTokens(admin.account.id));
  const invoice = await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});
  await payInvoice(device, invoice, '5.00');
  device.lostResponsePath = '/sync/push';
  await Promise.allSettled([device.syncNow()]);
  await device.runtime.signOut();

  await device.signIn(await server.issueTokens(seller.account.id));

  expect((await device.repositories.documents.getById(invoice.id)).state.paidTotal).toBe('5.00');
});
