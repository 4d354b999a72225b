import {DEFAULT_IMPORT_OPTIONS} from '@trajin/domain';
import {
  buildCustomer,
  buildPriceList,
  buildPriceListItem,
  buildProduct,
  buildWarehouse,
} from '../../../../dev/testing/builders.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {runCompanyTransaction} from '../../database/companyScope.ts';
import {findRows, saveRows} from '../../database/syncedRows.ts';
import {parseFile} from '../parsing/parseFile.ts';
import {planImport} from './planImport.ts';

let server, scope;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  const {companyId} = await server.createCompany({defaultVat: '10'});
  scope = {database: server.context.database, companyId, now: new Date()};
});
afterAll(() => server.stop());

async function storeRow(table, row) {
  await runCompanyTransaction(server.context, scope.companyId, writeScope => saveRows(writeScope, table, [row]));
  return row;
}

async function planCsv(kind, text) {
  return planImport(scope, kind, await parseFile({kind, content: Buffer.from(text), options: DEFAULT_IMPORT_OPTIONS}));
}

describe('products', () => {
  test('a new product takes the default VAT of the company', async () => {
    const plan = await planCsv('products', 'sku;name;price\nP1;Café;2');

    expect(plan.records.products).toMatchObject([{sku: 'P1', vatRate: '10', unit: 'ud', active: true}]);
  });

  test('an update keeps the fields that are absent or empty in the file', async () => {
    const {id} = await storeRow('products', buildProduct({name: 'Café', barcode: '8412345678905'}));

    const plan = await planCsv('products', 'sku;price;ean\nP1;12;');

    expect(plan.records.products).toMatchObject([
      {id, name: 'Café', basePrice: '12', vatRate: '21', barcode: '8412345678905'},
    ]);
  });

  test('an unchanged product is not written', async () => {
    await storeRow('products', buildProduct({basePrice: '10'}));

    expect(await planCsv('products', 'sku;price\nP1;10,00')).toMatchObject({
      counts: {unchanged: 1},
      records: {products: []},
    });
  });

  test('the SKU of a deleted product creates a new one', async () => {
    await storeRow('products', buildProduct({deleted: true}));

    expect((await planCsv('products', 'sku;name;price\nP1;Té;2')).counts.created).toBe(1);
  });

  test('a positive VAT rate ends an exemption', async () => {
    await storeRow('products', buildProduct({vatRate: '0', exemptionCode: 'E1'}));

    expect((await planCsv('products', 'sku;vat\nP1;21')).records.products).toMatchObject([{exemptionCode: null}]);
  });

  test.each([
    ['name;price\nCafé;2', ['sku']],
    ['sku;price\nP1;2', ['name']],
  ])('the file %j lacks the columns %j', async (text, expectedFields) => {
    expect([...(await planCsv('products', text)).missingFields]).toEqual(expectedFields);
  });
});

describe('customers', () => {
  test('the address parts are joined', async () => {
    const plan = await planCsv(
      'customers',
      'código;nombre;dirección;cp;población;provincia\n1;Bar;Calle Mayor 1;8201;Sabadell;Barcelona',
    );

    expect(plan.records.customers[0].address).toBe('Calle Mayor 1\n08201 Sabadell (Barcelona)');
  });

  test.each(['code;city\nC001;Madrid', 'code;address\nC001;Plaza 2'])(
    'the partial address of %j erases nothing',
    async text => {
      await storeRow('customers', buildCustomer({address: 'Plaza 2\n28005 Madrid'}));

      expect((await planCsv('customers', text)).counts.unchanged).toBe(1);
    },
  );

  test('a price list is found regardless of case and accents', async () => {
    const {id} = await storeRow('priceLists', buildPriceList({name: 'Hostelería'}));

    expect((await planCsv('customers', 'code;name;tarifa\n1;Bar;HOSTELERIA')).records.customers[0].priceListId).toBe(
      id,
    );
  });

  test('a code that two customers share is reported', async () => {
    await storeRow('customers', buildCustomer());
    await storeRow('customers', buildCustomer());

    expect((await planCsv('customers', 'code;name\nC001;Bar')).errors).toMatchObject([{code: 'severalMatches'}]);
  });
});

