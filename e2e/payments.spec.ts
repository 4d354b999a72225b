import {addDays, getLocalDate, HISTORY_DAYS, type Customer} from '@trajin/domain';
import {addCustomer} from '../dev/testing/deviceActions.ts';
import {addCashCredit, collectInvoice, issueInvoice} from '../dev/testing/paymentActions.ts';
import {readPageTexts} from '../dev/testing/readPdf.ts';
import {formatAmount} from '../mobile/src/i18n/format.ts';
import {reversePayment} from '../mobile/src/services/payments/reversePayment.ts';
import {expect, test as baseTest} from './support/fixtures.ts';

interface PaymentFixtures {
  customer: Customer;
  /** Syncs the rows of `device` to the app, takes the app offline and opens the customer. */
  openCustomerOffline(): Promise<void>;
  /** Reconnects, and checks the customer's balance on the screen and in the server's database. */
  expectSyncedBalance(expectedBalance: string): Promise<void>;
}

const BALANCE_QUERY = `
  SELECT (SELECT coalesce(sum(open_total), 0) FROM document_states WHERE customer_id = $1)
       - (SELECT coalesce(sum(amount), 0) FROM customer_credits WHERE id = $1) AS balance`;

const test = baseTest.extend<PaymentFixtures>({
  customer: async ({device}, provide) => provide(await addCustomer(device)),
  openCustomerOffline: ({app, device, customer}, provide) =>
    provide(async () => {
      await device.syncNow();
      await app.syncNow();
      await app.goOffline();
      await app.openScreen('CustomerDetail', {customerId: customer.id});
    }),
  expectSyncedBalance: ({app, customer, queryDatabase}, provide) =>
    provide(async expectedBalance => {
      await app.goOnline();
      await app.openScreen('CustomerLedger', {customerId: customer.id});
      await expect(app.getByLabel(`Balance: ${formatAmount(expectedBalance, 'en')}`)).toBeVisible();
      expect(await queryDatabase(BALANCE_QUERY, [customer.id])).toEqual([{balance: expectedBalance}]);
    }),
});

test('acceptance 9: 40.00 in cash pays an invoice of 32.67 and leaves 7.33 of credit', async ({
  app,
  company,
  queryDatabase,
}) => {
  await app.getTab('Customers').click();
  await app.getButton('Add').click();
  await app.getField('Legal name').fill('Bar Ejemplo');
  await app.getField('Tax ID (NIF)').fill('B12345678');
  await app.getButton('Save').click();
  await app.getButton('New invoice').click();
  await app.getButton('Free-text line').click();
  await app.getField('Description').fill('P1');
  await app.getField('Quantity').fill('3');
  await app.getField('Unit price').fill('10.00');
  await app.getField('Discount').fill('10');
  await app.getButton('Add').click();
  await app.getButton('Confirm').click();

  await app.getButton('Collect').click();
  await expect(app.getField('Amount')).toHaveValue('32.67');
  await app.getField('Amount').fill('40.00');
  await app.getButton('Record payment').click();

  await expect(app.getText('Paid')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getText('Credit: €7.33')).toBeVisible();
  await app.syncNow();
  expect(await queryDatabase('SELECT amount FROM customer_credits WHERE company_id = $1', [company.id])).toEqual([
    {amount: '7.33'},
  ]);
});

test('an offline payment with an edited allocation reaches the server', async ({
  app,
  device,
  customer,
  openCustomerOffline,
  expectSyncedBalance,
  queryDatabase,
}) => {
  const olderInvoice = await issueInvoice(device, customer, '32.67');
  await issueInvoice(device, customer, '20.00');
  await openCustomerOffline();

  await app.getButton('Record payment').click();
  await app.getField('Amount').fill('25,01');
  await app.getField(`Applied to ${olderInvoice.number}`).fill('10');
  await app.getButton('Record payment').click();
  await app.getByLabel('Payment: €25.01').waitFor();

  await expectSyncedBalance('27.66');
  expect(
    await queryDatabase('SELECT paid_total FROM document_states WHERE customer_id = $1 ORDER BY id', [customer.id]),
  ).toEqual([{paid_total: '10.00'}, {paid_total: '15.01'}]);
});

