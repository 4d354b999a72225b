import {createId, isAllowedTaxRate, isPositive, PRODUCT_DEFAULTS, type Product} from '@trajin/domain';
import type {ParsedRow, RowValues} from '../parsing/parseRows.ts';
import type {ImportPlan, PlanningScope} from './importPlan.ts';
import {findProductsBySku} from './lookups.ts';

export async function planProducts(scope: PlanningScope, rows: readonly ParsedRow[], plan: ImportPlan): Promise<void> {
  const productsBySku = await findProductsBySku(scope, rows);
  for (const row of rows) {
    const {sku, vatRate} = row.values;
    const matches = productsBySku.get(sku) ?? [];
    if (vatRate !== undefined && !isAllowedTaxRate(vatRate, scope.company.territory)) {
      plan.addError(row, 'vatRate', 'invalidTaxRate');
    } else if (plan.checkTarget(row, 'sku', matches)) {
      plan.putRecord('products', mergeProduct(scope, matches[0], row.values), matches[0]);
    }
  }
}

function mergeProduct(
  {company, now}: PlanningScope,
  storedProduct: Product | undefined,
  values: RowValues<'products'>,
): Product {
  const baseProduct = storedProduct ?? {...PRODUCT_DEFAULTS, id: createId(), vatRate: company.defaultVat};
  // An exemption would override the file's rate on every sale.
  const exemptionCode = isPositive(values.vatRate ?? '0') ? null : baseProduct.exemptionCode;
  return {...baseProduct, ...values, exemptionCode, updatedAt: now.toISOString()} as Product;
}
