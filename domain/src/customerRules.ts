import * as v from 'valibot';
import {canCreateRow, canEditField, type AccessContext} from './permissions/masterData.ts';
import type {RequirableCustomerField} from './schemas/config.ts';
import {customerSchema, type Customer} from './schemas/customer.ts';

export type CustomerInput = Omit<Customer, 'id' | 'updatedAt' | 'deleted' | 'externalId'>;

/** `phone` is free text, such as `600 11 22 33 / 954 111 222`. A number has at least nine digits. */
export function getFirstPhoneNumber(phone: string): string {
  const [firstNumber] = /\+?\d(?:\)?[ .-]?\(?\d){8,}/.exec(phone) ?? [phone];
  return firstNumber.replace(/[^\d+]/g, '');
}

export function canSetCustomerField(access: AccessContext, field: string, isNew: boolean): boolean {
  return isNew ? canCreateRow(access, 'customers') : canEditField(access, 'customers', field);
}

/** A field that the user cannot set is not required of them. */
export function listRequiredCustomerFields(access: AccessContext, isNew: boolean): RequirableCustomerField[] {
  return access.config.requiredFields.filter(field => canSetCustomerField(access, field, isNew));
}

/** A missing location is reported at `lat`. */
export function createCustomerInputSchema(
  requiredFields: readonly RequirableCustomerField[],
): v.GenericSchema<CustomerInput> {
  const {entries} = v.omit(customerSchema, ['id', 'updatedAt', 'deleted', 'externalId']);
  const requiredEntries = requiredFields
    .map(field => (field === 'location' ? 'lat' : field))
    .map(field => [field, v.nonNullable(entries[field], 'required')] as const);
  return v.object({...entries, ...Object.fromEntries(requiredEntries)});
}
