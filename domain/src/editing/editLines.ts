// These functions change quantities and membership only. Pass their result through repriceLines.
import {getMaximum, isZero, subtractQuantities, sumQuantities} from '../decimal.ts';
import {createId} from '../ids.ts';
import {createProductLine} from '../pricing/createProductLine.ts';
import {isCatalogLine, type Catalog, type PricedProduct} from '../pricing/repriceLines.ts';
import type {DraftLine} from '../schemas/document.ts';
import {PRODUCT_DEFAULTS} from '../schemas/product.ts';

export function listProductLines(lines: readonly DraftLine[], productId: string): DraftLine[] {
  return lines.filter(line => line.productId === productId && isCatalogLine(line));
}

/** Leaves out free goods and what comes from a source. */
export function getProductQty(lines: readonly DraftLine[], productId: string): string {
  return sumQuantities(listProductLines(lines, productId).map(line => line.qty));
}

export function createCatalogLine({product, priceListItems}: PricedProduct, qty: string, catalog: Catalog): DraftLine {
  return createProductLine(product, qty, {...catalog, priceListItems});
}

export function createFreeTextLine(vatRate: string): DraftLine {
  return {
    id: createId(),
    productId: null,
    sku: null,
    description: '',
    unit: PRODUCT_DEFAULTS.unit,
    packSize: null,
    tracksStock: false,
    qty: '1',
    unitPrice: '0',
    discountPct: '0',
    priceSource: 'manual',
    vatRate,
    surchargeRate: '0',
    exemptionCode: null,
    lotNumber: null,
    source: null,
  };
}

/** Replaces the line that has the ID of `line`, or else appends `line`. */
export function upsertLine(lines: readonly DraftLine[], line: DraftLine): DraftLine[] {
  const isStored = lines.some(({id}) => id === line.id);
  return isStored ? lines.map(storedLine => (storedLine.id === line.id ? line : storedLine)) : [...lines, line];
}

/** Changes the product's last line so that its lines sum to `totalQty`. At 0 it is removed, unless it has typed values. */
export function setProductQty(
  lines: readonly DraftLine[],
  pricedProduct: PricedProduct,
  totalQty: string,
  catalog: Catalog,
): DraftLine[] {
  const productLines = listProductLines(lines, pricedProduct.product.id);
  const line = productLines.pop() ?? createCatalogLine(pricedProduct, totalQty, catalog);
  const qty = getMaximum(
    '0',
    subtractQuantities(totalQty, sumQuantities(productLines.map(otherLine => otherLine.qty))),
  );
  const hasTypedValues = line.priceSource === 'manual' || line.lotNumber !== null;
  return isZero(qty) && !hasTypedValues ? lines.filter(({id}) => id !== line.id) : upsertLine(lines, {...line, qty});
}
