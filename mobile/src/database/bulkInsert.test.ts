import {createMemoryDatabaseService} from '../../../dev/fakes/nodeDatabase.ts';
import {buildCustomer} from '../../../dev/testing/builders.ts';
import {openDatabase} from './database.ts';

let rows;

beforeAll(async () => {
  ({rows} = (await openDatabase(await createMemoryDatabaseService().openConnection('test'))).repositories);
});

test.each([
  ['text that looks like JSON', {notes: '{"a": [1, null]}'}],
  ['quotes, backslashes and emoji', {notes: 'Peña "El Ñu" \\ \'x\'\n🚚'}],
  ['the leading zeros of a code', {code: '007'}],
  ['the trailing zeros of an amount', {creditLimit: '100.10'}],
  ['every digit of a coordinate', {lat: 40.41677512345678, lng: -3.7037902}],
  ['a boolean and a null', {appliesSurcharge: true, taxId: null}],
])('keeps %s', async (_title, fields) => {
  const customer = buildCustomer(fields);

  await rows.upsertRows('customers', [customer]);

  expect(await rows.getById('customers', customer.id)).toMatchObject(fields);
});

test.each([['null'], ['100'], [false], [null], [['taxId']]])('keeps %j in a JSON column', async value => {
  const entry = {id: 'invoiceFooter', updatedAt: '2027-01-08T10:00:00.000Z', deleted: false, value};

  await rows.upsertRows('configEntries', [entry]);

  expect((await rows.getById('configEntries', 'invoiceFooter')).value).toEqual(value);
});
