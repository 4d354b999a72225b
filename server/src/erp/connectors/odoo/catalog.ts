import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {ErpPrice, ErpPriceList, ErpProduct, ErpRead, ErpStock, ReadQuery} from '../connector.ts';
import {assertWithinReadLimits} from '../readLimits.ts';
import {readDecimal, readText} from '../values.ts';
import {getRelatedId, getRelatedLabel, INCLUDE_ARCHIVED, type OdooDomain} from './odooClient.ts';
import {evaluatePriceList, PRICE_RULE_FIELDS, type CompanyCalendar, type PricedProduct} from './priceRules.ts';
import type {OdooSession} from './session.ts';
import {convertToNetPrice, findProductVat} from './taxes.ts';

const SALEABLE_PRODUCTS: OdooDomain = [['sale_ok', '=', true], INCLUDE_ARCHIVED];
const PRODUCT_FIELDS = [
  'default_code',
  'display_name',
  'barcode',
  'lst_price',
  'uom_id',
  'categ_id',
  'taxes_id',
  'is_storable',
  'active',
];

export async function readProducts({client, taxes}: OdooSession, query: ReadQuery): Promise<ErpRead<ErpProduct>> {
  const read: ErpRead<ErpProduct> = {rows: [], problems: [], isComplete: query.changedSince === null};
  for (const product of await client.searchRecords('product.product', SALEABLE_PRODUCTS, PRODUCT_FIELDS, query)) {
    const externalId = String(product.id);
    // Unlike `name`, `display_name` tells variants apart.
    const name = (readText(product.display_name) ?? '').replace(`[${product.default_code}] `, '');
    const vat = findProductVat(taxes, product);
    if (vat) {
      read.rows.push({
        externalId,
        sku: readText(product.default_code) ?? externalId,
        name,
        basePrice: convertToNetPrice(Number(product.lst_price), vat),
        vatRate: vat.rate,
        exemptionCode: vat.exemptionCode,
        unit: getRelatedLabel(product.uom_id) ?? undefined,
        barcode: readText(product.barcode),
        family: getRelatedLabel(product.categ_id)?.split(' / ').at(-1) ?? null,
        tracksStock: product.is_storable === true,
        active: product.active === true,
      });
    } else if (product.active) {
      read.problems.push({externalId, label: name, code: 'erpProductTaxUnclear', details: {}});
    }
  }
  return read;
}

export async function readPriceLists({client}: OdooSession): Promise<ErpRead<ErpPriceList>> {
  const read: ErpRead<ErpPriceList> = {rows: [], problems: [], isComplete: true};
  for (const priceList of await client.searchRecords('product.pricelist', [], ['name', 'currency_id'])) {
    const externalId = String(priceList.id);
    const name = readText(priceList.name) ?? '';
    if (getRelatedLabel(priceList.currency_id) === 'EUR') {
      read.rows.push({externalId, name});
    } else {
      read.problems.push({externalId, label: name, code: 'erpCurrencyUnsupported', details: {}});
    }
  }
  return read;
}

/** Odoo's price methods are private, so the rules are evaluated here. A changed rule can affect any product. */
export async function readPrices(
  session: OdooSession,
  query: ReadQuery,
  calendar: CompanyCalendar,
): Promise<ErpRead<ErpPrice>> {
  const {client} = session;
  const rules = await client.searchRecords('product.pricelist.item', [], PRICE_RULE_FIELDS);
  const isComplete =
    query.changedSince === null || (await client.searchRecords('product.pricelist.item', [], [], query)).length > 0;
  const products =
    rules.length > 0 ? await readPricedProducts(session, isComplete ? {...query, changedSince: null} : query) : [];
  const rulesByListId = Map.groupBy(rules, rule => String(getRelatedId(rule.pricelist_id)));

  const read: ErpRead<ErpPrice> = {rows: [], problems: [], isComplete};
  for (const priceList of (await readPriceLists(session)).rows) {
    const {rows, problems} = evaluatePriceList(
      priceList,
      rulesByListId.get(priceList.externalId) ?? [],
      products,
      calendar,
    );
    read.rows = read.rows.concat(rows);
    read.problems = read.problems.concat(problems);
    assertWithinReadLimits('product.pricelist.item', read.rows.length);
    await yieldToEventLoop();
  }
  return read;
}

async function readPricedProducts({client, taxes}: OdooSession, query: ReadQuery): Promise<PricedProduct[]> {
  const categories = await client.searchRecords('product.category', [], ['parent_path']);
  const pathsByCategoryId = new Map<number | null, number[]>(
    categories.map(({id, parent_path: path}) => [id, String(path).split('/').filter(Boolean).map(Number)]),
  );
  const products = await client.searchRecords(
    'product.product',
    SALEABLE_PRODUCTS,
    ['product_tmpl_id', 'categ_id', 'lst_price', 'taxes_id'],
    query,
  );
  return products.flatMap(product => {
    const vat = findProductVat(taxes, product);
    const categoryIds = pathsByCategoryId.get(getRelatedId(product.categ_id)) ?? [];
    return vat
      ? {
          id: product.id,
          templateId: getRelatedId(product.product_tmpl_id),
          categoryIds,
          listPrice: Number(product.lst_price),
          vat,
        }
      : [];
  });
}

/** Always reads every quant, because Odoo deletes one that reaches zero. */
export async function readStock({client, warehouse}: OdooSession, {isPreview}: ReadQuery): Promise<ErpRead<ErpStock>> {
  const quants = await client.searchRecords(
    'stock.quant',
    [['location_id', 'child_of', getRelatedId(warehouse.lot_stock_id)]],
    ['product_id', 'quantity'],
    {changedSince: null, isPreview},
  );
  const rows = quants.map(quant => ({
    productExternalId: String(getRelatedId(quant.product_id)),
    qty: readDecimal(quant.quantity, 3),
  }));
  return {rows, problems: [], isComplete: true};
}
