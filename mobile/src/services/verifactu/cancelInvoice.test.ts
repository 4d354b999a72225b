import {createRectification} from '@trajin/domain';
import {addCustomer, addProduct, addVanStock, confirmSale, getVanStock} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {confirmDocument} from '../documents/confirmDocument.ts';
import {cancelInvoice} from './cancelInvoice.ts';
import {getInvoiceWithHistory} from './recordHistory.ts';

async function issueInvoice(device) {
  const product = await addProduct(device);
  await addVanStock(device, product, '5');
  const invoice = await confirmSale(device, {customer: await addCustomer(device), product});
  return {product, invoiceId: invoice.id, note: null};
}

test('keeps the invoice and appends a cancellation record', async () => {
  const {device} = await createFakeCompany();
  const input = await issueInvoice(device);

  await cancelInvoice(device.context, input);

  expect(await getInvoiceWithHistory(device.repositories, input.invoiceId)).toMatchObject({
    state: {status: 'cancelled', openTotal: '0.00'},
    history: [{kind: 'registration'}, {kind: 'cancellation', chainIndex: 2}],
  });
});

test('returns the goods to the van', async () => {
  const {device} = await createFakeCompany();
  const input = await issueInvoice(device);

  await cancelInvoice(device.context, input);

  expect(await getVanStock(device, input.product)).toBe('5');
});

test('cancels an invoice issued without VERI*FACTU on the server too, with no record', async () => {
  const {device, addDevice} = await createFakeCompany({verifactu: false, isOutsideVerifactu: true});
  const input = await issueInvoice(device);

  await cancelInvoice(device.context, input);
  await device.syncNow();

  const {repositories} = await addDevice();
  expect(await getInvoiceWithHistory(repositories, input.invoiceId)).toMatchObject({
    state: {status: 'cancelled'},
    history: [],
  });
});

test('refuses a second cancellation', async () => {
  const {device} = await createFakeCompany();
  const input = await issueInvoice(device);
  await cancelInvoice(device.context, input);

  await expect(cancelInvoice(device.context, input)).rejects.toMatchObject({code: 'invoiceNotCancellable'});
});

describe("a seller's invoice", () => {
  let admin;
  let seller;
  let input;

  beforeEach(async () => {
    const {device, addMember} = await createFakeCompany();
    admin = device;
    const product = await addProduct(admin);
    await admin.syncNow();
    seller = await addMember('seller');
    input = {invoiceId: (await confirmSale(seller, {customer: await addCustomer(seller), product})).id, note: null};
    await seller.syncNow();
    await admin.syncNow();
  });

  test('cannot be cancelled by the seller', async () => {
    await expect(cancelInvoice(seller.context, input)).rejects.toMatchObject({code: 'forbidden'});
  });

  test('cannot be cancelled by an admin who has not yet pulled its rectification', async () => {
    const original = await seller.repositories.documents.getById(input.invoiceId);
    await confirmDocument(
      seller.context,
      createRectification(original, {reason: 'cancelledSale', returnCondition: null}),
    );
    await seller.syncNow();

    await expect(cancelInvoice(admin.context, input)).rejects.toMatchObject({code: 'invoiceNotCancellable'});
  });
});
