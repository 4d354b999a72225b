import {VIEWPORTS} from '../dev/testing/viewports.ts';
import type {BrowserApp} from './support/browserApp.ts';
import {expect, test} from './support/fixtures.ts';
import {
  confirmEditor,
  disallowNegativeStock,
  enterCustomer,
  enterProduct,
  loadVan,
  openSection,
  openTab,
  startDocument,
} from './support/screenSteps.ts';

const FIRST_INVOICE_NUMBER = /^A1-\d{4}-000001$/;
const DOCUMENTS_QUERY = 'SELECT * FROM documents WHERE company_id = $1 ORDER BY confirmed_at';

async function enterOrder(app: BrowserApp) {
  await startDocument(app, 'Bar Ejemplo', 'New order');
  await app.getButton(/^P1/).click();
  await app.getField('Quantity').fill('3');
  await app.getField('Discount').fill('10');
  await app.getButton('Add').click();
}

async function enterInvoice(app: BrowserApp) {
  await startDocument(app, 'Bar Ejemplo', 'New invoice');
  await app.getField('P1').fill('3');
}

test('acceptance 1: a fresh install reaches Today with no route and nothing pending', async ({newApp: app, server}) => {
  await app.signInWithPassword(await server.createAccount());

  await app.getField('Company name').fill('Distribuciones Ejemplo SL');
  await app.getField('Tax ID (NIF)').fill('B12345674');
  await app.getField('Address').fill('Calle Mayor 1, 28013 Madrid');
  await app.getButton('Create company').click();

  await expect(app.getText('No route today')).toBeVisible();
  await expect(app.getByLabel(/^Pending sync: 0/)).toBeVisible();
});

test.describe('in a new company with Bar Ejemplo and P1', () => {
  test.beforeEach(async ({app}) => {
    await enterCustomer(app, 'Bar Ejemplo', 'B12345678');
    await enterProduct(app, 'P1', '10.00', '21%');
  });

  test('acceptance 3: an order of 3 at 10% off totals 27.00 net, 5.67 VAT and 32.67 gross', async ({app}) => {
    await enterOrder(app);

    await expect(app.getByLabel('Net: €27.00')).toBeVisible();
    await expect(app.getByLabel('VAT: €5.67')).toBeVisible();
    await expect(app.getByLabel('Total: €32.67')).toBeVisible();
  });

  test('acceptance 4: an order becomes a delivery note, then a numbered invoice that links back', async ({
    app,
    company,
    queryDatabase,
  }) => {
    await enterOrder(app);
    await confirmEditor(app);

    await app.getButton('Convert to delivery note').click();
    await confirmEditor(app);
    await app.getButton('Convert to invoice').click();
    await confirmEditor(app);
    await app.syncNow();

    await expect(app.getText(FIRST_INVOICE_NUMBER)).toBeVisible();
    const [order, deliveryNote, invoice] = await queryDatabase(DOCUMENTS_QUERY, [company.id]);
    expect(deliveryNote).toMatchObject({type: 'deliveryNote', source_doc_id: order.id});
    expect(invoice).toMatchObject({type: 'invoice', source_doc_id: deliveryNote.id, gross_total: '32.67'});
  });

  test.describe('after an invoice in airplane mode', () => {
    test.beforeEach(async ({app}) => {
      await app.syncNow();
      await app.goOffline();
      await enterInvoice(app);
      await confirmEditor(app);
    });

    test('acceptance 5: the invoice has a number, a pending record and one change waiting', async ({app}) => {
      await expect(app.getText(FIRST_INVOICE_NUMBER)).toBeVisible();
      await expect(app.getText('AEAT: Pending')).toBeVisible();

      await openTab(app, 'Today');

      await expect(app.getText('Offline, 1 change waiting')).toBeVisible();
    });

    test('acceptance 6: Sync now empties the queue and the record is accepted', async ({
      app,
      company,
      queryDatabase,
    }) => {
      await openSection(app, 'Sync');
      await app.page.evaluate(() => window.preview.setAirplaneMode(false));

      await app.getButton('Sync now').click();

      await expect(app.getText('Nothing waiting')).toBeVisible();
      expect(await queryDatabase(DOCUMENTS_QUERY, [company.id])).toMatchObject([
        {type: 'invoice', number: expect.stringMatching(FIRST_INVOICE_NUMBER), gross_total: '36.30'},
      ]);
      await app.getTab('Customers').click();
      // The server submits in a background job, and the device polls for the result with backoff.
      await expect(app.getText('AEAT: Accepted')).toBeVisible({timeout: 30_000});
    });
  });

  test('acceptance 7: an invoice cannot be edited or deleted, and Rectify issues a negative one', async ({
    app,
    company,
    queryDatabase,
  }) => {
    await enterInvoice(app);
    await confirmEditor(app);
    await expect(app.getButton(/\b(edit|delete|remove)\b/i)).toHaveCount(0);

    await app.getButton('Rectify').click();
    await app.getButton('Issue rectifying invoice').click();

    await expect(app.getText(/^A1R-\d{4}-000001$/)).toBeVisible();
    await app.syncNow();
    const [invoice, rectification] = await queryDatabase(DOCUMENTS_QUERY, [company.id]);
    expect(rectification).toMatchObject({type: 'invoice', gross_total: '-36.30', source_doc_id: invoice.id});
  });

  test('acceptance 8: a sale of 3 with 2 in the van is blocked and lists P1 as short', async ({
    app,
    company,
    queryDatabase,
  }) => {
    await loadVan(app, 'P1', '2');
    await disallowNegativeStock(app);
    await enterInvoice(app);

    await app.getButton('Confirm').click();

    await expect(app.page.getByRole('dialog')).toHaveText(/Not enough stock.*P1.*Needs 3 ud.*2 ud in stock/);
    await app.syncNow();
    expect(await queryDatabase(DOCUMENTS_QUERY, [company.id])).toEqual([]);
  });

  test('acceptance 11: the totals stay fully visible in dark mode with the largest text', async ({app, page}) => {
    await enterOrder(app);

    await page.emulateMedia({colorScheme: 'dark'});
    await app.setTextScale(3.571);

    await expect(app.getByLabel('Total: €32.67')).toHaveCSS('font-size', '34px');
    for (const viewport of [VIEWPORTS.tablet, VIEWPORTS.phone]) {
      await page.setViewportSize(viewport);
      for (const label of ['Net: €27.00', 'VAT: €5.67', 'Total: €32.67']) {
        await expect(app.getByLabel(label)).toBeInViewport({ratio: 1});
      }
    }
  });
});
