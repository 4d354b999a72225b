import {selectRows, type CompanyScope} from './companyScope.ts';

/** Returns those of `values` that `selectSql` yields more than once. It must select one column, named `value`. */
export async function findRepeatedValues(
  scope: CompanyScope,
  selectSql: string,
  values: string[],
): Promise<Set<string>> {
  if (values.length === 0) {
    return new Set();
  }
  const rows = await selectRows<{value: string}>(scope, `${selectSql} GROUP BY value HAVING count(*) > 1`, {values});
  return new Set(rows.map(row => row.value));
}

/** Returns those of `numbers` that more than one of the company's documents has. */
export function findRepeatedNumbers(scope: CompanyScope, numbers: string[]): Promise<Set<string>> {
  return findRepeatedValues(
    scope,
    'SELECT number AS value FROM documents WHERE company_id = $companyId AND number = ANY($values)',
    numbers,
  );
}
