// Valid domain rows for tests. Each builder takes the fields that the test is about and fills in the rest.
import {
  createEmptyContent,
  createId,
  createInitialState,
  createInvoiceRecord,
  CUSTOMER_DEFAULTS,
  DEFAULT_CONFIG,
  deriveId,
  issueDocument,
  PRICE_LIST_ITEM_DEFAULTS,
  PRODUCT_DEFAULTS,
  type AccessContext,
  type ChainContext,
  type Company,
  type Config,
  type Customer,
  type DocumentContent,
  type DocumentType,
  type DocumentWithState,
  type DraftLine,
  type Installation,
  type InvoiceRecord,
  type IssueContext,
  type Payment,
  type PriceList,
  type PriceListItem,
  type Product,
  type RecordOptions,
  type Role,
  type SalesDocument,
  type StockOperation,
  type User,
  type Warehouse,
} from '@trajin/domain';

export const TEST_TIME = new Date('2027-01-08T09:00:00.000Z');
const TEST_INSTANT = TEST_TIME.toISOString();
const TEST_DATE = '2027-01-08';

/** The IDs that built rows refer to by default. buildCompany, buildUser and buildInstallation also use them as `id`. */
export const TEST_IDS = {
  company: deriveId('test', 'company'),
  user: deriveId('test', 'user'),
  installation: deriveId('test', 'installation'),
  van: deriveId('test', 'van'),
  customer: deriveId('test', 'customer'),
  product: deriveId('test', 'product'),
  priceList: deriveId('test', 'priceList'),
};

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: TEST_IDS.company,
    updatedAt: TEST_INSTANT,
    deleted: false,
    name: 'Distribuciones Ejemplo SL',
    taxId: 'B12345674',
    address: 'Calle Mayor 1\n28013 Madrid',
    phone: null,
    email: null,
    iban: null,
    mode: 'standalone',
    verifactu: true,
    seriesPrefix: 'A',
    defaultVat: '21',
    territory: 'mainland',
    timeZone: 'Europe/Madrid',
    createdAt: TEST_INSTANT,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: TEST_IDS.user,
    email: 'ana@example.com',
    name: 'Ana',
    role: 'admin',
    vanWarehouseId: TEST_IDS.van,
    active: true,
    ...overrides,
  };
}

export function buildInstallation(overrides: Partial<Installation> = {}): Installation {
  return {id: TEST_IDS.installation, number: 1, subSeries: 'A1', environment: 'test', ...overrides};
}

export function buildAccessContext(
  role: Role,
  mode: Company['mode'] = 'standalone',
  config: Partial<Config> = {},
): AccessContext {
  return {user: buildUser({role}), company: buildCompany({mode}), config: {...DEFAULT_CONFIG, ...config}};
}

export function buildWarehouse(overrides: Partial<Warehouse> = {}): Warehouse {
  return {
    id: createId(),
    updatedAt: TEST_INSTANT,
    deleted: false,
    name: 'Furgoneta 1',
    kind: 'van',
    externalId: null,
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    ...CUSTOMER_DEFAULTS,
    id: createId(),
    updatedAt: TEST_INSTANT,
    code: 'C001',
    name: 'Bar Ejemplo',
    taxId: '12345678Z',
    address: 'Calle de Toledo 2\n28005 Madrid',
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    ...PRODUCT_DEFAULTS,
    id: createId(),
    updatedAt: TEST_INSTANT,
    sku: 'P1',
    name: 'Café molido',
    vatRate: '21',
    basePrice: '10',
    ...overrides,
  };
}

export function buildPriceList(overrides: Partial<PriceList> = {}): PriceList {
  return {id: createId(), updatedAt: TEST_INSTANT, deleted: false, name: 'Hostelería', externalId: null, ...overrides};
}

export function buildPriceListItem(overrides: Partial<PriceListItem> = {}): PriceListItem {
  return {
    ...PRICE_LIST_ITEM_DEFAULTS,
    id: createId(),
    updatedAt: TEST_INSTANT,
    priceListId: TEST_IDS.priceList,
    productId: TEST_IDS.product,
    price: '9',
    ...overrides,
  };
}

/** By default 1 × 10.00 at 21% VAT: 12.10 gross. */
export function buildLine(overrides: Partial<DraftLine> = {}): DraftLine {
  return {
    id: createId(),
    productId: TEST_IDS.product,
    sku: 'P1',
    description: 'Café molido',
    unit: 'ud',
    packSize: null,
    tracksStock: true,
    qty: '1',
    unitPrice: '10',
    discountPct: '0',
    priceSource: 'basePrice',
    vatRate: '21',
    surchargeRate: '0',
    exemptionCode: null,
    lotNumber: null,
    source: null,
    ...overrides,
  };
}

export function buildContent(type: DocumentType, overrides: Partial<DocumentContent> = {}): DocumentContent {
  const {customerId = TEST_IDS.customer} = overrides;
  return {...createEmptyContent(type, customerId), lines: [buildLine()], ...overrides};
}

/** Issues `content` with the domain's rules, so its totals, number and snapshots are consistent. */
export function buildDocument(content: DocumentContent, context: Partial<IssueContext> = {}): SalesDocument {
  return issueDocument(content, {
    company: buildCompany(),
    customer: content.customerId === null ? null : buildCustomer({id: content.customerId}),
    sources: [],
    installation: buildInstallation(),
    userId: TEST_IDS.user,
    warehouseId: TEST_IDS.van,
    sequence: 1,
    now: TEST_TIME,
    ...context,
  });
}

/** `customerId: null` gives a simplified invoice. */
export function buildInvoice(
  content: Partial<DocumentContent> = {},
  context: Partial<IssueContext> = {},
): SalesDocument {
  return buildDocument(
    buildContent('invoice', {customerId: context.customer?.id ?? TEST_IDS.customer, ...content}),
    context,
  );
}

export function attachInitialState(document: SalesDocument): DocumentWithState {
  return {document, state: createInitialState(document)};
}

export function buildInvoiceRecord(
  invoice: SalesDocument,
  chain: Partial<ChainContext> = {},
  options: RecordOptions = {},
): InvoiceRecord {
  const installationId = invoice.installationId ?? TEST_IDS.installation;
  const defaults = {
    installationId,
    previousRecord: null,
    now: TEST_TIME,
    timeZone: 'Europe/Madrid',
    appVersion: '1.0.0',
  };
  return createInvoiceRecord(invoice, {...defaults, ...chain}, options);
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: createId(),
    kind: 'collection',
    customerId: TEST_IDS.customer,
    userId: TEST_IDS.user,
    amount: '10.00',
    changeAmount: '0.00',
    method: 'cash',
    at: TEST_INSTANT,
    date: TEST_DATE,
    allocations: [],
    reversedPaymentId: null,
    note: null,
    externalId: null,
    ...overrides,
  };
}

/** A cash collection of `amount`, all of it allocated to `invoice`. */
export function buildInvoicePayment(invoice: SalesDocument, amount: string = invoice.grossTotal): Payment {
  return buildPayment({
    customerId: invoice.customerId,
    amount,
    allocations: [{invoiceId: invoice.id, invoiceNumber: invoice.number, amount}],
  });
}

export function buildStockOperation(overrides: Partial<StockOperation> = {}): StockOperation {
  return {
    id: createId(),
    kind: 'load',
    userId: TEST_IDS.user,
    at: TEST_INSTANT,
    date: TEST_DATE,
    warehouseId: TEST_IDS.van,
    counterpartWarehouseId: null,
    note: null,
    lines: [{productId: TEST_IDS.product, qty: '20'}],
    ...overrides,
  };
}