test('change given offline leaves no credit', async ({
  app,
  device,
  customer,
  openCustomerOffline,
  expectSyncedBalance,
}) => {
  await issueInvoice(device, customer, '32.67');
  await openCustomerOffline();

  await app.getButton('Record payment').click();
  await app.getField('Amount').fill('40');
  await app.page.getByRole('radio', {name: 'Give change'}).click();
  await app.getButton('Record payment').click();
  await app.getByLabel('Payment: €32.67').waitFor();

  await expectSyncedBalance('0.00');
});

test('credit and cash pay a later invoice offline', async ({
  app,
  device,
  customer,
  openCustomerOffline,
  expectSyncedBalance,
}) => {
  await addCashCredit(device, customer, '7.33');
  await issueInvoice(device, customer, '32.67');
  await openCustomerOffline();

  await app.getButton('Record payment').click();
  await app.page.getByRole('switch', {name: 'Use credit of €7.33'}).click();
  await app.getButton('Record payment').click();
  await app.getByLabel('Payment: €25.34').waitFor();

  await expectSyncedBalance('0.00');
});

test('an offline reversal opens the invoice again', async ({
  app,
  device,
  customer,
  openCustomerOffline,
  expectSyncedBalance,
}) => {
  await collectInvoice(device, await issueInvoice(device, customer, '32.67'), {amount: '40.00'});
  await openCustomerOffline();

  await app.getButton('Statement').click();
  await app.getButton(/^Payment/).click();
  await app.getButton('Reverse').click();
  await app.getField('Reason').fill('Cliente equivocado');
  await app.getButton('Reverse entry').click();
  await app.getText('This entry has been reversed.').waitFor();

  await expectSyncedBalance('32.67');
});

test('a new device reverses the payment of an invoice older than its history', async ({
  device,
  customer,
  company,
  openDevice,
}) => {
  device.currentTime = new Date(addDays(getLocalDate(new Date(), 'UTC'), -2 * HISTORY_DAYS));
  const invoice = await issueInvoice(device, customer, '32.67');
  device.currentTime = null;
  const payment = await collectInvoice(device, invoice, {method: 'cheque'});
  await device.syncNow();
  const newDevice = await openDevice(company.admin);

  await reversePayment(newDevice.context, {paymentId: payment.id, note: 'Cheque devuelto'});

  expect((await newDevice.repositories.balances.getBalance(customer.id)).balance).toBe('32.67');
});

test('part of the credit is refunded offline', async ({
  app,
  device,
  customer,
  openCustomerOffline,
  expectSyncedBalance,
}) => {
  await addCashCredit(device, customer, '7.33');
  await openCustomerOffline();

  await app.getButton('Refund').click();
  await app.getField('Amount').fill('5');
  await app.getButton('Record refund').click();
  await app.getText('Credit: €2.33').waitFor();

  await expectSyncedBalance('-2.33');
});

test('a statement shared offline closes with the server’s balance', async ({
  app,
  device,
  customer,
  openCustomerOffline,
  expectSyncedBalance,
}) => {
  await collectInvoice(device, await issueInvoice(device, customer, '32.67'), {amount: '10.00'});
  await openCustomerOffline();

  await app.getButton('Share statement').click();

  await expect.poll(async () => (await app.getDeviceState()).sharedFiles).toHaveLength(1);
  const [statement] = (await app.getDeviceState()).sharedFiles;
  expect(await readPageTexts(statement.base64)).toEqual([expect.stringMatching(/22[.,]67/)]);
  await expectSyncedBalance('22.67');
});

test('a payment’s receipt is shared as a PDF', async ({app, device, customer, openCustomerOffline}) => {
  const payment = await addCashCredit(device, customer, '7.33');
  await openCustomerOffline();
  await app.openScreen('PaymentDetail', {paymentId: payment.id});

  await app.getButton('Share').click();

  await expect
    .poll(async () => (await app.getDeviceState()).sharedFiles)
    .toMatchObject([{mimeType: 'application/pdf'}]);
});
