// Arranges data through the app's own use cases, as a user of the device would.
import {
  convertDocuments,
  createEmptyContent,
  createId,
  createProductLine,
  getLocalDate,
  type CompanySetup,
  type Config,
  type ConfigKey,
  type Customer,
  type DocumentContent,
  type DocumentType,
  type MasterTable,
  type Payment,
  type Product,
  type SalesDocument,
  type SyncedRows,
} from '@trajin/domain';
import {confirmDocument} from '../../mobile/src/services/documents/confirmDocument.ts';
import {recordTransaction} from '../../mobile/src/services/recordTransaction.ts';
import {runWrite} from '../../mobile/src/services/runWrite.ts';
import {saveMasterRows, type EditedRow} from '../../mobile/src/services/saveMasterRows.ts';
import {buildCustomer, buildInvoicePayment, buildProduct} from './builders.ts';
import type {TestDevice} from './testDevice.ts';

export const TEST_COMPANY_SETUP: CompanySetup = {
  name: 'Distribuciones Prueba SL',
  taxId: 'B12345674',
  address: 'Calle Mayor 1, 28013 Madrid',
  mode: 'standalone',
  verifactu: true,
  isOutsideVerifactu: false,
  seriesPrefix: 'A',
  defaultVat: '21',
  territory: 'mainland',
  language: 'es',
};

export interface Sale {
  /** Defaults to `invoice`. */
  type?: DocumentType;
  /** Null for a walk-in sale. */
  customer: Customer | null;
  product: Product;
  qty?: string;
}

export async function saveRow<Table extends MasterTable>(
  device: TestDevice,
  table: Table,
  row: EditedRow<Table>,
): Promise<SyncedRows[Table]> {
  const [savedRow] = await runWrite(device.context, write => saveMasterRows(write, table, [row]));
  return savedRow;
}

export function addCustomer(device: TestDevice, fields: Partial<Customer> = {}): Promise<Customer> {
  const id = createId();
  return saveRow(device, 'customers', buildCustomer({id, code: `C${id.slice(-6).toUpperCase()}`, ...fields}));
}

export function addProduct(device: TestDevice, fields: Partial<Product> = {}): Promise<Product> {
  const id = createId();
  return saveRow(device, 'products', buildProduct({id, sku: `P${id.slice(-6).toUpperCase()}`, ...fields}));
}

export async function setConfig(device: TestDevice, config: Partial<Config>): Promise<void> {
  for (const [key, value] of Object.entries(config)) {
    await saveRow(device, 'configEntries', {id: key as ConfigKey, value, deleted: false});
  }
}

export async function buildSaleContent(
  device: TestDevice,
  {type = 'invoice', customer, product, qty = '1'}: Sale,
): Promise<DocumentContent> {
  const {territory, timeZone} = (await device.getWorkspace()).company;
  const date = getLocalDate(device.context.clock.getCurrentTime(), timeZone);
  const line = createProductLine(product, qty, {customer, priceListItems: [], territory, date});
  return {...createEmptyContent(type, customer?.id ?? null), lines: [line]};
}

export async function confirmSale(device: TestDevice, sale: Sale): Promise<SalesDocument> {
  return confirmDocument(device.context, await buildSaleContent(device, sale));
}

export function payInvoice(
  device: TestDevice,
  invoice: SalesDocument,
  amount: string = invoice.grossTotal,
): Promise<Payment> {
  return runWrite(device.context, async write => {
    const payment = {
      ...buildInvoicePayment(invoice, amount),
      id: createId(),
      userId: write.user.id,
      at: write.now.toISOString(),
      date: write.today,
    };
    await recordTransaction(write, 'payments', {payment});
    return payment;
  });
}

/** Adds the signed `qty` to the van of the device's user. */
export function addVanStock(device: TestDevice, product: Product, qty: string): Promise<void> {
  return runWrite(device.context, write => {
    const header = {
      id: createId(),
      userId: write.user.id,
      at: write.now.toISOString(),
      date: write.today,
      note: 'Recuento',
    };
    const warehouses = {warehouseId: write.salesWarehouseId!, counterpartWarehouseId: null};
    return recordTransaction(write, 'stockOperations', {
      stockOperations: [{...header, ...warehouses, kind: 'adjust', lines: [{productId: product.id, qty}]}],
    });
  });
}

export async function getVanStock(device: TestDevice, product: Product): Promise<string> {
  const {salesWarehouseId} = await device.getWorkspace();
  const quantities = await device.repositories.stock.getQuantities(salesWarehouseId!, [product.id]);
  return quantities.get(product.id) ?? '0';
}

export async function convertDocument(
  device: TestDevice,
  source: {id: string},
  type: DocumentType,
): Promise<SalesDocument> {
  return confirmDocument(
    device.context,
    convertDocuments([await device.repositories.documents.getById(source.id)], type),
  );
}
