import type {ErpConnectionInput, ErpImportedEntity, ErpPreview} from '@trajin/domain';
import {getCompanySettings} from '../database/syncedRows.ts';
import {consumeRateLimit} from '../http/rateLimit.ts';
import {MINUTE_SECONDS} from '../time.ts';
import {getApiKey} from './connection.ts';
import {PREVIEW_READ, type ErpRead, type ReadQuery} from './connectors/connector.ts';
import {getRecordFailure} from './connectors/errors.ts';
import type {ErpContext} from './context.ts';
import {openConnector} from './openConnector.ts';

const PREVIEW_ROW_COUNT = 3;
const PREVIEW_TIMEOUT_MS = 15_000;
const PREVIEW_RATE_LIMIT = {name: 'erpPreview', limit: 30, windowSeconds: 10 * MINUTE_SECONDS};

type Section = ErpPreview['sections'][number];

/** Reads a few rows of each kind with settings that are not saved yet. It writes nothing, here or in the ERP. */
export async function previewConnection(
  context: ErpContext,
  companyId: string,
  input: ErpConnectionInput,
): Promise<ErpPreview> {
  const {database} = context;
  await consumeRateLimit(context, PREVIEW_RATE_LIMIT, companyId);
  const apiKey = getApiKey(context, await database.erpConnections.findByPk(companyId, {raw: true}), input);
  const {company} = await getCompanySettings({database, companyId});
  const connector = openConnector(context, company, {settings: input.settings, apiKey, timeoutMs: PREVIEW_TIMEOUT_MS});
  return {
    sections: [
      await readSection('customers', connector.readCustomers, ({name, code, taxId = null, address = null}) => ({
        name,
        code,
        taxId,
        address,
      })),
      await readSection('products', connector.readProducts, ({name, sku, basePrice, vatRate}) => ({
        name,
        sku,
        basePrice,
        vatRate,
      })),
      await readSection('priceLists', connector.readPriceLists, ({name}) => ({name})),
      await readSection('prices', connector.readPrices, ({productExternalId, price, discountPct, minQty}) => ({
        productId: productExternalId,
        price,
        discountPct,
        minQty,
      })),
      await readSection('stock', connector.readStock, ({productExternalId, qty}) => ({
        productId: productExternalId,
        qty,
      })),
      await readSection('openInvoices', connector.readOpenInvoices, ({number, date, grossTotal, openTotal}) => ({
        number,
        date,
        grossTotal,
        openTotal,
      })),
    ],
  };
}

async function readSection<Row>(
  entity: ErpImportedEntity,
  readRows: (query: ReadQuery) => Promise<ErpRead<Row>>,
  selectFields: (row: Row) => Section['rows'][number],
): Promise<Section> {
  try {
    const {rows} = await readRows(PREVIEW_READ);
    return {entity, rows: rows.slice(0, PREVIEW_ROW_COUNT).map(selectFields), failure: null};
  } catch (error) {
    return {entity, rows: [], failure: getRecordFailure(error)};
  }
}
