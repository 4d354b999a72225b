import {collectInvoice, issueInvoice} from '../dev/testing/paymentActions.ts';
import {printReceipt} from './support/deviceOutput.ts';
import {drawSignature} from './support/drawSignature.ts';
import {expect, test} from './support/editorFixtures.ts';
import {confirmEditor, pairPrinter} from './support/screenSteps.ts';

test.beforeEach(async ({app}) => {
  await app.goOffline();
  await pairPrinter(app);
});

test('the test page prints in the chosen code page', async ({app}) => {
  await app.getButton(/^Code page:/).click();
  await app.getButton(/^PC437/).click();

  expect((await printReceipt(app, 'Print test page')).text).toContain('Cafetería Muñoz 32,67 EUR');
});

for (const [paperWidth, columnCount] of [
  ['58 mm', 32],
  ['80 mm', 48],
] as const) {
  test(`a signed delivery note prints offline on ${paperWidth} paper with its lot and the server’s total`, async ({
    app,
    company,
    openEditorOffline,
    queryDatabase,
  }) => {
    await app.page.getByRole('radio', {name: paperWidth}).click();
    await app.goOnline();
    await openEditorOffline({type: 'deliveryNote'});
    await app.getButton(/^Bar Ejemplo/).click();
    await app.getButton(/^Café molido/).click();
    await app.getField('Lot number').fill('L2701');
    await app.getButton('Add').click();
    await app.getButton('Customer’s signature: Not signed').click();
    await drawSignature(app);
    await app.getField('Received by').fill('Marta Ruiz');
    await app.getButton('Save').click();
    await confirmEditor(app);

    const {text, lines, images} = await printReceipt(app);
    await app.goOnline();

    expect(text).toMatch(/Lot L2701.*Total €12\.10.*Marta Ruiz/);
    expect(images).toHaveLength(1);
    expect(Math.max(...lines.map(line => line.length))).toBe(columnCount);
    expect(await queryDatabase('SELECT gross_total FROM documents WHERE company_id = $1', [company.id])).toEqual([
      {gross_total: '12.10'},
    ]);
  });
}

test('a payment receipt printed offline has the server’s amount', async ({app, device, catalog, queryDatabase}) => {
  const customerId = catalog.customer.id;
  const invoice = await issueInvoice(device, catalog.customer, '32.67');
  await device.syncNow();
  await app.goOnline();
  await app.goOffline();
  await app.openScreen('PaymentEntry', {customerId});
  await app.getButton('Record payment').click();

  const {text} = await printReceipt(app);
  await app.goOnline();

  expect(text).toMatch(new RegExp(`${invoice.number} €32.67.*Total €32.67`));
  expect(await queryDatabase('SELECT amount FROM payments WHERE customer_id = $1', [customerId])).toEqual([
    {amount: '32.67'},
  ]);
});

test('a settlement printed offline has the server’s takings and difference', async ({
  app,
  device,
  company,
  queryDatabase,
}) => {
  await collectInvoice(device, await issueInvoice(device, null, '32.67'));
  await device.syncNow();
  await app.goOnline();
  await app.goOffline();
  await app.openScreen('DayClosing');
  await app.getField('Counted cash').fill('30');
  await app.getButton('Close the day').click();

  const {text} = await printReceipt(app);
  await app.goOnline();

  expect(text).toMatch(/Total takings €32\.67.*Cash difference -€2\.67/);
  expect(await queryDatabase('SELECT * FROM settlements WHERE company_id = $1', [company.id])).toMatchObject([
    {takings: {cash: '32.67'}, cash_difference: '-2.67'},
  ]);
});
