import readExcelFile from 'read-excel-file/node';
import {createHolderCertificate, exportPkcs12} from '../dev/aeat/certificates.ts';
import {addCustomer, addProduct, confirmSale} from '../dev/testing/deviceActions.ts';
import type {TestDevice} from '../dev/testing/testDevice.ts';
import type {BrowserApp} from './support/browserApp.ts';
import {expect, test} from './support/fixtures.ts';

const TEN_DAYS_MS = 10 * 86_400_000;

test.afterEach(({server}) => server.aeat.reset());

/** Issues an invoice on `device` and waits until `app` has AEAT's response. */
async function issueInvoice(device: TestDevice, app: BrowserApp) {
  const invoice = await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});
  await expect.poll(() => device.syncNow().then(() => device.syncStatus.pendingRecordCount)).toBe(0);
  await app.syncNow();
  return invoice;
}

test('a rejected record is amended from its invoice and then accepted', async ({app, device, server}) => {
  server.aeat.behavior.census = {'12345678Z': 'Marta Ruiz Gil'};
  const invoice = await issueInvoice(device, app);
  await app.openScreen('DocumentDetail', {documentId: invoice.id});
  await expect(app.getText('AEAT: Rejected')).toBeVisible();

  await app.getButton('Correct').click();
  await app.getButton('Amend').click();
  await app.getField('Name in AEAT’s census').fill('Marta Ruiz Gil');
  await app.getButton('Send to AEAT').click();

  await expect(app.getText('There is nothing to correct in this invoice’s record.')).toBeVisible();
});

test('an admin cancels a rejected invoice, and AEAT gets the cancellation', async ({app, device, server, company}) => {
  server.aeat.behavior.errorCodes[`A2-${new Date().getFullYear()}-000001`] = 1112;
  const invoice = await issueInvoice(device, app);
  server.aeat.reset();
  await app.openScreen('RecordCorrection', {invoiceId: invoice.id});

  await app.getButton('Cancel invoice').click();
  await app.getButton('Yes, cancel it').click();

  await expect.poll(() => server.aeat.listStoredInvoices(company.id)).toMatchObject([{isCancelled: true}]);
});

test('an admin uploads a certificate, corrects its password and is warned of its expiry', async ({app}) => {
  const certificate = createHolderCertificate({taxId: '12345678Z', expiresAt: new Date(Date.now() + TEN_DAYS_MS)});
  const base64 = exportPkcs12(certificate, 'contraseña').toString('base64');
  await app.setDeviceState({pickedFile: {fileName: 'empresa.p12', mimeType: 'application/x-pkcs12', base64}});
  await app.openScreen('VerifactuSettings');

  await app.getButton('Replace').click();
  await app.getByLabel('Certificate password').fill('contrasena');
  await app.getButton('Save').click();
  await expect(app.getText('The password is wrong.')).toBeVisible();
  await app.getByLabel('Certificate password').fill('contraseña');
  await app.getButton('Save').click();

  await expect(app.getByLabel('Holder: Certificado de pruebas 12345678Z')).toBeVisible();
  await expect(app.getText('Expires soon')).toBeVisible();
});

test("an admin shares a book that holds another device's invoice", async ({app, device}) => {
  const invoice = await issueInvoice(device, app);
  await app.openMenuSection('Accounting');

  await app.getButton('Export book').click();

  await expect.poll(async () => (await app.getDeviceState()).sharedFiles).toHaveLength(1);
  const [file] = (await app.getDeviceState()).sharedFiles;
  const [{data: rows}] = await readExcelFile(Buffer.from(file.base64, 'base64'));
  expect(rows[1]).toEqual(expect.arrayContaining([invoice.number, 'Bar Ejemplo', 12.1]));
});

test('an admin verifies the chains and the series', async ({app, device}) => {
  await issueInvoice(device, app);
  await app.openMenuSection('Accounting');

  await app.getButton('Verify now').click();

  await expect(app.getText('No break found in any chain or series.')).toBeVisible();
});

test("the declaration names the operator's producer", async ({app}) => {
  await app.openScreen('VerifactuSettings');

  await app.getButton(/^Declaración responsable/).click();

  await expect(app.getText('Productora de Pruebas SL')).toBeVisible();
});
