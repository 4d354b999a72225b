import {foldText, type Customer} from '@trajin/domain';
import type {CompanyScope} from '../../database/companyScope.ts';
import {findRows} from '../../database/syncedRows.ts';
import type {ParsedRow} from '../parsing/parseRows.ts';
import {groupByName} from './lookups.ts';

/** Keeps assigned codes apart from those of a later file and from those that devices propose. */
const CODE_PREFIX = 'IMP-';
const CODE_DIGIT_COUNT = 5;

/** Gives each valid row the code of the customer with its legal name, or else the next free code. */
export async function assignCustomerCodes(scope: CompanyScope, rows: readonly ParsedRow[]): Promise<ParsedRow[]> {
  const customers = await findRows(scope, 'customers');
  const customersByName = groupByName(customers.filter(customer => !customer.deleted));
  const freeCodes = generateFreeCodes(new Set(customers.map(customer => customer.code)));

  return rows.map(row => {
    const {rowNumber, values, errors} = row;
    if (errors.length > 0) {
      return row;
    }
    const matches = customersByName.get(foldText(values.name!)) ?? [];
    if (isAmbiguousMatch(matches, values.taxId)) {
      return {...row, errors: [{rowNumber, field: 'name', value: values.name!, code: 'ambiguousName'}]};
    }
    return {...row, values: {...values, code: matches.at(0)?.code ?? freeCodes.next().value}};
  });
}

/** A customer with the same name and another tax ID may be another person. */
function isAmbiguousMatch(matches: readonly Customer[], taxId: string | undefined): boolean {
  return matches.length > 1 || matches.some(match => taxId && match.taxId && match.taxId !== taxId);
}

function* generateFreeCodes(usedCodes: ReadonlySet<string>): Generator<string, never> {
  for (let sequence = 1; ; sequence++) {
    const code = CODE_PREFIX + String(sequence).padStart(CODE_DIGIT_COUNT, '0');
    if (!usedCodes.has(code)) {
      yield code;
    }
  }
}
