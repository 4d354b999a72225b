import {fireEvent, screen} from '@testing-library/react-native';
import {addCustomer, addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

const PENDING_MESSAGE = /The record is on its way to AEAT/;

/** Returns an offline device that holds an invoice whose record AEAT rejected with `responseCode`. */
async function createRejectedInvoice(responseCode, {role = 'admin', taxId = '12345678Z'} = {}) {
  const company = await createFakeCompany();
  const product = await addProduct(company.device);
  await company.device.syncNow();
  const device = await company.addMember(role);
  company.backend.recordOutcome = {submitStatus: 'rejected', responseCode, responseMessage: 'Error de prueba.'};
  const invoice = await confirmSale(device, {customer: await addCustomer(device, {taxId}), product});
  await device.syncNow();
  device.setConnected(false);
  return {device, invoiceId: invoice.id};
}

async function renderCorrection(responseCode, options) {
  const {device, invoiceId} = await createRejectedInvoice(responseCode, options);
  await renderApp(device, {screen: 'RecordCorrection', params: {invoiceId}});
  return {listRecords: () => device.repositories.records.listByInvoice(invoiceId)};
}

test("explains the rejection in a seller's words, beside AEAT's own", async () => {
  await renderCorrection('1239');

  expect(await screen.findByText('AEAT does not recognise the customer')).toBeOnTheScreen();
  expect(screen.getByText('AEAT code 1239: Error de prueba.')).toBeOnTheScreen();
});

test("amends the customer's name offline", async () => {
  const {listRecords} = await renderCorrection('1239');

  await pressButton('Amend');
  await fireEvent.changeText(await screen.findByLabelText('Name in AEAT’s census'), 'Marta Ruiz Gil');
  await pressButton('Send to AEAT');
  await screen.findByText(PENDING_MESSAGE);

  expect((await listRecords()).at(-1)).toMatchObject({kind: 'amendment', recipient: {name: 'Marta Ruiz Gil'}});
});

test('does not offer "not in the census" for a company', async () => {
  await renderCorrection('1239', {taxId: 'B00000000'});

  await pressButton('Amend');
  await screen.findByLabelText('Name in AEAT’s census');

  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('amends a technical error with one tap', async () => {
  await renderCorrection('1180');

  await pressButton('Amend');

  expect(await screen.findByText(PENDING_MESSAGE)).toBeOnTheScreen();
});

test('offers no amendment for a wrong tax rate', async () => {
  await renderCorrection('1124');

  expect(await screen.findByRole('button', {name: 'Rectify'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Amend'})).toBeNull();
});

test('tells a seller that cancelling takes an administrator', async () => {
  await renderCorrection('3000', {role: 'seller'});

  expect(await screen.findByText('Only an administrator can do this.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Cancel invoice'})).toBeNull();
});

test("opens from the invoice's record history", async () => {
  const {device, invoiceId} = await createRejectedInvoice('1239');
  await renderApp(device, {screen: 'DocumentDetail', params: {documentId: invoiceId}});
  await screen.findByText('AEAT: Rejected');

  await pressButton('Correct');

  expect(await screen.findByRole('heading', {name: 'Correct record'})).toBeOnTheScreen();
});

test('opens from the warning on Today', async () => {
  const {device} = await createRejectedInvoice('1239', {role: 'seller'});
  await renderApp(device);
  await screen.findByText('AEAT rejected the record of 1 invoice.');

  await pressButton('Correct');

  expect(await screen.findByRole('heading', {name: 'Correct record'})).toBeOnTheScreen();
});

test('opens from the list of invoices to correct', async () => {
  const {device} = await createRejectedInvoice('1239', {role: 'seller'});
  await renderApp(device, {screen: 'VerifactuSettings'});

  await pressButton(/Bar Ejemplo/);

  expect(await screen.findByRole('heading', {name: 'Correct record'})).toBeOnTheScreen();
});
