import {calculateTakings, convertDocuments} from '@trajin/domain';
import {
  addCustomer,
  addProduct,
  addVanStock,
  confirmSale,
  getVanStock,
  payInvoice,
} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {confirmDocument} from './confirmDocument.ts';
import {confirmReturn} from './confirmReturn.ts';

let company, device, customer, product;

beforeEach(async () => {
  company = await createFakeCompany();
  device = company.device;
  customer = await addCustomer(device);
  product = await addProduct(device);
  await addVanStock(device, product, '20');
});

function returnGoods(source, {qty, ...changes} = {}, returningDevice = device) {
  return confirmReturn(returningDevice.context, {
    documentId: source.id,
    reason: 'returnedGoods',
    returnCondition: 'saleable',
    quantities: qty && {[source.lines[0].id]: qty},
    refundMethod: 'cash',
    notes: null,
    ...changes,
  });
}

test('R8: deliver 10, take back 4 and invoice: 6 are billed and the van holds 14 before and after', async () => {
  const deliveryNote = await confirmSale(device, {type: 'deliveryNote', customer, product, qty: '10'});
  await returnGoods(deliveryNote, {qty: '4'});
  const stockBeforeInvoicing = await getVanStock(device, product);

  const source = await device.repositories.documents.getById(deliveryNote.id);
  const invoice = await confirmDocument(device.context, convertDocuments([source], 'invoice'));

  expect(invoice.lines).toMatchObject([{qty: '6'}]);
  expect([stockBeforeInvoicing, await getVanStock(device, product)]).toEqual(['14', '14']);
});

test('keeps damaged goods out of stock', async () => {
  const deliveryNote = await confirmSale(device, {type: 'deliveryNote', customer, product, qty: '10'});

  await returnGoods(deliveryNote, {qty: '4', returnCondition: 'damaged'});

  expect(await getVanStock(device, product)).toBe('10');
});

test('refuses more than is left of the invoice', async () => {
  const invoice = await confirmSale(device, {customer, product, qty: '3'});
  await returnGoods(invoice, {qty: '2'});

  await expect(returnGoods(invoice, {qty: '2'})).rejects.toMatchObject({code: 'exceedsSource'});
});

test('two partial rectifications add up to the invoice', async () => {
  const invoice = await confirmSale(device, {
    customer,
    product: await addProduct(device, {basePrice: '0.50'}),
    qty: '2',
  });

  const rectifications = [await returnGoods(invoice, {qty: '1'}), await returnGoods(invoice)];

  expect([invoice, ...rectifications].map(({grossTotal}) => grossTotal)).toEqual(['1.21', '-0.61', '-0.60']);
});

describe('money that was already paid', () => {
  const listPayments = () => device.repositories.payments.listUnsettled(device.context.userId);

  test('becomes credit for a customer', async () => {
    const invoice = await confirmSale(device, {customer, product, qty: '3'});
    await payInvoice(device, invoice);

    await returnGoods(invoice, {qty: '1'});

    expect((await device.repositories.balances.getBalance(customer.id)).creditAmount).toBe('12.10');
  });

  test('comes off the cash takings for a walk-in sale', async () => {
    const sale = await confirmSale(device, {customer: null, product, qty: '3'});
    await payInvoice(device, sale);

    await returnGoods(sale, {qty: '1'});

    expect(calculateTakings(await listPayments()).cash).toBe('24.20');
  });

  test('is refunded exactly once over two rectifications of a partly paid walk-in sale', async () => {
    const sale = await confirmSale(device, {customer: null, product, qty: '3'});
    await payInvoice(device, sale, '30.00');

    await returnGoods(sale, {qty: '1'});
    await returnGoods(sale);

    expect((await listPayments()).map(payment => payment.amount).sort()).toEqual(['-24.20', '-5.80', '30.00']);
  });

  test('is not refunded if the walk-in sale was never paid', async () => {
    await returnGoods(await confirmSale(device, {customer: null, product}));

    expect(await listPayments()).toEqual([]);
  });
});

describe('another user’s invoice', () => {
  let sellerDevice, invoice;

  beforeEach(async () => {
    await device.syncNow();
    sellerDevice = await company.addMember('seller');
    invoice = await confirmSale(sellerDevice, {customer, product});
    await sellerDevice.syncNow();
    await device.syncNow();
  });

  test('cannot be rectified by an admin who is offline', async () => {
    device.setConnected(false);

    await expect(returnGoods(invoice)).rejects.toMatchObject({code: 'syncRequired'});
  });

  test('is not rectified again by an admin who has not seen its rectification yet', async () => {
    await returnGoods(invoice, {}, sellerDevice);
    await sellerDevice.syncNow();

    await expect(returnGoods(invoice)).rejects.toMatchObject({code: 'sourceUnavailable'});
  });

  test('cannot be rectified by another seller', async () => {
    await expect(returnGoods(invoice, {}, await company.addMember('seller'))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
