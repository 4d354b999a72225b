import * as v from 'valibot';
import {canCreateRow, canEditField, type AccessContext} from './permissions/masterData.ts';
import type {Installation} from './schemas/account.ts';
import type {RequirableCustomerField} from './schemas/config.ts';
import {customerSchema, type Customer} from './schemas/customer.ts';

const CODE_SEQUENCE_LENGTH = 4;

export type CustomerInput = Omit<Customer, 'id' | 'updatedAt' | 'deleted' | 'externalId'>;

/** It holds the installation's number, so two offline devices never propose the same code. */
export function getCustomerCodePrefix(installation: Installation): string {
  return `C${installation.number}-`;
}

export function formatCustomerCode(installation: Installation, sequence: number): string {
  return getCustomerCodePrefix(installation) + String(sequence).padStart(CODE_SEQUENCE_LENGTH, '0');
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
