import {buildAccessContext, buildCustomer} from '../../../dev/testing/builders.ts';
import {getErrorCode} from '../../../dev/testing/errorCode.ts';
import {createId} from '../ids.ts';
import {assertCanChangeFields, assertCanWriteRow, canCreateRow, canEditField} from './masterData.ts';

test.each([
  ['seller', 'standalone', 'customers', {}, true],
  ['seller', 'standalone', 'products', {}, false],
  ['seller', 'standalone', 'configEntries', {}, false],
  ['admin', 'standalone', 'products', {}, true],
  ['admin', 'standalone', 'companies', {}, false],
  ['admin', 'standalone', 'alerts', {}, false],
  ['admin', 'erp', 'products', {}, false],
  ['admin', 'erp', 'routes', {}, true],
  ['seller', 'erp', 'customers', {erpAllowNewCustomers: true}, true],
  ['admin', 'erp', 'customers', {erpAllowNewCustomers: false}, false],
])('%s in mode %s can create %s with config %j: %s', (role, mode, table, config, expected) => {
  expect(canCreateRow(buildAccessContext(role, mode, config), table)).toBe(expected);
});

test.each([
  ['seller', 'standalone', 'creditLimit', {}, true],
  ['seller', 'standalone', 'deleted', {}, false],
  ['seller', 'standalone', 'creditLimit', {blockOverCreditLimit: true}, false],
  ['admin', 'standalone', 'creditLimit', {blockOverCreditLimit: true}, true],
  ['seller', 'standalone', 'priceListId', {sellersCanChangePrices: false}, false],
  ['admin', 'erp', 'name', {}, false],
  ['seller', 'erp', 'lat', {erpEditableCustomerFields: ['location']}, true],
])('%s in mode %s can edit the customer field %s with config %j: %s', (role, mode, field, config, expected) => {
  expect(canEditField(buildAccessContext(role, mode, config), 'customers', field)).toBe(expected);
});

test('refuses to take over the draft of another user', () => {
  const access = buildAccessContext('admin');

  expect(getErrorCode(() => assertCanWriteRow(access, 'drafts', {userId: access.user.id}, {userId: createId()}))).toBe(
    'forbidden',
  );
});

test.each([
  [{notes: 'Closed on Mondays', updatedAt: '2027-01-09T09:00:00.000Z'}, null],
  [{name: 'Bar Nuevo'}, 'readOnlyField'],
])('changing %j of an ERP customer gives the error %s', (changes, expectedCode) => {
  const customer = buildCustomer();
  const access = buildAccessContext('admin', 'erp');

  expect(getErrorCode(() => assertCanChangeFields(access, 'customers', {...customer, ...changes}, customer))).toBe(
    expectedCode,
  );
});
