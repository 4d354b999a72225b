import {addCustomer, confirmSale} from '../dev/testing/deviceActions.ts';
import {VIEWPORTS} from '../dev/testing/viewports.ts';
import {drawSignature} from './support/drawSignature.ts';
import {expect, test} from './support/editorFixtures.ts';

for (const viewportName of ['phone', 'tablet'] as const) {
  test(`the tallest totals stay fully visible in dark mode with the largest text on a ${viewportName}`, async ({
    app,
    page,
    device,
    openEditorOffline,
  }) => {
    // The tallest footer: a surcharge row under the credit limit warning.
    const customer = await addCustomer(device, {appliesSurcharge: true, creditLimit: '100.00'});
    await openEditorOffline({type: 'invoice', customerId: customer.id});
    await app.getField('Café molido').fill('1000');

    await page.setViewportSize(VIEWPORTS[viewportName]);
    await page.emulateMedia({colorScheme: 'dark'});
    await app.setTextScale(3.571);

    await expect(app.getByLabel('Total: €12,620.00')).toHaveCSS('font-size', '34px');
    for (const label of ['Net: €10,000.00', 'VAT: €2,100.00', 'Surcharge: €520.00', 'Total: €12,620.00']) {
      await expect(app.getByLabel(label)).toBeInViewport({ratio: 1});
      expect(await app.getByLabel(label).evaluate(element => element.scrollWidth - element.clientWidth)).toBe(0);
    }
  });
}

test('takes an order with a delivery date', async ({app, catalog, openEditorOffline, confirmAndSync}) => {
  await openEditorOffline({type: 'order', customerId: catalog.customer.id});

  await app.getField('Café molido').fill('3');
  await app.getButton('Delivery date: No delivery date').click();
  await app.getButton(/^Another day/).click();
  await app.getField('YYYY-MM-DD').fill('2099-03-15');
  await app.getButton('Done').click();

  expect(await confirmAndSync('36.30')).toMatchObject({type: 'order', delivery_date: '2099-03-15'});
});

test('delivers part of an order and offers the rest next time', async ({
  app,
  device,
  catalog,
  openEditorOffline,
  confirmAndSync,
}) => {
  const order = await confirmSale(device, {
    type: 'order',
    customer: catalog.customer,
    product: catalog.coffee,
    qty: '10',
  });
  await openEditorOffline({type: 'deliveryNote', sourceDocId: order.id});

  await app.getField('quantity of Café molido').fill('4');
  await confirmAndSync('48.40');
  await openEditorOffline({type: 'deliveryNote', sourceDocId: order.id});

  await expect(app.getField('quantity of Café molido')).toHaveValue('6');
  expect((await device.repositories.documents.getById(order.id)).state.openTotal).toBe('72.60');
});

test("stores the customer's signature with a delivery note", async ({
  app,
  catalog,
  openEditorOffline,
  confirmAndSync,
}) => {
  await openEditorOffline({type: 'deliveryNote', customerId: catalog.customer.id});
  await app.getButton('Increase Café molido').click();

  await app.getButton('Customer’s signature: Not signed').click();
  await drawSignature(app);
  await app.getField('Received by').fill('Marta Ruiz');
  await app.getButton('Save').click();

  expect((await confirmAndSync('12.10')).signature).toMatchObject({
    signerName: 'Marta Ruiz',
    path: expect.stringMatching(/^M69 150.*L323 81$/),
  });
});

test('replaces a walk-in sale with a full invoice', async ({app, openEditorOffline, confirmAndSync}) => {
  await openEditorOffline({type: 'invoice', isWalkIn: true});
  await app.getButton('Increase Café molido').click();
  const simplifiedInvoice = await confirmAndSync('12.10');

  await openEditorOffline({sourceDocId: simplifiedInvoice.id});
  await app.getButton(/^Bar Ejemplo/).click();

  expect(await confirmAndSync('12.10')).toMatchObject({
    invoice_type: 'F3',
    source_doc_id: simplifiedInvoice.id,
    recipient: {name: 'Bar Ejemplo'},
  });
});

test('reopens a saved draft and confirms it', async ({app, openEditorOffline, confirmAndSync}) => {
  await openEditorOffline();
  await app.getField('Café molido').fill('2');
  await app.getButton('Save draft').click();

  await app.getTab('Documents').click();
  await app.getButton(/^Bar Ejemplo.*Draft/).click();
  await app.getButton('Increase quantity of Café molido').click();

  expect((await confirmAndSync('36.30')).lines).toMatchObject([{qty: '3'}]);
});

test('resumes unsaved work after the app is killed', async ({app, page, openEditorOffline, confirmAndSync}) => {
  await openEditorOffline();
  await app.getField('Café molido').fill('2');
  // The database runs statements in order, so a finished search proves that the autosave is stored.
  await page.getByRole('searchbox').fill('queso');
  await expect(app.getField('Agua mineral')).toBeHidden();

  await app.launch();
  await app.getButton('Resume').click();

  expect((await confirmAndSync('24.20')).lines).toMatchObject([{qty: '2'}]);
});
