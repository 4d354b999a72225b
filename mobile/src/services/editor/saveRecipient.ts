import {canEditField, DomainError, listRecipientProblems, type Customer} from '@trajin/domain';
import {runWrite} from '../runWrite.ts';
import {saveMasterRows} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';

export type RecipientInput = Pick<Customer, 'id' | 'taxId' | 'address'>;

/** Stores a customer's tax ID and address. Throws if a field that the user can edit would still block a full invoice. */
export function saveRecipient(context: ServiceContext, input: RecipientInput): Promise<void> {
  return runWrite(context, async write => {
    const problems = listRecipientProblems({type: 'invoice', invoiceType: 'F1'}, input, write.installation.environment);
    const problem = problems.find(({isBlocking, field}) => isBlocking && canEditField(write, 'customers', field));
    if (problem) {
      const {code, field} = problem;
      throw new DomainError(code, `${field} is invalid on a full invoice, got ${input[field]}`, {field});
    }
    const customer = await write.repositories.rows.getById('customers', input.id);
    await saveMasterRows(write, 'customers', [{...customer, ...input}]);
  });
}