describe('customers without codes', () => {
  test.each(['nombre;nif\nBar Sol;\nBar Luna;', 'código;nombre\n;Bar Sol\n;Bar Luna'])(
    'the new customers of %j get unused codes',
    async text => {
      await storeRow('customers', buildCustomer({code: 'IMP-00001', deleted: true}));

      expect((await planCsv('customers', text)).records.customers).toMatchObject([
        {code: 'IMP-00002', name: 'Bar Sol'},
        {code: 'IMP-00003', name: 'Bar Luna'},
      ]);
    },
  );

  test('a row updates the customer with its legal name', async () => {
    const {id} = await storeRow('customers', buildCustomer({name: 'Café Sol'}));

    const plan = await planCsv('customers', 'nombre;teléfono\nCAFE SOL;600123456');

    expect(plan.records.customers).toMatchObject([{id, code: 'C001', phone: '600123456'}]);
  });

  test('a stored customer with the same name and another tax ID is reported', async () => {
    await storeRow('customers', buildCustomer({name: 'José García', taxId: '12345678Z'}));

    const plan = await planCsv('customers', 'nombre;nif\nJosé García;87654321X');

    expect(plan.errors).toMatchObject([{rowNumber: 2, code: 'ambiguousName'}]);
  });

  test('a repeated name is reported', async () => {
    const plan = await planCsv('customers', 'nombre;nif\nBar Sol;\nBAR SOL;');

    expect(plan.errors).toMatchObject([{rowNumber: 3, code: 'duplicateName', firstRowNumber: 2}]);
  });

  test('an empty code among filled ones is reported', async () => {
    const plan = await planCsv('customers', 'código;nombre\n1;Bar Sol\n;Bar Luna');

    expect(plan.errors).toMatchObject([{rowNumber: 3, field: 'code', code: 'required'}]);
  });
});

describe('prices', () => {
  test('a new price list is created once, even across batches', async () => {
    await storeRow('products', buildProduct());
    const tiers = Array.from({length: 2001}, (_, minQty) => `Bares;P1;9;${minQty}`);

    const plan = await planCsv('prices', ['tarifa;sku;precio;cantidad mínima', ...tiers].join('\n'));

    expect(plan.records.priceLists).toMatchObject([{name: 'Bares'}]);
  });

  test('a row updates the item of its own tier', async () => {
    const {id: productId} = await storeRow('products', buildProduct());
    const {id: priceListId} = await storeRow('priceLists', buildPriceList({name: 'Bares'}));
    await storeRow('priceListItems', buildPriceListItem({productId, priceListId}));
    const {id} = await storeRow(
      'priceListItems',
      buildPriceListItem({productId, priceListId, minQty: '6.0', discountPct: '5'}),
    );

    const plan = await planCsv('prices', 'tarifa;sku;precio;cantidad mínima\nBares;P1;7;6');

    expect(plan.records.priceListItems).toMatchObject([{id, price: '7', discountPct: '5'}]);
  });
});

describe('stock', () => {
  test('a row moves the difference from the current level of its warehouse', async () => {
    const {id: productId} = await storeRow('products', buildProduct());
    const {id: warehouseId} = await storeRow('warehouses', buildWarehouse({name: 'Ruta norte'}));
    await storeRow('stockLevels', {id: `${warehouseId}:${productId}`, warehouseId, productId, qty: '30'});

    const plan = await planCsv('stock', 'sku;stock;almacén\nP1;25,5;ruta norte');

    expect([...plan.stockDifferences.values()]).toEqual([{warehouseId, productId, qty: '-4.5'}]);
  });

  test('naming the central warehouse in one row and implying it in another is reported', async () => {
    await storeRow('products', buildProduct());
    const [{name}] = await findRows(scope, 'warehouses', {kind: 'central'});

    expect((await planCsv('stock', `sku;stock;almacén\nP1;5;\nP1;5;${name}`)).errors).toMatchObject([
      {rowNumber: 3, code: 'duplicateStockLevel'},
    ]);
  });
});

test.each([
  ['products', 'sku;vat\nP1;16', 'invalidTaxRate'],
  ['products', 'sku;name;price\nP2;;1', 'requiredForNewRecord'],
  ['customers', 'code;name;tarifa\n1;Bar;Mayoristas', 'unknownPriceList'],
  ['prices', 'tarifa;sku;precio\nBares;P2;1', 'unknownProduct'],
  ['prices', 'tarifa;sku;precio;desde;hasta\nBares;P1;1;2027-02-01;2027-01-01', 'endBeforeStart'],
  ['prices', 'tarifa;sku;precio;por cada\nBares;P1;1;10', 'required'],
  ['stock', 'sku;stock\nP1;5', 'stockNotTracked'],
  ['stock', 'sku;stock;almacén\nP1;0;Nave 2', 'unknownWarehouse'],
])('the %s file %j has the error %s', async (kind, text, code) => {
  await storeRow('products', buildProduct({sku: 'P1', tracksStock: false}));

  expect((await planCsv(kind, text)).errors).toMatchObject([{rowNumber: 2, code}]);
});
