import {groupByKey} from '../collections.ts';
import {isZero, sumQuantities} from '../decimal.ts';
import {createId} from '../ids.ts';
import type {DraftLine} from '../schemas/document.ts';
import type {PriceListItem} from '../schemas/priceList.ts';
import type {Product} from '../schemas/product.ts';
import {getLineTaxes, type TaxContext} from './createProductLine.ts';
import {selectPrice} from './selectPrice.ts';

export interface PricedProduct {
  product: Product;
  /** The product's items in the customer's price list. */
  priceListItems: readonly PriceListItem[];
}

/** What one customer pays on one date. */
export interface Catalog extends TaxContext {
  date: string;
  /** Set for a user who cannot change prices: a typed discount stays, and the unit price follows the catalog. */
  hasFixedPrices?: boolean;
  /** By product ID. It needs only the products of the document. */
  products: ReadonlyMap<string, PricedProduct>;
}

/** True for a line that a buy-N-get-M promotion adds to this document. */
export function isEarnedLine(line: DraftLine): boolean {
  return line.source === null && line.priceSource === 'freeGoods';
}

/** True for a product that the user chose in this document. */
export function isCatalogLine(line: DraftLine): line is DraftLine & {productId: string} {
  return line.productId !== null && line.source === null && !isEarnedLine(line);
}

/**
 * Applies the catalog's prices, taxes and free goods. A typed price stays, and so does any line taken from a source.
 * A line that needs no change is returned as the same object, so that its row does not render again.
 */
export function repriceLines(lines: readonly DraftLine[], catalog: Catalog): DraftLine[] {
  const linesByProduct = groupByKey(lines.filter(isCatalogLine), line => line.productId);
  const earnedLines = new Map(lines.filter(isEarnedLine).map(line => [line.productId, line]));
  return lines
    .filter(line => !isEarnedLine(line))
    .flatMap(line => {
      if (line.source !== null) {
        return [line];
      }
      const pricedProduct = line.productId === null ? undefined : catalog.products.get(line.productId);
      if (!pricedProduct) {
        return [applyChanges(line, getLineTaxes(line, catalog))];
      }
      const {product, priceListItems} = pricedProduct;
      // Several lots of one product reach a tier together.
      const productLines = linesByProduct.get(product.id)!;
      const qty = sumQuantities(productLines.map(productLine => productLine.qty));
      const {unitPrice, discountPct, priceSource, freeQty} = selectPrice({
        product,
        priceListItems,
        qty,
        date: catalog.date,
      });
      const typedLinePrice = catalog.hasFixedPrices ? {unitPrice} : {};
      const price = line.priceSource === 'manual' ? typedLinePrice : {unitPrice, discountPct, priceSource};
      const pricedLine = applyChanges(line, {...price, ...getLineTaxes(product, catalog)});
      if (line !== productLines.at(-1) || isZero(freeQty)) {
        return [pricedLine];
      }
      return [pricedLine, buildEarnedLine({...pricedLine, qty: freeQty, unitPrice}, earnedLines.get(product.id))];
    });
}

function buildEarnedLine(template: DraftLine, previousLine: DraftLine | undefined): DraftLine {
  const line: DraftLine = {
    ...template,
    id: previousLine?.id ?? createId(),
    discountPct: '100',
    priceSource: 'freeGoods',
  };
  return previousLine ? applyChanges(previousLine, line) : line;
}

function applyChanges(line: DraftLine, changes: Partial<DraftLine>): DraftLine {
  const fields = Object.keys(changes) as (keyof DraftLine)[];
  return fields.every(field => line[field] === changes[field]) ? line : {...line, ...changes};
}
