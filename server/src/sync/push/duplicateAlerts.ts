import {createAlert, getDisplayName, listBarcodeForms, type Alert, type Product, type Settlement} from '@trajin/domain';
import {selectRows, type WriteScope} from '../../database/companyScope.ts';
import {findRepeatedNumbers, findRepeatedValues} from '../../database/repeatedValues.ts';
import {saveRows} from '../../database/syncedRows.ts';
import type {ChangedRows} from '../workingSet.ts';

/** Alerts on saved rows that repeat a customer or product code, document number or settled payment. Both rows are kept. */
export async function raiseDuplicateAlerts(
  scope: WriteScope,
  {customers = [], products = [], documents = [], settlements = []}: ChangedRows,
): Promise<void> {
  const repeatedCodes = await findRepeatedValues(
    scope,
    'SELECT code AS value FROM customers WHERE company_id = $companyId AND code = ANY($values) AND NOT deleted',
    customers.map(customer => customer.code),
  );
  const repeatedProductCodes = await findRepeatedProductCodes(scope, products);
  const repeatedNumbers = await findRepeatedNumbers(
    scope,
    documents.map(document => document.number),
  );
  const overlappingSettlements = await findOverlappingSettlements(scope, settlements);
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
    ...products
      .filter(product => !product.deleted && repeatedProductCodes.has(product.id))
      .map(({id, name}) =>
        createAlert('duplicateSku', id, {sku: repeatedProductCodes.get(id)!, productName: name}, scope.now),
      ),
    ...documents
      .filter(({number}) => repeatedNumbers.has(number))
      .map(({id, number}) => createAlert('duplicateNumber', id, {number}, scope.now)),
    ...overlappingSettlements.map(({id, ...details}) => createAlert('duplicateSettlement', id, details, scope.now)),
  ];
  await saveRows(scope, 'alerts', alerts);
}

/** Returns, by product ID, a code that another product has too: the SKU in any letter case, or a form of the barcode. */
async function findRepeatedProductCodes(scope: WriteScope, products: readonly Product[]): Promise<Map<string, string>> {
  if (products.length === 0) {
    return new Map();
  }
  const barcodes = products.flatMap(({id, barcode}) =>
    barcode === null ? [] : listBarcodeForms(barcode).map(form => ({id, barcode, form})),
  );
  const rows = await selectRows<{id: string; code: string}>(
    scope,
    `SELECT id, barcode AS code FROM json_to_recordset($barcodes) AS saved (id uuid, barcode text, form text)
     WHERE EXISTS (
       SELECT FROM products
       WHERE company_id = $companyId AND barcode = saved.form AND id != saved.id AND NOT deleted
     )
     UNION ALL
     SELECT id, sku FROM json_to_recordset($skus) AS saved (id uuid, sku text)
     WHERE EXISTS (
       SELECT FROM products
       WHERE company_id = $companyId AND lower(sku) = lower(saved.sku) AND id != saved.id AND NOT deleted
     )`,
    {barcodes: JSON.stringify(barcodes), skus: JSON.stringify(products.map(({id, sku}) => ({id, sku})))},
  );
  return new Map(rows.map(({id, code}) => [id, code]));
}

/** Returns those of `settlements` that share a payment with another settlement of their user. */
async function findOverlappingSettlements(
  scope: WriteScope,
  settlements: readonly Settlement[],
): Promise<{id: string; userName: string; date: string}[]> {
  if (settlements.length === 0) {
    return [];
  }
  return selectRows(
    scope,
    `SELECT saved.id, users.name AS "userName", saved.date
     FROM settlements AS saved JOIN users ON users.id = saved.user_id
     WHERE saved.company_id = $companyId AND saved.id = ANY($ids) AND EXISTS (
       SELECT json_array_elements_text(saved.payment_ids)
       INTERSECT
       SELECT json_array_elements_text(other.payment_ids) FROM settlements AS other
       WHERE other.company_id = $companyId AND other.user_id = saved.user_id AND other.id != saved.id
     )`,
    {ids: settlements.map(settlement => settlement.id)},
  );
}
