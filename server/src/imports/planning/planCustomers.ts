import {createId, CUSTOMER_DEFAULTS, foldText, LIMITS, listDistinct, type Customer} from '@trajin/domain';
import {findRows} from '../../database/syncedRows.ts';
import type {ParsedRow, RowValues} from '../parsing/parseRows.ts';
import type {ImportPlan, PlanningScope} from './importPlan.ts';
import {groupByName} from './lookups.ts';

type AddressParts = Pick<RowValues, 'address' | 'postalCode' | 'city' | 'province'>;

export async function planCustomers(scope: PlanningScope, rows: readonly ParsedRow[], plan: ImportPlan): Promise<void> {
  const codes = listDistinct(rows.map(row => row.values.code));
  const customersByCode = Map.groupBy(
    await findRows(scope, 'customers', {deleted: false, code: codes}),
    customer => customer.code,
  );
  const priceListsByName = groupByName(await findRows(scope, 'priceLists', {deleted: false}));

  for (const row of rows) {
    const {
      priceList: priceListName,
      address,
      postalCode,
      city,
      province,
      ...fields
    }: RowValues<'customers'> = row.values;
    const matches = customersByCode.get(fields.code!) ?? [];
    if (!plan.checkTarget(row, 'code', matches)) {
      continue;
    }
    const baseCustomer = matches.at(0) ?? {...CUSTOMER_DEFAULTS, id: createId()};
    const customer = {...baseCustomer, ...fields, updatedAt: scope.now.toISOString()} as Customer;

    customer.address = mergeAddress(customer.address, {address, postalCode, city, province});
    if (customer.address !== null && customer.address.length > LIMITS.addressLength) {
      plan.addError(row, 'address', 'tooLong');
      continue;
    }
    if (priceListName !== undefined) {
      const priceList = plan.resolveReference(
        row,
        'priceList',
        priceListsByName.get(foldText(priceListName)),
        'unknownPriceList',
      );
      if (!priceList) {
        continue;
      }
      customer.priceListId = priceList.id;
    }
    plan.putRecord('customers', customer, matches[0]);
  }
}

/** An address is stored as one text. A row replaces it unless that would only drop parts that the row lacks. */
function mergeAddress(storedAddress: string | null, parts: AddressParts): string | null {
  const address = formatAddress(parts);
  if (storedAddress === null) {
    return address || null;
  }
  const isPartial = parts.address === undefined || storedAddress.startsWith(`${address}\n`);
  return isPartial ? storedAddress : address;
}

function formatAddress({address, postalCode, city, province}: AddressParts): string {
  const provinceText = province !== undefined && province !== city ? `(${province})` : undefined;
  const locality = [postalCode, city, provinceText].filter(Boolean).join(' ');
  return [address, locality].filter(Boolean).join('\n');
}
