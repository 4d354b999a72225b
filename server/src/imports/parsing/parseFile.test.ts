import {DEFAULT_IMPORT_OPTIONS} from '@trajin/domain';
import {strFromU8, unzipSync, zipSync} from 'fflate';
import {buildWorkbook} from '../../../../dev/testing/importFiles.ts';
import {parseFile} from './parseFile.ts';

const HEADERS = ['Referencia', 'Nombre', 'Precio', 'IVA'];
const EXPECTED_VALUES = {sku: '0045120', name: 'Café Muñoz', basePrice: '2480.75', vatRate: '21'};

function parseProducts(content, options = {}) {
  return parseFile({kind: 'products', content: Buffer.from(content), options: {...DEFAULT_IMPORT_OPTIONS, ...options}});
}

async function parseValues(content, options) {
  return (await parseProducts(content, options)).rows.map(row => row.values);
}

async function parseErrors(content) {
  return (await parseProducts(content)).rows.flatMap(row => row.errors);
}

describe('a CSV file', () => {
  test.each([
    ['commas', 'sku,name,price,vat\n0045120,Café Muñoz,2480.75,21'],
    ['tabs', 'sku\tname\tprice\tvat\n0045120\tCafé Muñoz\t2480,75\t21\n'],
    ['quoted decimal commas', '"sku", "name", "price", "vat"\n"0045120", "Café Muñoz", "2480,75", "21"\n'],
    ['a byte-order mark', '\ufeffsku;name;price;vat\n0045120;Café Muñoz;2480,75;21\n'],
    [
      'Windows-1252',
      Buffer.from('Código;Descripción;Precio;IVA\r\n0045120;Café Muñoz;2.480,75 \x80;21%\r\n', 'latin1'),
    ],
    [
      'a title and empty rows',
      'Artículos, enero de 2027;;;\n\nsku;name;price;vat\n;;;\n0045120;Café Muñoz;2480,75;21\n;;;\n',
    ],
    ['a repeated header', 'sku;name;price;vat\n0045120;Café Muñoz;2480,75;21\nsku;name;price;vat\n'],
    ['a row of totals', 'sku;name;price;vat\n0045120;Café Muñoz;2480,75;21\nTotal;;2480,75;\n'],
  ])('with %s gives the same values', async (_description, content) => {
    expect(await parseValues(content)).toEqual([EXPECTED_VALUES]);
  });

  test('with tabs keeps the position of the cells after an empty one', async () => {
    expect(await parseValues('sku\tname\tprice\nA1\t\t2\n')).toEqual([{sku: 'A1', basePrice: '2'}]);
  });

  test('keeps an inch mark inside a value', async () => {
    expect(await parseValues('sku;name\nA1;Tubo 1/2" cobre\n')).toEqual([{sku: 'A1', name: 'Tubo 1/2" cobre'}]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const errors = await parseErrors('Tarifa\n\nsku;name;price\nA1;"Two\nlines";2\nA2;Té;1.234\n');

    expect(errors).toEqual([{rowNumber: 5, field: 'basePrice', value: '1.234', code: 'ambiguousNumber'}]);
  });

  test('reports a row that an unquoted decimal comma has shifted', async () => {
    expect(await parseErrors('sku,name,price\nA1,Café,2,50\n')).toEqual([
      {rowNumber: 2, field: null, value: '50', code: 'extraCells'},
    ]);
  });

  test('reports a repeated SKU with its first row', async () => {
    expect(await parseErrors('sku;price\nA1;1\nA2;2\nA1;3\n')).toMatchObject([
      {rowNumber: 4, code: 'duplicateRow', firstRowNumber: 2},
    ]);
  });

  test('reports a row without a SKU', async () => {
    expect(await parseErrors('sku;price\n;1\n')).toMatchObject([{rowNumber: 2, field: 'sku', code: 'required'}]);
  });

  test('with an unclosed quote is refused with its row', async () => {
    await expect(parseProducts('sku;name\nA1;Café\nA2;"Té\nA3;Sal\n')).rejects.toMatchObject({
      code: 'importMalformedCsv',
      details: {rowNumber: 3},
    });
  });

  test('follows the columns that the admin chose', async () => {
    expect(await parseValues('sku;price;neto\nA1;1;2\n', {columnFields: ['sku', null, 'basePrice']})).toEqual([
      {sku: 'A1', basePrice: '2'},
    ]);
  });

  test.each([[['sku', 'sku']], [['sku', 'creditLimit']]])('refuses the columns %j', async columnFields => {
    await expect(parseProducts('sku;price\nA1;1\n', {columnFields})).rejects.toMatchObject({code: 'invalidInput'});
  });
});

describe('a workbook', () => {
  test('gives the values that its number formats show', async () => {
    const row = [
      {t: 'n', v: 45120, z: '0000000'},
      'Café Muñoz',
      {t: 'n', v: 2480.75, z: '#,##0.00 "€"'},
      {t: 'n', v: 0.21, z: '0%'},
    ];

    expect(await parseValues(buildWorkbook({Hoja1: [['Tarifa 2027'], [], HEADERS, row]}))).toEqual([EXPECTED_VALUES]);
  });

  test('does not scale a number whose % sign is a label', async () => {
    const content = buildWorkbook({
      Hoja1: [
        ['sku', 'vat'],
        ['A1', {t: 'n', v: 21, z: '0"%"'}],
      ],
    });

    expect(await parseValues(content)).toEqual([{sku: 'A1', vatRate: '21'}]);
  });

  test.each([
    [1.234, '1.234'],
    [0.1 + 0.2, '0.3'],
  ])('gives the number cell %d as %s', async (price, basePrice) => {
    const content = buildWorkbook({
      Hoja1: [
        ['sku', 'price'],
        ['A1', price],
      ],
    });

    expect(await parseValues(content, {decimalSeparator: 'comma'})).toEqual([{sku: 'A1', basePrice}]);
  });

  test('reports an error cell instead of taking it as empty', async () => {
    const content = buildWorkbook({
      Hoja1: [
        ['sku', 'price'],
        ['A1', {t: 'e', v: 0x2a}],
      ],
    });

    expect(await parseErrors(content)).toMatchObject([{rowNumber: 2, field: 'basePrice', code: 'formulaError'}]);
  });

  test('is read from the visible sheet whose headers fit', async () => {
    const content = buildWorkbook(
      {Portada: [['Catálogo']], Antigua: [HEADERS, ['A0']], Productos: [HEADERS, ['A1']]},
      'Antigua',
    );

    expect((await parseProducts(content)).layout).toMatchObject({
      sheetName: 'Productos',
      sheetNames: ['Portada', 'Productos'],
    });
  });

  test('is read from the sheet that the admin chose', async () => {
    const content = buildWorkbook({Bebidas: [HEADERS, ['A1']], Conservas: [HEADERS, ['B1']]});

    expect(await parseValues(content, {sheetName: 'Conservas'})).toEqual([{sku: 'B1'}]);
  });
});

test('reads a lone dash in a text column as empty', async () => {
  expect(await parseValues('sku;ean\nA1;-')).toEqual([{sku: 'A1'}]);
});

test('reports a lone dash in a number column, where it can mean zero', async () => {
  expect(await parseErrors('sku;price\nA1;-')).toMatchObject([{field: 'basePrice', code: 'invalidNumber'}]);
});

describe('limits', () => {
  function buildCsv(rowCount) {
    return ['sku;price', ...Array.from({length: rowCount}, (_, index) => `A${index};`)].join('\n');
  }

  /** Overwrites the size that the central directory of `archive` declares for the entry `path`. */
  function setDeclaredSize(archive, path, size) {
    const content = Buffer.from(archive);
    const bytesFromSizeToPath = 22;
    content.writeUInt32LE(size, content.lastIndexOf(path) - bytesFromSizeToPath);
    return content;
  }

  /** Each sheet has one cell, at row 60,000 and column 200. */
  function buildSparseWorkbook() {
    const files = unzipSync(buildWorkbook({Hoja1: [[1]], Hoja2: [[1]]}));
    for (const path of ['xl/worksheets/sheet1.xml', 'xl/worksheets/sheet2.xml']) {
      files[path] = Buffer.from(
        strFromU8(files[path]).replace('<row r="1"><c r="A1"', '<row r="60000"><c r="GR60000"'),
      );
    }
    return zipSync(files);
  }

  test('accepts 100,000 rows', async () => {
    expect((await parseProducts(buildCsv(100_000))).rows).toHaveLength(100_000);
  });

  test.each([
    ['100,001 rows', () => buildCsv(100_001), 'importTooManyRows'],
    ['201 CSV columns', () => `sku${';'.repeat(200)}\nA1`, 'importTooManyColumns'],
    ['201 sheet columns', () => buildWorkbook({Hoja1: [Array(201).fill('a')]}), 'importTooManyColumns'],
    ['more than 20 MB', () => Buffer.alloc(20 * 1024 * 1024 + 1, 'a'), 'importFileTooLarge'],
    [
      'more than 200 MB unzipped',
      () => setDeclaredSize(zipSync({'a.xml': Buffer.from('a')}, {level: 0}), 'a.xml', 2 ** 28),
      'importContentTooLarge',
    ],
    ['sheets that together span 24 million cells', buildSparseWorkbook, 'importContentTooLarge'],
    ['millions of empty lines', () => `sku;price${'\n'.repeat(2_000_000)}A1;1`, 'importTooManyRows'],
    ['a line of 100,001 characters', () => 'a'.repeat(100_001), 'importContentTooLarge'],
    ['no content', () => '', 'importEmptyFile'],
    ['only a header', () => 'sku;price\n', 'importEmptyFile'],
    ['the old xls format', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'importUnreadableFile'],
    ['a truncated archive', () => buildWorkbook({Hoja1: [HEADERS]}).subarray(0, 500), 'importUnreadableFile'],
    ['an archive that is no workbook', () => zipSync({'a.txt': Buffer.from('a')}), 'importUnreadableFile'],
  ])('refuses a file with %s', async (_description, buildContent, code) => {
    await expect(parseProducts(buildContent())).rejects.toMatchObject({code});
  });

  test('inflates no more of a sheet than its declared size', async () => {
    const content = setDeclaredSize(
      buildWorkbook({Hoja1: [HEADERS, ['A1'], ['A2'], ['A3']]}),
      'xl/worksheets/sheet1.xml',
      520,
    );

    await expect(parseProducts(content)).rejects.toMatchObject({code: 'importUnreadableFile'});
  });
});
