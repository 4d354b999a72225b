import {
  createCustomerInputSchema,
  createId,
  CUSTOMER_DEFAULTS,
  DomainError,
  listRequiredCustomerFields,
  parseInput,
  type Customer,
  type Installation,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import {runWrite} from '../runWrite.ts';
import {saveMasterRows, type EditedRow} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';

export type EditedCustomer = EditedRow<'customers'>;

/** Returns an unsaved customer with the installation's next free code. */
export async function createBlankCustomer(
  {proposedCodes}: Repositories,
  installation: Installation,
): Promise<EditedCustomer> {
  const code = await proposedCodes.getNextCode('customers', installation);
  return {...CUSTOMER_DEFAULTS, id: createId(), code, name: ''};
}

/** Throws InvalidInputError if a required field is missing, and DomainError `customerCodeInUse`. */
export function saveCustomer(context: ServiceContext, customer: EditedCustomer): Promise<Customer> {
  return runWrite(context, async write => {
    const storedCustomer = await write.repositories.rows.findById('customers', customer.id);
    parseInput(createCustomerInputSchema(listRequiredCustomerFields(write, storedCustomer === null)), customer);
    // A duplicate that arrived through sync must not block edits of the other fields.
    if (customer.code !== storedCustomer?.code) {
      await assertCodeIsFree(write.repositories, customer.code);
    }
    const [savedCustomer] = await saveMasterRows(write, 'customers', [customer]);
    return savedCustomer;
  });
}

async function assertCodeIsFree({customerAccounts}: Repositories, code: string): Promise<void> {
  const owner = await customerAccounts.findByCode(code);
  if (owner) {
    throw new DomainError('customerCodeInUse', `code must be unique, got ${code}`, {field: 'code', name: owner.name});
  }
}

/** The row stays, so the customer's documents and payments still resolve. */
export async function deleteCustomer(context: ServiceContext, customerId: string): Promise<void> {
  await runWrite(context, async write => {
    const customer = await write.repositories.rows.getById('customers', customerId);
    await saveMasterRows(write, 'customers', [{...customer, deleted: true}]);
  });
}
