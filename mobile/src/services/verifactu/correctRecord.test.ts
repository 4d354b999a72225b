import {addCustomer, addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {TestDevice} from '../../../../dev/testing/testDevice.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {submitCompanyRecords} from '../../../../server/src/verifactu/submission/submitCompanyRecords.ts';
import {cancelInvoice} from './cancelInvoice.ts';
import {correctRecord} from './correctRecord.ts';
import {getInvoiceWithHistory, listInvoicesToCorrect} from './recordHistory.ts';

const CENSUS_RECIPIENT = {name: 'Marta Ruiz Gil', isInCensus: true};

let server;
let admin;
let device;
let invoiceId;

beforeAll(async () => {
  server = await startTestServer();
  server.aeat.behavior.census = {'12345678Z': CENSUS_RECIPIENT.name};
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await server.createCompany();
  device = await new TestDevice({serverUrl: server.url}).signIn(admin.tokens);
  const customer = await addCustomer(device, {name: 'Bar Ejemplo', taxId: '12345678Z'});
  invoiceId = (await confirmSale(device, {customer, product: await addProduct(device)})).id;
});

/** Takes the device's records to the fake AEAT, and returns the outcome of each. */
async function submitRecords() {
  await device.syncNow();
  await submitCompanyRecords(server.context, admin.companyId);
  await device.syncNow();
  const {history} = await getInvoiceWithHistory(device.repositories, invoiceId);
  return history.map(record => [record.kind, record.submitStatus, record.responseCode]);
}

test('AEAT accepts an amendment with the name that its census has', async () => {
  await submitRecords();

  await correctRecord(device.context, {invoiceId, remedy: 'amend', recipient: CENSUS_RECIPIENT});

  expect(await submitRecords()).toEqual([
    ['registration', 'rejected', '1239'],
    ['amendment', 'accepted', null],
  ]);
});

test('AEAT stores an amendment that declares the customer as outside the census', async () => {
  await submitRecords();

  await correctRecord(device.context, {
    invoiceId,
    remedy: 'amend',
    recipient: {name: 'Bar Ejemplo', isInCensus: false},
  });

  expect((await submitRecords()).at(-1)).toEqual(['amendment', 'acceptedWithErrors', '2001']);
});

test('AEAT accepts the cancellation of an invoice that it rejected', async () => {
  await submitRecords();

  await cancelInvoice(device.context, {invoiceId, note: null});

  expect((await submitRecords()).at(-1)).toEqual(['cancellation', 'accepted', null]);
});

test('AEAT accepts the repetition of a cancellation that was made before the rejection was known', async () => {
  await cancelInvoice(device.context, {invoiceId, note: null});
  await submitRecords();

  await correctRecord(device.context, {invoiceId, remedy: 'repeatCancellation'});

  expect(await submitRecords()).toEqual([
    ['registration', 'rejected', '1239'],
    ['cancellation', 'rejected', '3002'],
    ['cancellation', 'accepted', null],
  ]);
});

test('refuses a second amendment while the first is pending', async () => {
  await submitRecords();
  await correctRecord(device.context, {invoiceId, remedy: 'amend'});

  await expect(correctRecord(device.context, {invoiceId, remedy: 'amend'})).rejects.toMatchObject({
    code: 'remedyUnavailable',
  });
});

test('refuses an amendment by a seller who did not issue the invoice', async () => {
  await submitRecords();
  const seller = await new TestDevice({serverUrl: server.url}).signIn((await server.addMember(admin.companyId)).tokens);

  await expect(correctRecord(seller.context, {invoiceId, remedy: 'amend'})).rejects.toMatchObject({code: 'forbidden'});
});

test('lists an invoice as one to correct again if its amendment is rejected too', async () => {
  await submitRecords();
  await correctRecord(device.context, {invoiceId, remedy: 'amend'});
  await submitRecords();

  expect(await listInvoicesToCorrect(device.repositories, admin.user)).toMatchObject([{document: {id: invoiceId}}]);
});

test('no longer lists an invoice as one to correct once its amendment is accepted', async () => {
  await submitRecords();
  await correctRecord(device.context, {invoiceId, remedy: 'amend', recipient: CENSUS_RECIPIENT});
  await submitRecords();

  expect(await listInvoicesToCorrect(device.repositories, admin.user)).toEqual([]);
});
