import {replaceSimplifiedInvoice} from '@trajin/domain';
import {addCustomer, addProduct, confirmSale, payInvoice} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {confirmDocument} from '../documents/confirmDocument.ts';
import {confirmReturn} from '../documents/confirmReturn.ts';
import {getStatement} from './getStatement.ts';

const FEBRUARY = {startDate: '2027-02-01', endDate: '2027-02-28'};

let device, customer, product;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  await device.repositories.localState.setValues({historyStartDate: '2027-01-01'});
  customer = await addCustomer(device);
  product = await addProduct(device);
});

function sellOn(date, qty) {
  device.currentTime = new Date(`${date}T10:00:00Z`);
  return confirmSale(device, {customer, product, qty});
}

test('opens with the debt from before the period', async () => {
  await sellOn('2027-01-20', '1');

  expect(await getStatement(device.repositories, customer.id, FEBRUARY)).toMatchObject({
    openingBalance: '12.10',
    entries: [],
  });
});

test('lists invoices and payments in order with a running balance', async () => {
  const invoice = await sellOn('2027-02-03', '2');
  await payInvoice(device, invoice, '20.00');
  await sellOn('2027-02-10', '1');

  const {entries} = await getStatement(device.repositories, customer.id, FEBRUARY);

  expect(entries).toMatchObject([
    {kind: 'invoice', amount: '24.20', balance: '24.20'},
    {kind: 'payment', amount: '-20.00', balance: '4.20'},
    {kind: 'invoice', amount: '12.10', balance: '16.30'},
  ]);
});

test('leaves later movements out of the closing balance', async () => {
  await sellOn('2027-02-28', '1');
  await sellOn('2027-03-01', '5');

  expect((await getStatement(device.repositories, customer.id, FEBRUARY)).closingBalance).toBe('12.10');
});

test('closes in credit after a paid invoice is rectified', async () => {
  const invoice = await sellOn('2027-02-03', '1');
  await payInvoice(device, invoice);
  await confirmReturn(device.context, {
    documentId: invoice.id,
    reason: 'returnedGoods',
    returnCondition: null,
    refundMethod: 'cash',
    notes: null,
  });

  expect(await getStatement(device.repositories, customer.id, FEBRUARY)).toMatchObject({
    openingBalance: '0.00',
    closingBalance: '-12.10',
  });
});

test('adds no debt for the replacement of a walk-in sale', async () => {
  device.currentTime = new Date('2027-02-03T10:00:00Z');
  const sale = await confirmSale(device, {customer: null, product});
  const source = await device.repositories.documents.getById(sale.id);
  await confirmDocument(device.context, replaceSimplifiedInvoice(source, customer.id));

  expect(await getStatement(device.repositories, customer.id, FEBRUARY)).toMatchObject({
    openingBalance: '0.00',
    closingBalance: '0.00',
  });
});

test('starts no earlier than the history of the device', async () => {
  const {period} = await getStatement(device.repositories, customer.id, {
    startDate: '2026-01-01',
    endDate: '2027-02-28',
  });

  expect(period).toEqual({startDate: '2027-01-01', endDate: '2027-02-28'});
});
