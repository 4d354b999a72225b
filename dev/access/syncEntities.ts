import {
  createId,
  createRectification,
  createSettlement,
  getCancellationId,
  getReversalFields,
  type SyncEntity,
} from '@trajin/domain';
import {
  attachInitialState,
  buildDocument,
  buildInvoiceRecord,
  buildPriceListItem,
  buildStockOperation,
  buildWarehouse,
  TEST_TIME,
} from '../testing/builders.ts';
import {buildDayClosingInput} from '../testing/paymentBuilders.ts';
import type {SyncFixture} from './syncFixture.ts';

/** One row of server/src/sync/entityAccess.test.ts. */
interface EntityCase {
  /** Returns a payload that the fixture's admin may push. If the entity has an admin-only action, it is that action. */
  buildPayload(fixture: SyncFixture): object;
  /** The refusal when a seller does the same; null if sellers may. */
  sellerErrorCode: string | null;
}

const EDIT_FIELDS = {updatedAt: TEST_TIME.toISOString(), deleted: false};
/** Above every stored version, so that only access rules can refuse an edit. */
const BASE_VERSION = 1_000_000;

function buildEdit(row: object): object {
  return {edits: [{baseVersion: BASE_VERSION, row: {...EDIT_FIELDS, ...row}}]};
}

function buildEventFields({admin, invoice}: SyncFixture): {userId: string; at: string; date: string; note: null} {
  return {userId: admin.user.id, at: invoice.confirmedAt, date: invoice.date, note: null};
}

export const SYNC_ENTITY_CASES: Record<SyncEntity, EntityCase> = {
  companies: {
    buildPayload: ({admin}) => buildEdit({...admin.company, phone: '910000000'}),
    sellerErrorCode: 'forbidden',
  },
  configEntries: {
    buildPayload: () => buildEdit({id: 'maxSellerDiscountPct', value: '50'}),
    sellerErrorCode: 'forbidden',
  },
  warehouses: {
    buildPayload: ({admin}) => buildEdit(buildWarehouse({id: admin.user.vanWarehouseId!})),
    sellerErrorCode: 'forbidden',
  },
  customers: {buildPayload: ({customer}) => buildEdit({...customer, deleted: true}), sellerErrorCode: 'readOnlyField'},
  products: {buildPayload: ({product}) => buildEdit({...product, basePrice: '1'}), sellerErrorCode: 'forbidden'},
  priceLists: {buildPayload: ({priceList}) => buildEdit({...priceList, name: 'Bares'}), sellerErrorCode: 'forbidden'},
  priceListItems: {
    buildPayload: ({priceList, product}) =>
      buildEdit(buildPriceListItem({priceListId: priceList.id, productId: product.id})),
    sellerErrorCode: 'forbidden',
  },
  routes: {
    buildPayload: ({admin, customer}) =>
      buildEdit({id: createId(), name: 'Centro', userId: admin.user.id, weekdays: [1], customerIds: [customer.id]}),
    sellerErrorCode: 'forbidden',
  },
  drafts: {buildPayload: ({draft}) => buildEdit(draft), sellerErrorCode: 'forbidden'},
  alerts: {buildPayload: ({alert}) => buildEdit({...alert, resolvedAt: alert.updatedAt}), sellerErrorCode: 'forbidden'},
  documents: {
    buildPayload({admin: {company, installation, user}, customer, invoice}) {
      const source = attachInitialState(invoice);
      const content = createRectification(source, {reason: 'returnedGoods', returnCondition: 'saleable'});
      const document = buildDocument(content, {
        company,
        customer,
        installation,
        sources: [source],
        userId: user.id,
        warehouseId: user.vanWarehouseId,
      });
      return {document, record: buildInvoiceRecord(document)};
    },
    sellerErrorCode: 'forbidden',
  },
  cancellations: {
    buildPayload: fixture => ({
      cancellation: {
        ...buildEventFields(fixture),
        id: getCancellationId(fixture.invoice.id),
        documentId: fixture.invoice.id,
      },
      record: buildInvoiceRecord(fixture.invoice, {}, {kind: 'cancellation'}),
    }),
    sellerErrorCode: 'forbidden',
  },
  invoiceRecords: {
    buildPayload: ({invoice}) => ({record: buildInvoiceRecord(invoice, {}, {kind: 'amendment'})}),
    sellerErrorCode: 'forbidden',
  },
  payments: {
    buildPayload: ({payment}) => ({payment: {...payment, ...getReversalFields(payment)}}),
    sellerErrorCode: 'forbidden',
  },
  visits: {
    buildPayload: fixture => ({
      visit: {...buildEventFields(fixture), id: createId(), customerId: fixture.customer.id, outcome: 'closed'},
    }),
    sellerErrorCode: null,
  },
  stockOperations: {
    buildPayload: ({admin, centralWarehouseId, product}) => ({
      stockOperations: [
        buildStockOperation({
          kind: 'receive',
          userId: admin.user.id,
          warehouseId: centralWarehouseId,
          lines: [{productId: product.id, qty: '5'}],
        }),
      ],
    }),
    sellerErrorCode: 'forbidden',
  },
  settlements: {
    buildPayload(fixture) {
      const van = {
        warehouseId: fixture.admin.user.vanWarehouseId!,
        unloadWarehouseId: fixture.centralWarehouseId,
        expectedStock: [{productId: fixture.product.id, description: 'Café', unit: 'ud', expectedQty: '3'}],
      };
      const input = buildDayClosingInput({countedProducts: [], unloadsVan: true});
      return createSettlement(
        input,
        {payments: [fixture.payment], salesTotal: '12.10', van},
        buildEventFields(fixture),
      );
    },
    sellerErrorCode: 'ownershipMismatch',
  },
};
