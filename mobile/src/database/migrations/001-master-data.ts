const MASTER_COLUMNS =
  'id TEXT PRIMARY KEY, version INTEGER NOT NULL DEFAULT 0, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL';

// SQLite's lower() and NOCASE cover ASCII only, which would sort "Álvarez" after "Zamora".
const SORT_REPLACEMENTS = {
  Á: 'a',
  É: 'e',
  Í: 'i',
  Ó: 'o',
  Ú: 'u',
  Ñ: 'n~',
  á: 'a',
  é: 'e',
  í: 'i',
  ó: 'o',
  ú: 'u',
  ñ: 'n~',
};

function defineSortKey(nameExpression: string): string {
  const expression = Object.entries(SORT_REPLACEMENTS).reduce(
    (inner, [letter, replacement]) => `replace(${inner}, '${letter}', '${replacement}')`,
    `lower(${nameExpression})`,
  );
  return `sortKey TEXT AS (${expression}) STORED`;
}

export const MASTER_DATA_STATEMENTS = [
  `CREATE TABLE companies (
     ${MASTER_COLUMNS}, name TEXT NOT NULL, taxId TEXT NOT NULL, address TEXT NOT NULL, phone TEXT, email TEXT,
     iban TEXT, mode TEXT NOT NULL, verifactu INTEGER NOT NULL, seriesPrefix TEXT NOT NULL, defaultVat TEXT NOT NULL,
     territory TEXT NOT NULL, timeZone TEXT NOT NULL, createdAt TEXT NOT NULL
   )`,
  `CREATE TABLE configEntries (${MASTER_COLUMNS}, value TEXT)`,
  `CREATE TABLE users (
     id TEXT PRIMARY KEY, version INTEGER NOT NULL DEFAULT 0, email TEXT, name TEXT NOT NULL, role TEXT NOT NULL,
     vanWarehouseId TEXT, active INTEGER NOT NULL
   )`,
  `CREATE TABLE warehouses (${MASTER_COLUMNS}, name TEXT NOT NULL, kind TEXT NOT NULL, externalId TEXT)`,
  `CREATE TABLE customers (
     ${MASTER_COLUMNS}, ${defineSortKey('coalesce(tradeName, name)')}, code TEXT NOT NULL, name TEXT NOT NULL,
     tradeName TEXT, taxId TEXT, address TEXT, deliveryAddress TEXT, phone TEXT, email TEXT, notes TEXT, lat REAL,
     lng REAL, priceListId TEXT, paymentDays INTEGER NOT NULL, creditLimit TEXT, appliesSurcharge INTEGER NOT NULL,
     invoicingMode TEXT NOT NULL, externalId TEXT
   )`,
  'CREATE INDEX customersByName ON customers (sortKey)',
  'CREATE INDEX customersByPriceList ON customers (priceListId, deleted)',
  'CREATE INDEX customersByCode ON customers (code)',
  `CREATE TABLE products (
     ${MASTER_COLUMNS}, ${defineSortKey('name')}, sku TEXT NOT NULL, name TEXT NOT NULL, unit TEXT NOT NULL,
     vatRate TEXT NOT NULL, exemptionCode TEXT, basePrice TEXT NOT NULL, active INTEGER NOT NULL,
     tracksStock INTEGER NOT NULL, barcode TEXT, family TEXT, packSize TEXT, externalId TEXT
   )`,
  'CREATE INDEX productsByName ON products (sortKey)',
  'CREATE INDEX deletedProducts ON products (id) WHERE deleted = 1',
  'CREATE INDEX productsBySku ON products (sku)',
  'CREATE INDEX productsByBarcode ON products (barcode) WHERE barcode IS NOT NULL',
  'CREATE INDEX productsByFamily ON products (family, deleted, sortKey) WHERE family IS NOT NULL',
  `CREATE TABLE priceLists (${MASTER_COLUMNS}, name TEXT NOT NULL, externalId TEXT)`,
  `CREATE TABLE priceListItems (
     ${MASTER_COLUMNS}, priceListId TEXT NOT NULL, productId TEXT NOT NULL, price TEXT NOT NULL,
     discountPct TEXT NOT NULL, minQty TEXT NOT NULL, validFrom TEXT, validTo TEXT, buyQty TEXT, freeQty TEXT
   )`,
  'CREATE INDEX priceListItemsByProduct ON priceListItems (priceListId, productId, deleted)',
  `CREATE TABLE routes (
     ${MASTER_COLUMNS}, name TEXT NOT NULL, userId TEXT, weekdays TEXT NOT NULL, customerIds TEXT NOT NULL
   )`,
  `CREATE TABLE drafts (${MASTER_COLUMNS}, userId TEXT NOT NULL, installationId TEXT NOT NULL, content TEXT NOT NULL)`,
  `CREATE TABLE alerts (
     ${MASTER_COLUMNS}, kind TEXT NOT NULL, subjectId TEXT NOT NULL, details TEXT NOT NULL, resolvedAt TEXT
   )`,
];
