import {IMPORT_KINDS} from '@trajin/domain';
import {getColumnDefinitions} from './columnDefinitions.ts';
import {findHeaderRow, matchHeaders} from './headers.ts';

test('ignores case, accents and punctuation', () => {
  expect(matchHeaders('products', ['CÓD. ARTICULO', 'Descripcion:', 'Precio (€)', '% I.V.A.'])).toEqual([
    'sku',
    'name',
    'basePrice',
    'vatRate',
  ]);
});

test('does not take a price with VAT or a cost for the price', () => {
  expect(matchHeaders('products', ['Precio con IVA', 'Precio de coste'])).toEqual([null, null]);
});

test('gives a field to the better of two matching columns', () => {
  expect(matchHeaders('customers', ['Nombre', 'Razón social'])).toEqual([null, 'name']);
});

test.each(IMPORT_KINDS)('no known header of %s belongs to two fields', kind => {
  const conflictingHeaders = [...getColumnDefinitions(kind)].flatMap(([field, {es, en}]) =>
    [...es, ...en].filter(header => matchHeaders(kind, [header])[0] !== field),
  );

  expect(conflictingHeaders).toEqual([]);
});

test('takes the first full row as the header if no header is known', () => {
  const rows = [['Producto'], ['Clave', 'Texto', 'Medida'], ['A1', 'Café', 'Unidad']];

  expect(findHeaderRow('products', rows).rowIndex).toBe(1);
});
