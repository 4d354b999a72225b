import {createAlert, getDisplayName, type Alert} from '@trajin/domain';
import {selectRows, type WriteScope} from '../../database/companyScope.ts';
import {saveRows} from '../../database/syncedRows.ts';
import type {ChangedRows} from '../workingSet.ts';

/** Alerts on saved rows that repeat a customer code or a document number. Both rows are kept. */
export async function raiseDuplicateAlerts(
  scope: WriteScope,
  {customers = [], documents = []}: ChangedRows,
): Promise<void> {
  const repeatedCodes = await findRepeatedValues(
    scope,
    'SELECT code AS value FROM customers WHERE company_id = $companyId AND code = ANY($values) AND NOT deleted',
    customers.map(customer => customer.code),
  );
  const repeatedNumbers = await findRepeatedValues(
    scope,
    'SELECT number AS value FROM documents WHERE company_id = $companyId AND number = ANY($values)',
    documents.map(document => document.number),
  );
  const alerts: Alert[] = [
    ...customers
      .filter(customer => !customer.deleted && repeatedCodes.has(customer.code))
      .map(customer =>
        createAlert(
          'duplicateCustomerCode',
          customer.id,
          {code: customer.code, customerName: getDisplayName(customer)},
          scope.now,
        ),
      ),
    ...documents
      .filter(({number}) => repeatedNumbers.has(number))
      .map(({id, number}) => createAlert('duplicateNumber', id, {number}, scope.now)),
  ];
  await saveRows(scope, 'alerts', alerts);
}

async function findRepeatedValues(scope: WriteScope, selectSql: string, values: string[]): Promise<Set<string>> {
  if (values.length === 0) {
    return new Set();
  }
  const rows = await selectRows<{value: string}>(scope, `${selectSql} GROUP BY value HAVING count(*) > 1`, {values});
  return new Set(rows.map(row => row.value));
}
