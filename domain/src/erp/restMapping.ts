// What the generic REST connector can be told about an API. docs/erp.md has a worked example.
import * as v from 'valibot';
import {createIntegerSchema, createTextSchema} from '../schemas/fields.ts';

export const REST_RESOURCES = [
  'customers',
  'taxes',
  'products',
  'priceLists',
  'prices',
  'stock',
  'openInvoices',
  'orders',
  'deliveryNotes',
  'returnNotes',
  'invoices',
  'payments',
  'cancellations',
] as const;
export type RestResource = (typeof REST_RESOURCES)[number];

export const REST_FIELDS = {
  customer: [
    'id',
    'reference',
    'code',
    'name',
    'tradeName',
    'taxId',
    'address',
    'deliveryAddress',
    'phone',
    'email',
    'priceListId',
    'paymentDays',
    'creditLimit',
    'appliesSurcharge',
    'active',
  ],
  tax: ['id', 'vatRate'],
  product: [
    'id',
    'sku',
    'name',
    'basePrice',
    'vatRate',
    'exemptionCode',
    'unit',
    'barcode',
    'family',
    'packSize',
    'tracksStock',
    'active',
  ],
  priceList: ['id', 'name'],
  price: ['priceListId', 'productId', 'price', 'discountPct', 'minQty', 'validFrom', 'validTo'],
  stock: ['productId', 'qty'],
  document: [
    'id',
    'reference',
    'number',
    'customerId',
    'date',
    'grossTotal',
    'lines',
    'type',
    'invoiceType',
    'dueDate',
    'deliveryDate',
    'notes',
    'sourceIds',
    'sourceType',
    'netTotal',
    'vatTotal',
    'surchargeTotal',
    'openTotal',
    'delivered',
    'cancelled',
  ],
  line: [
    'productId',
    'sku',
    'description',
    'qty',
    'unitPrice',
    'discountPct',
    'vatRate',
    'surchargeRate',
    'exemptionCode',
    'lotNumber',
    'movesStock',
    'orderId',
  ],
  payment: ['reference', 'kind', 'customerId', 'date', 'amount', 'method', 'allocations', 'reversedReference'],
  allocation: ['invoiceId', 'amount'],
  cancellation: ['reference', 'documentId', 'type', 'number', 'date'],
} as const;
export type RestRecordType = keyof typeof REST_FIELDS;
export type RestField<Type extends RestRecordType = RestRecordType> = (typeof REST_FIELDS)[Type][number];
export const REST_RECORD_TYPES = Object.keys(REST_FIELDS) as RestRecordType[];

const REQUIRED_FIELDS: {[Type in RestRecordType]: RestField<Type>[]} = {
  customer: ['id', 'name'],
  tax: ['id', 'vatRate'],
  product: ['id', 'name', 'basePrice', 'vatRate'],
  priceList: ['id', 'name'],
  price: ['priceListId', 'productId', 'price'],
  stock: ['productId', 'qty'],
  document: ['id', 'reference', 'number', 'customerId', 'date', 'grossTotal', 'lines'],
  line: ['qty', 'unitPrice'],
  payment: ['reference', 'amount', 'allocations'],
  allocation: ['invoiceId', 'amount'],
  cancellation: ['reference', 'documentId'],
};

export const REST_PAGING_STYLES = ['pageFromOne', 'pageFromZero', 'offset', 'cursor', 'none'] as const;

/** Property names joined by dots, such as `billing.address`. */
const fieldPathSchema = v.pipe(createTextSchema(100), v.regex(/^[^.\s]+(\.[^.\s]+)*$/, 'invalidFieldPath'));
const parameterSchema = createTextSchema(100);

/** Stays under the connection's URL: before the query string there is no dot segment, escape or backslash. */
const resourcePathSchema = v.pipe(
  createTextSchema(250),
  v.regex(/^(\/[\w$(~-][\w$()'=,.~-]*)+\/?(\?[^#]*)?$/, 'invalidResourcePath'),
);

type FieldPaths = Record<string, string | null>;

function mapRecordTypes<Value>(getValue: (type: RestRecordType) => Value): Record<RestRecordType, Value> {
  return Object.fromEntries(REST_RECORD_TYPES.map(type => [type, getValue(type)])) as Record<RestRecordType, Value>;
}

function createFieldPathsSchema(type: RestRecordType): v.GenericSchema<FieldPaths> {
  return v.object({
    ...v.entriesFromList(REST_FIELDS[type], v.nullable(fieldPathSchema)),
    ...v.entriesFromList(REQUIRED_FIELDS[type], fieldPathSchema),
  });
}

export const restMappingSchema = v.object({
  authHeader: v.pipe(
    parameterSchema,
    v.regex(/^(?!(host|connection|content-.*|transfer-encoding)$)[\w-]+$/i, 'invalidValue'),
  ),
  /** The word before the key in the header, such as `Bearer`. */
  authScheme: v.nullable(v.pipe(parameterSchema, v.regex(/^[\w-]+$/, 'invalidValue'))),
  /** Where a response holds its list of records. Null if the response is the list. */
  listPath: v.nullable(fieldPathSchema),
  /** Where a response holds its single record. Null if the response is the record. */
  recordPath: v.nullable(fieldPathSchema),
  pagingStyle: v.picklist(REST_PAGING_STYLES),
  pageParameter: parameterSchema,
  pageSizeParameter: parameterSchema,
  pageSize: createIntegerSchema(1, 5000),
  nextCursorPath: fieldPathSchema,
  changedSinceParameter: v.nullable(parameterSchema),
  referenceParameter: parameterSchema,
  /** Null for a resource that the ERP lacks. */
  paths: v.object({
    ...v.entriesFromList(REST_RESOURCES, v.nullable(resourcePathSchema)),
    customers: resourcePathSchema,
    products: resourcePathSchema,
  }),
  /** Null for a field that the ERP lacks. */
  fields: v.object(mapRecordTypes(createFieldPathsSchema)),
});
export type RestMapping = v.InferOutput<typeof restMappingSchema>;

export const DEFAULT_REST_MAPPING: RestMapping = {
  authHeader: 'Authorization',
  authScheme: 'Bearer',
  listPath: 'data',
  recordPath: null,
  pagingStyle: 'pageFromOne',
  pageParameter: 'page',
  pageSizeParameter: 'limit',
  pageSize: 500,
  nextCursorPath: 'nextCursor',
  changedSinceParameter: null,
  referenceParameter: 'reference',
  paths: {
    customers: '/customers',
    taxes: null,
    products: '/products',
    priceLists: '/price-lists',
    prices: '/prices',
    stock: '/stock',
    openInvoices: '/invoices?status=open',
    orders: '/orders',
    deliveryNotes: '/delivery-notes',
    returnNotes: '/return-notes',
    invoices: '/invoices',
    payments: '/payments',
    cancellations: '/cancellations',
  },
  fields: mapRecordTypes(type => Object.fromEntries(REST_FIELDS[type].map(field => [field, field]))),
};
