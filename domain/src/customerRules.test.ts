import * as v from 'valibot';
import {buildAccessContext, buildCustomer, buildInstallation} from '../../dev/testing/builders.ts';
import {createCustomerInputSchema, formatCustomerCode, listRequiredCustomerFields} from './customerRules.ts';

function listInvalidFields(requiredFields, customer) {
  return v.safeParse(createCustomerInputSchema(requiredFields), customer).issues?.map(v.getDotPath) ?? [];
}

test('a customer code holds the number of the installation', () => {
  expect(formatCustomerCode(buildInstallation({number: 3}), 12)).toBe('C3-0012');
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
