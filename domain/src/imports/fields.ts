export const IMPORT_KINDS = ['products', 'prices', 'customers', 'stock'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_LIMITS = {
  fileBytes: 20 * 1024 * 1024,
  unzippedBytes: 200 * 1024 * 1024,
  rowCount: 100_000,
  columnCount: 200,
} as const;

/** The fields that a column can be matched to. */
export const IMPORT_FIELDS = {
  customers: [
    'code',
    'name',
    'tradeName',
    'taxId',
    'address',
    'postalCode',
    'city',
    'province',
    'deliveryAddress',
    'phone',
    'email',
    'priceList',
    'paymentDays',
    'creditLimit',
    'appliesSurcharge',
    'notes',
  ],
  products: ['sku', 'name', 'basePrice', 'vatRate', 'unit', 'family', 'barcode', 'packSize', 'active', 'tracksStock'],
  prices: ['priceList', 'sku', 'price', 'discountPct', 'minQty', 'validFrom', 'validTo', 'buyQty', 'freeQty'],
  stock: ['sku', 'qty', 'warehouse'],
} as const satisfies Record<ImportKind, readonly string[]>;
export type ImportField<Kind extends ImportKind = ImportKind> = (typeof IMPORT_FIELDS)[Kind][number];

const REQUIRED_IMPORT_FIELDS: Record<ImportKind, ImportField[]> = {
  customers: ['code'],
  products: ['sku'],
  prices: ['priceList', 'sku'],
  stock: ['sku', 'qty'],
};

interface MatchedColumn {
  field: ImportField | null;
  /** Empty if the whole column is. */
  sampleValue: string;
}

/** A customer file without any code identifies its customers by legal name. */
export function isImportKeyedByName(kind: ImportKind, columns: readonly MatchedColumn[]): boolean {
  return kind === 'customers' && !columns.some(({field, sampleValue}) => field === 'code' && sampleValue !== '');
}

/** Returns the fields that every row needs. */
export function listRequiredImportFields(kind: ImportKind, columns: readonly MatchedColumn[]): ImportField[] {
  return isImportKeyedByName(kind, columns) ? ['name'] : REQUIRED_IMPORT_FIELDS[kind];
}

/** A row needs these fields to create a record, but not to update one. */
export const CREATION_IMPORT_FIELDS: Record<ImportKind, ImportField[]> = {
  customers: ['name'],
  products: ['name', 'basePrice'],
  prices: ['price'],
  stock: [],
};
