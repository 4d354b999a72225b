import * as v from 'valibot';
import {buildAccessContext, buildCustomer} from '../../dev/testing/builders.ts';
import {createCustomerInputSchema, getFirstPhoneNumber, listRequiredCustomerFields} from './customerRules.ts';

function listInvalidFields(requiredFields, customer) {
  return v.safeParse(createCustomerInputSchema(requiredFields), customer).issues?.map(v.getDotPath) ?? [];
}

test.each([
  ['+34 600 11 22 33', '+34600112233'],
  ['(+34) 954-11.12.22', '+34954111222'],
  ['600 11 22 33 / 954 111 222', '600112233'],
  ['954111222 ext. 12', '954111222'],
])('the first number of the phone %j is %s', (phone, expectedNumber) => {
  expect(getFirstPhoneNumber(phone)).toBe(expectedNumber);
});

test('by default a customer needs no tax ID or address', () => {
  expect(listInvalidFields([], buildCustomer({taxId: null, address: null}))).toEqual([]);
});

test('the config can require more fields', () => {
  expect(listInvalidFields(['phone', 'location'], buildCustomer())).toEqual(['phone', 'lat']);
});

test('a field that the ERP owns is not required in an edit', () => {
  const access = buildAccessContext('seller', 'erp', {requiredFields: ['phone', 'location']});

  expect(listRequiredCustomerFields(access, false)).toEqual(['location']);
});
