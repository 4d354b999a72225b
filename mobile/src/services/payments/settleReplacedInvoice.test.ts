import {replaceSimplifiedInvoice} from '@trajin/domain';
import {buildDayClosingInput} from '../../../../dev/testing/paymentBuilders.ts';
import {addCustomer, addProduct, confirmSale, payInvoice} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {confirmDocument} from '../documents/confirmDocument.ts';
import {confirmReturn} from '../documents/confirmReturn.ts';
import {getDocumentDetail} from '../documents/getDocumentDetail.ts';
import {closeDay} from '../settlement/closeDay.ts';
import {getStatement} from '../statements/getStatement.ts';
import {cancelInvoice} from '../verifactu/cancelInvoice.ts';
import {getRefundSource} from './refundCredit.ts';
import {reversePayment} from './reversePayment.ts';

let company, device, customer, simplifiedInvoice, replacement;

beforeEach(async () => {
  company = await createFakeCompany();
  device = company.device;
  device.currentTime = new Date('2027-02-03T10:00:00Z');
  customer = await addCustomer(device);
  simplifiedInvoice = await confirmSale(device, {
    customer: null,
    product: await addProduct(device, {tracksStock: false}),
    qty: '3',
  });
  const source = await device.repositories.documents.getById(simplifiedInvoice.id);
  replacement = await confirmDocument(device.context, replaceSimplifiedInvoice(source, customer.id));
});

function rectifyReplacement(qty) {
  return confirmReturn(device.context, {
    documentId: replacement.id,
    reason: 'returnedGoods',
    returnCondition: 'saleable',
    quantities: {[replacement.lines[0].id]: qty},
    refundMethod: 'cash',
    notes: null,
  });
}

async function getAmounts() {
  const {state} = await device.repositories.documents.getById(simplifiedInvoice.id);
  const {creditAmount} = await device.repositories.balances.getBalance(customer.id);
  return {openTotal: state.openTotal, creditAmount};
}

test('rectifying a replacement settles its unpaid simplified invoice and gives no credit', async () => {
  await rectifyReplacement('1');

  expect(await getAmounts()).toEqual({openTotal: '24.20', creditAmount: '0.00'});
});

test('two rectifications give only the paid part as credit', async () => {
  await payInvoice(device, simplifiedInvoice, '10.00');

  await rectifyReplacement('1');
  await rectifyReplacement('2');

  expect(await getAmounts()).toEqual({openTotal: '0.00', creditAmount: '10.00'});
});

test('the whole rectification is credit if the simplified invoice is paid', async () => {
  await payInvoice(device, simplifiedInvoice);

  await rectifyReplacement('1');

  expect(await getAmounts()).toEqual({openTotal: '0.00', creditAmount: '12.10'});
});

test('reversing the payment of the simplified invoice takes the credit back', async () => {
  const payment = await payInvoice(device, simplifiedInvoice, '30.00');
  await rectifyReplacement('1');

  await reversePayment(device.context, {paymentId: payment.id, note: 'Cheque devuelto'});

  expect(await getAmounts()).toEqual({openTotal: '24.20', creditAmount: '0.00'});
});

test('cancelling one of two rectifications opens its part again, with no alert', async () => {
  await rectifyReplacement('1');
  const rectification = await rectifyReplacement('2');

  await cancelInvoice(device.context, {invoiceId: rectification.id, note: null});
  await device.syncNow();

  expect(await getAmounts()).toEqual({openTotal: '24.20', creditAmount: '0.00'});
  expect(company.store.listRows('alerts')).toEqual([]);
});

describe('with a second admin', () => {
  async function addOtherAdmin() {
    await device.syncNow();
    return company.addMember('admin');
  }

  async function reverseOnBothDevices() {
    const payment = await payInvoice(device, simplifiedInvoice);
    await rectifyReplacement('1');
    const otherDevice = await addOtherAdmin();
    await reversePayment(device.context, {paymentId: payment.id, note: 'Cheque devuelto'});
    await reversePayment(otherDevice.context, {paymentId: payment.id, note: 'Sin fondos'});
    await otherDevice.syncNow();
  }

  test('reversing one payment on both devices applies the credit once', async () => {
    await reverseOnBothDevices();

    await device.syncNow();

    expect(await getAmounts()).toEqual({openTotal: '24.20', creditAmount: '0.00'});
  });

  test('the server accepts the items and the settlement of the device that applied the credit second', async () => {
    await reverseOnBothDevices();
    await closeDay(device.context, buildDayClosingInput());

    await device.syncNow();

    expect(await device.repositories.syncItems.getCounts()).toMatchObject({pendingCount: 0, failedCount: 0});
  });

  test('a collection made during the rectification leaves the overpayment refundable', async () => {
    const otherDevice = await addOtherAdmin();
    await payInvoice(otherDevice, simplifiedInvoice);
    await otherDevice.syncNow();

    await rectifyReplacement('1');
    await device.syncNow();

    const recipient = {customerId: null, invoiceId: simplifiedInvoice.id};
    expect((await getRefundSource(device.repositories, recipient)).refundableAmount).toBe('12.10');
  });
});

test('the server posts the same amounts', async () => {
  await rectifyReplacement('1');

  await device.syncNow();

  expect(company.store.findRow('documentStates', simplifiedInvoice.id).openTotal).toBe('24.20');
  expect(company.store.findRow('customerCredits', customer.id).amount).toBe('0.00');
});

test('the statement of the customer opens and closes at zero', async () => {
  await rectifyReplacement('1');

  expect(
    await getStatement(device.repositories, customer.id, {startDate: '2027-02-01', endDate: '2027-02-28'}),
  ).toMatchObject({openingBalance: '0.00', entries: [{amount: '-12.10'}, {amount: '12.10'}], closingBalance: '0.00'});
});

test('a statement lists the applied credit on a device that lacks the simplified invoice', async () => {
  await rectifyReplacement('1');
  const {repositories} = (await createFakeCompany()).device;
  await repositories.rows.upsertRows('payments', await device.repositories.payments.listByCustomer(customer.id));

  expect(await repositories.statements.listMovements(customer.id, '2027-02-01')).toMatchObject([{amount: '12.10'}]);
});

test('the simplified invoice lists the applied credit', async () => {
  await rectifyReplacement('1');

  expect(await device.repositories.payments.listByInvoice(simplifiedInvoice)).toMatchObject([
    {kind: 'creditApplication', allocations: [{amount: '12.10'}]},
  ]);
});

test('the detail of a replacement has the debt of its simplified invoice', async () => {
  expect((await getDocumentDetail(device.context, replacement.id)).debtState.openTotal).toBe('36.30');
});
