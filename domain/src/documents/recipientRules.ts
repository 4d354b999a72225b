import type {Environment} from '../schemas/company.ts';
import type {Customer} from '../schemas/customer.ts';
import {validateTaxId} from '../taxId.ts';
import {isSimplifiedInvoice, type DocumentKind} from './kinds.ts';

export interface RecipientProblem {
  code: 'recipientTaxIdMissing' | 'recipientTaxIdChecksum' | 'recipientAddressMissing';
  field: 'taxId' | 'address';
  isBlocking: boolean;
}

/** A full invoice always needs a tax ID. A wrong check character or a missing address blocks only in production. */
export function listRecipientProblems(
  kind: DocumentKind,
  recipient: Pick<Customer, 'taxId' | 'address'> | null,
  environment: Environment,
): RecipientProblem[] {
  if (recipient === null || kind.type !== 'invoice' || isSimplifiedInvoice(kind)) {
    return [];
  }
  const isBlocking = environment === 'production';
  const problems: RecipientProblem[] = [];
  if (recipient.taxId === null) {
    problems.push({code: 'recipientTaxIdMissing', field: 'taxId', isBlocking: true});
  } else if (validateTaxId(recipient.taxId).status !== 'valid') {
    problems.push({code: 'recipientTaxIdChecksum', field: 'taxId', isBlocking});
  }
  if (recipient.address === null) {
    problems.push({code: 'recipientAddressMissing', field: 'address', isBlocking});
  }
  return problems;
}
