import {
  createAlert,
  createId,
  createEmptyContent,
  type Alert,
  type Customer,
  type Draft,
  type ItemResult,
  type Payment,
  type PriceList,
  type Product,
  type PushResponse,
  type SalesDocument,
  type SyncEntity,
  type SyncItem,
} from '@trajin/domain';
import {runCompanyTransaction} from '../../server/src/database/companyScope.ts';
import {findRows, saveRows} from '../../server/src/database/syncedRows.ts';
import {storeServerTransactions} from '../../server/src/sync/workingSetStorage.ts';
import {
  buildCustomer,
  buildInvoice,
  buildInvoicePayment,
  buildLine,
  buildPriceList,
  buildProduct,
  TEST_TIME,
} from '../testing/builders.ts';
import type {TestMember, TestServer} from '../testing/testServer.ts';

/** A company with one stored row of each kind that a payload can refer to. The admin is their author. */
export interface SyncFixture {
  admin: TestMember;
  centralWarehouseId: string;
  priceList: PriceList;
  customer: Customer;
  product: Product;
  draft: Draft;
  alert: Alert;
  invoice: SalesDocument;
  payment: Payment;
}

export async function createSyncFixture(server: TestServer): Promise<SyncFixture> {
  const admin = await server.createCompany();
  const {company, installation, user} = admin;
  const priceList = buildPriceList();
  const customer = buildCustomer({priceListId: priceList.id});
  const product = buildProduct();
  const lines = [buildLine({productId: product.id})];
  const content = {...createEmptyContent('order', customer.id), lines};
  const draft = {
    id: content.id,
    updatedAt: TEST_TIME.toISOString(),
    deleted: false,
    userId: user.id,
    installationId: installation.id,
    content,
  };
  const alert = createAlert('duplicateNumber', createId(), {number: 'A1-2027-000001'}, TEST_TIME);
  const invoice = buildInvoice(
    {lines},
    {company, customer, installation, userId: user.id, warehouseId: user.vanWarehouseId},
  );
  const payment = {...buildInvoicePayment(invoice), userId: user.id};

  return runCompanyTransaction(server.context, company.id, async scope => {
    await saveRows(scope, 'priceLists', [priceList]);
    await saveRows(scope, 'customers', [customer]);
    await saveRows(scope, 'products', [product]);
    await saveRows(scope, 'drafts', [draft]);
    await saveRows(scope, 'alerts', [alert]);
    await storeServerTransactions(scope, [{document: invoice}, {payment}]);
    const [{id: centralWarehouseId}] = await findRows(scope, 'warehouses', {kind: 'central'});
    return {admin, centralWarehouseId, priceList, customer, product, draft, alert, invoice, payment};
  });
}

/** Two fixtures list corresponding IDs at the same index. */
export function listFixtureIds({admin, centralWarehouseId, ...rows}: SyncFixture): string[] {
  const {company, user, installation} = admin;
  return [
    centralWarehouseId,
    user.vanWarehouseId!,
    ...[company, user, installation, ...Object.values(rows)].map(row => row.id),
  ];
}

let lastSequence = 0;

export function createSyncItem({installation, user}: TestMember, entity: SyncEntity, payload: unknown): SyncItem {
  const header = {id: createId(), sequence: ++lastSequence, recordId: createId(), createdAt: TEST_TIME.toISOString()};
  return {...header, installationId: installation.id, userId: user.id, entity, op: 'upsert', payload};
}

/** Throws unless the server answers 200. */
export async function pushSyncItems(uploader: TestMember, items: SyncItem[]): Promise<ItemResult[]> {
  const {status, body} = await uploader.sendRequest('post', '/sync/push', {epoch: uploader.epoch, items});
  if (status !== 200) {
    throw new Error(`status must be 200, got ${status}`);
  }
  return (body as PushResponse).results;
}

interface PayloadField {
  /** Such as `document.lines.0.productId`. */
  path: string;
  value: unknown;
  /** Returns a copy of the whole payload in which this field has `newValue`. */
  replaceValue(newValue: unknown): unknown;
}

/** Lists the fields of `node` at every depth. */
export function listPayloadFields(node: unknown): PayloadField[] {
  if (node === null || typeof node !== 'object') {
    return [];
  }
  return Object.entries(node).flatMap(([key, value]) => {
    const replaceValue = (newValue: unknown): unknown =>
      Array.isArray(node) ? node.with(Number(key), newValue) : {...node, [key]: newValue};
    const nestedFields = listPayloadFields(value).map(field => ({
      path: `${key}.${field.path}`,
      value: field.value,
      replaceValue: (newValue: unknown) => replaceValue(field.replaceValue(newValue)),
    }));
    return [{path: key, value, replaceValue}, ...nestedFields];
  });
}
