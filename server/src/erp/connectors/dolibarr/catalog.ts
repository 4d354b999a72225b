import {
  PREVIEW_READ,
  type ErpPrice,
  type ErpPriceList,
  type ErpProduct,
  type ErpRead,
  type ErpStock,
  type ReadQuery,
  type RecordProblem,
} from '../connector.ts';
import {allowNotFound, isRefusalWithStatus} from '../errors.ts';
import {readBoolean, readDecimal, readText} from '../values.ts';
import type {DolibarrClient, DolibarrRow} from './dolibarrClient.ts';

/** Price level 1 is the base price. Each further level is a price list. */
export const BASE_PRICE_LEVEL = '1';
const GOODS_TYPE = '0';
const UNSUPPORTED_PRICE_MODES = {
  per_customer: 'erpCustomerPricesUnsupported',
  per_quantity: 'erpQuantityPricesUnsupported',
};

/** `multiprices` is an empty array while price levels are turned off. */
function getPricesByLevel(product: DolibarrRow | undefined): Record<string, unknown> {
  return {...(product?.multiprices as object | undefined)};
}

export async function readPriceLists(client: DolibarrClient): Promise<ErpRead<ErpPriceList>> {
  const [product] = await client.listRows('/products', {properties: ['multiprices']}, PREVIEW_READ);
  const levels = Object.keys(getPricesByLevel(product)).filter(level => level !== BASE_PRICE_LEVEL);
  return {rows: levels.map(level => ({externalId: level, name: `Tarifa ${level}`})), problems: [], isComplete: true};
}

export async function readProducts(client: DolibarrClient, query: ReadQuery): Promise<ErpRead<ErpProduct>> {
  const properties = ['ref', 'label', 'barcode', 'price', 'multiprices', 'tva_tx', 'status', 'type'];
  const products = await client.listRows('/products', {properties}, query);
  const rows = products.map(product => ({
    externalId: String(product.id),
    sku: readText(product.ref) ?? '',
    name: readText(product.label) ?? '',
    basePrice: readDecimal(getPricesByLevel(product)[BASE_PRICE_LEVEL] ?? product.price, 4),
    vatRate: readDecimal(product.tva_tx, 2),
    barcode: readText(product.barcode),
    active: readBoolean(product.status),
    tracksStock: String(product.type) === GOODS_TYPE,
  }));
  return {rows, problems: [], isComplete: query.changedSince === null};
}

export async function readPrices(client: DolibarrClient, query: ReadQuery): Promise<ErpRead<ErpPrice>> {
  const products = await client.listRows('/products', {properties: ['multiprices']}, query);
  const rows = products.flatMap(product =>
    Object.entries(getPricesByLevel(product))
      .filter(([level, price]) => level !== BASE_PRICE_LEVEL && price !== null)
      .map(([level, price]) => ({
        priceListExternalId: level,
        productExternalId: String(product.id),
        price: readDecimal(price, 4),
        discountPct: '0',
        minQty: '0',
        validFrom: null,
        validTo: null,
      })),
  );
  const problems = products.length > 0 ? await listUnsupportedPriceModes(client, products[0].id) : [];
  return {rows, problems, isComplete: query.changedSince === null};
}

/** These prices take one request per product. Their routes answer 400 while the mode is turned off. */
async function listUnsupportedPriceModes(client: DolibarrClient, productId: string): Promise<RecordProblem[]> {
  const problems: RecordProblem[] = [];
  for (const [mode, code] of Object.entries(UNSUPPORTED_PRICE_MODES)) {
    try {
      await allowNotFound(client.sendGet(`/products/${productId}/selling_multiprices/${mode}`));
      problems.push({externalId: mode, label: 'Dolibarr', code, details: {}});
    } catch (error) {
      if (!isRefusalWithStatus(error, 400)) {
        throw error;
      }
    }
  }
  return problems;
}

/** A stock movement updates its product's `tms`, so `changedSince` applies. */
export async function readStock(client: DolibarrClient, query: ReadQuery): Promise<ErpRead<ErpStock>> {
  const {warehouseId} = client.settings;
  // Without this check, a wrong warehouseId would read as no stock at all.
  await client.sendGet(`/warehouses/${warehouseId}`);
  const products = await client.listRows(
    '/products',
    {properties: ['stock_warehouse'], parameters: {includestockdata: 1}},
    query,
  );
  const rows = products.map(product => {
    const levels = product.stock_warehouse as Record<number, {real: string} | undefined> | null;
    return {productExternalId: String(product.id), qty: readDecimal(levels?.[warehouseId]?.real ?? 0, 3)};
  });
  return {rows, problems: [], isComplete: query.changedSince === null};
}
