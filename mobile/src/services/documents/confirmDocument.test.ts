import {
  addCustomer,
  addProduct,
  buildSaleContent,
  confirmSale,
  convertDocument,
} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {confirmDocument} from './confirmDocument.ts';

function invoiceDocument(device, source) {
  return convertDocument(device, source, 'invoice');
}

/** A seller's delivery note that both the seller's and the admin's device hold. */
async function arrangeDelivery(customerFields = {}) {
  const {device: admin, addMember} = await createFakeCompany();
  const sale = {customer: await addCustomer(admin, customerFields), product: await addProduct(admin)};
  await admin.syncNow();
  const seller = await addMember('seller');
  const deliveryNote = await confirmSale(seller, {...sale, type: 'deliveryNote'});
  await seller.syncNow();
  await admin.syncNow();
  return {admin, seller, deliveryNote, sale, addMember};
}

test.each([
  ['mainland', '2027-01-01', 'A1-2027-000001', '2027-01-01T00:30:00+01:00'],
  ['canaryIslands', '2026-12-31', 'A1-2026-000001', '2026-12-31T23:30:00+00:00'],
])(
  'R7: an invoice confirmed at 2026-12-31T23:30:00Z in %s is dated %s',
  async (territory, date, number, generatedAt) => {
    const {device} = await createFakeCompany({territory});
    device.currentTime = new Date('2026-12-31T23:30:00Z');

    const invoice = await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});

    expect(invoice).toMatchObject({date, number});
    expect(await device.repositories.records.listByInvoice(invoice.id)).toMatchObject([{issueDate: date, generatedAt}]);
  },
);

test('refuses to confirm the same content twice', async () => {
  const {device} = await createFakeCompany();
  const content = await buildSaleContent(device, {customer: null, product: await addProduct(device)});
  await confirmDocument(device.context, content);

  await expect(confirmDocument(device.context, content)).rejects.toMatchObject({code: 'alreadyConfirmed'});
});

test('lets a seller invoice their own delivery note offline', async () => {
  const {seller, deliveryNote} = await arrangeDelivery();
  seller.setConnected(false);

  expect((await invoiceDocument(seller, deliveryNote)).number).toMatch(/^A2-\d{4}-000001$/);
});

test("refuses a seller who invoices another seller's delivery note", async () => {
  const {deliveryNote, addMember} = await arrangeDelivery();

  await expect(invoiceDocument(await addMember('seller'), deliveryNote)).rejects.toMatchObject({code: 'forbidden'});
});

test("refuses an offline admin who invoices a seller's delivery note", async () => {
  const {admin, deliveryNote} = await arrangeDelivery();
  admin.setConnected(false);

  await expect(invoiceDocument(admin, deliveryNote)).rejects.toMatchObject({code: 'syncRequired'});
});

test('finds out, by syncing first, that the seller has already invoiced the delivery note', async () => {
  const {admin, seller, deliveryNote} = await arrangeDelivery();
  await invoiceDocument(seller, deliveryNote);
  await seller.syncNow();

  await expect(invoiceDocument(admin, deliveryNote)).rejects.toMatchObject({code: 'sourceUnavailable'});
});

describe("a monthly customer's delivery note", () => {
  test('is not invoiced by its seller', async () => {
    const {seller, deliveryNote} = await arrangeDelivery({invoicingMode: 'monthly'});

    await expect(invoiceDocument(seller, deliveryNote)).rejects.toMatchObject({code: 'invoicedMonthly'});
  });

  test('is invoiced by an admin who is online', async () => {
    const {admin, deliveryNote} = await arrangeDelivery({invoicingMode: 'monthly'});

    expect((await invoiceDocument(admin, deliveryNote)).grossTotal).toBe('12.10');
  });

  test('is not invoiced offline, even by the admin who issued it', async () => {
    const {admin, sale} = await arrangeDelivery({invoicingMode: 'monthly'});
    const ownNote = await confirmSale(admin, {...sale, type: 'deliveryNote'});
    admin.setConnected(false);

    await expect(invoiceDocument(admin, ownNote)).rejects.toMatchObject({code: 'syncRequired'});
  });
});
