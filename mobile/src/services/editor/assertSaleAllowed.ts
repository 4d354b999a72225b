import {
  assertPricesAllowed,
  assertSaleInStock,
  DomainError,
  getCreditExcess,
  hasNegativeLines,
  listDistinct,
  type Customer,
  type DocumentWithState,
  type SalesDocument,
} from '@trajin/domain';
import type {WriteContext} from '../runWrite.ts';
import {attachPrices, indexByProductId} from './catalogItems.ts';

interface Sale {
  document: SalesDocument;
  customer: Customer | null;
  sources: readonly DocumentWithState[];
}

/** Checks the company's settings on prices, stock and credit. Only the device does: the server never rejects a sale. */
export async function assertSaleAllowed(write: WriteContext, sale: Sale): Promise<void> {
  if (hasNegativeLines(sale.document)) {
    return;
  }
  await checkPrices(write, sale);
  await checkStock(write, sale);
  await checkCreditLimit(write, sale);
}

async function checkPrices(write: WriteContext, {document, customer, sources}: Sale): Promise<void> {
  const {repositories, company, today} = write;
  const typedLines = document.lines.filter(line => line.priceSource === 'manual');
  const typedProducts = await repositories.rows.findByIds(
    'products',
    listDistinct(typedLines.map(line => line.productId)),
  );
  const products = indexByProductId(await attachPrices(repositories, customer, typedProducts));
  assertPricesAllowed(write, document.lines, {customer, sources, products, territory: company.territory, date: today});
}

async function checkStock({repositories, config}: WriteContext, {document}: Sale): Promise<void> {
  if (config.allowNegativeStock || document.warehouseId === null) {
    return;
  }
  const productIds = listDistinct(document.lines.map(line => line.productId));
  assertSaleInStock(document, await repositories.stock.getQuantities(document.warehouseId, productIds));
}

async function checkCreditLimit(
  {repositories, config}: WriteContext,
  {document, customer, sources}: Sale,
): Promise<void> {
  if (!config.blockOverCreditLimit || customer === null) {
    return;
  }
  const {creditLimit} = customer;
  const balance = await repositories.balances.getBalance(customer.id);
  const excess = getCreditExcess({...balance, creditLimit}, document, sources);
  if (excess !== null) {
    throw new DomainError(
      'creditLimitExceeded',
      `grossTotal ${document.grossTotal} exceeds creditLimit ${creditLimit} by ${excess}`,
      {excess, creditLimit},
    );
  }
}
