import {addCustomer, addProduct, confirmSale} from '../dev/testing/deviceActions.ts';
import {readPageQrCodes, readPageTexts} from '../dev/testing/readPdf.ts';
import {captureOutput, printReceipt} from './support/deviceOutput.ts';
import {expect, test} from './support/fixtures.ts';
import {pairPrinter} from './support/screenSteps.ts';

let invoice, serverQrPayload;

test.beforeEach(async ({app, device, queryDatabase}) => {
  const customer = await addCustomer(device, {name: 'Cafetería Muñoz'});
  const order = await confirmSale(device, {
    type: 'order',
    customer,
    product: await addProduct(device, {basePrice: '27'}),
  });
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();
  await app.openScreen('DocumentEditor', {type: 'invoice', sourceDocId: order.id});
  await app.getButton('Confirm').click();
  await app.getButton('Collect').waitFor();
  await app.goOnline();
  [invoice] = await queryDatabase('SELECT id FROM documents WHERE source_doc_id = $1', [order.id]);
  [{qr_payload: serverQrPayload}] = await queryDatabase(
    'SELECT qr_payload FROM invoice_records WHERE invoice_id = $1',
    [invoice.id],
  );
  await app.goOffline();
});

async function openInvoiceWithPrinter(app) {
  await pairPrinter(app);
  await app.openScreen('DocumentDetail', {documentId: invoice.id});
}

test('R16: an offline receipt has the exact text and the QR of the server’s record', async ({app}) => {
  await openInvoiceWithPrinter(app);
  await app.setLanguage('es');

  const {text, qrCodes} = await printReceipt(app, 'Imprimir');

  expect(text).toMatch(/Cafetería Muñoz.*Total 32,67 €/);
  expect(qrCodes).toMatchObject([{payload: serverQrPayload}]);
});

test('a failed print leaves the original to be printed', async ({app}) => {
  await openInvoiceWithPrinter(app);
  await app.setDeviceState({printerProblem: 'printerUnreachable'});
  await app.getButton('Print').click();
  await app.getButton('Cancel').click();

  await app.setDeviceState({printerProblem: null});
  const {text} = await printReceipt(app);

  expect(text).toContain('Total €32.67');
  expect(text).not.toContain('DUPLICATE');
});

test('a reprinted receipt is a duplicate with the QR of the server’s record', async ({app}) => {
  await openInvoiceWithPrinter(app);
  await printReceipt(app);

  const {text, qrCodes} = await printReceipt(app);

  expect(text).toMatch(/DUPLICATE.*Total €32\.67/);
  expect(qrCodes).toMatchObject([{payload: serverQrPayload}]);
});

test('the PDF that is shared offline has the QR of the server’s record', async ({app}) => {
  const {base64} = await captureOutput(app, 'Share', 'sharedFiles');

  expect(await readPageQrCodes(base64)).toMatchObject([{payload: serverQrPayload}]);
});

test('the print view marks the second print of an invoice as a duplicate', async ({app}) => {
  await app.getButton('Print').click();
  await app.getText('Print preview').waitFor();

  const firstFile = await captureOutput(app, 'Print', 'sharedFiles');
  const secondFile = await captureOutput(app, 'Print', 'sharedFiles');

  expect(await readPageTexts(firstFile.base64)).toEqual([expect.not.stringContaining('DUPLICATE')]);
  expect(await readPageTexts(secondFile.base64)).toEqual([expect.stringContaining('DUPLICATE')]);
});
