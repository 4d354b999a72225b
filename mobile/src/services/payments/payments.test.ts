import {addCustomer} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {addCashCredit, collectInvoice, issueInvoice} from '../../../../dev/testing/paymentActions.ts';
import {refundCredit} from './refundCredit.ts';
import {reversePayment} from './reversePayment.ts';

let company;
let device;
let customer;

beforeEach(async () => {
  company = await createFakeCompany();
  device = company.device;
  customer = await addCustomer(device);
});

function getBalance() {
  return device.repositories.balances.getBalance(customer.id);
}

function reverseEntry(payment, actingDevice = device) {
  return reversePayment(actingDevice.context, {paymentId: payment.id, note: 'Error'});
}

function refundCash(amount) {
  return refundCredit(device.context, {customerId: customer.id, amount, method: 'cash', note: null});
}

describe('recordPayment', () => {
  test('credit and cash together pay a later invoice', async () => {
    await addCashCredit(device, customer, '7.33');
    const invoice = await issueInvoice(device, customer, '12.10');

    await collectInvoice(device, invoice, {amount: '4.77', usesCredit: true});

    expect(await getBalance()).toMatchObject({openInvoiceTotal: '0.00', creditAmount: '0.00'});
  });

  test('credit received in cash does not pay an invoice of 1,000', async () => {
    await addCashCredit(device, customer, '500.00');
    const invoice = await issueInvoice(device, customer, '1000.00');

    await collectInvoice(device, invoice, {amount: '500.00', method: 'transfer', usesCredit: true});

    expect(await getBalance()).toMatchObject({openInvoiceTotal: '500.00', creditAmount: '500.00'});
  });

  test('refuses cash for an invoice of 1,000', async () => {
    const invoice = await issueInvoice(device, customer, '1000.00');

    await expect(collectInvoice(device, invoice)).rejects.toMatchObject({code: 'cashLimitExceeded'});
  });

  test('a second tablet’s payment of the same invoice becomes credit', async () => {
    const invoice = await issueInvoice(device, customer, '32.67');
    await device.syncNow();
    const sellerDevice = await company.addMember('seller');

    await collectInvoice(device, invoice);
    await collectInvoice(sellerDevice, invoice);
    await sellerDevice.syncNow();
    await device.syncNow();

    expect(await getBalance()).toMatchObject({openInvoiceTotal: '0.00', creditAmount: '32.67'});
  });
});

describe('reversePayment', () => {
  test('opens the invoice again and takes back the credit', async () => {
    const payment = await collectInvoice(device, await issueInvoice(device, customer, '32.67'), {amount: '40.00'});

    await reverseEntry(payment);

    expect(await getBalance()).toMatchObject({openInvoiceTotal: '32.67', creditAmount: '0.00'});
  });

  test('gives back the credit of a credit application', async () => {
    await addCashCredit(device, customer, '7.33');
    const payment = await collectInvoice(device, await issueInvoice(device, customer, '12.10'), {
      amount: '0.00',
      usesCredit: true,
    });

    await reverseEntry(payment);

    expect(await getBalance()).toMatchObject({openInvoiceTotal: '12.10', creditAmount: '7.33'});
  });

  test('refuses a second reversal', async () => {
    const payment = await addCashCredit(device, customer, '10.00');
    await reverseEntry(payment);

    await expect(reverseEntry(payment)).rejects.toMatchObject({code: 'paymentAlreadyReversed'});
  });

  test('refuses a payment whose credit has been refunded', async () => {
    const payment = await addCashCredit(device, customer, '10.00');
    await refundCash('4.00');

    await expect(reverseEntry(payment)).rejects.toMatchObject({code: 'creditAlreadyUsed'});
  });

  test('refuses a seller who did not record the payment', async () => {
    const payment = await addCashCredit(device, customer, '10.00');
    await device.syncNow();

    await expect(reverseEntry(payment, await company.addMember('seller'))).rejects.toMatchObject({code: 'forbidden'});
  });
});

describe('refundCredit', () => {
  test('reduces the credit', async () => {
    await addCashCredit(device, customer, '10.00');

    await refundCash('4.00');

    expect((await getBalance()).creditAmount).toBe('6.00');
  });

  test('refuses more than the credit', async () => {
    await addCashCredit(device, customer, '10.00');

    await expect(refundCash('10.01')).rejects.toMatchObject({code: 'refundExceedsCredit'});
  });

  test('refuses 1,000 in cash', async () => {
    await addCashCredit(device, customer, '600.00');
    await addCashCredit(device, customer, '600.00');

    await expect(refundCash('1000.00')).rejects.toMatchObject({code: 'cashRefundLimitExceeded'});
  });
});
