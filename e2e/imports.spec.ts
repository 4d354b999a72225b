import {expect, test} from './support/fixtures.ts';

/** As Spanish Excel saves it; byte 0x80 is the euro sign in Windows-1252. */
const PRODUCTS_CSV = Buffer.from(
  'Artículos 2027;;;\r\n;;;\r\nCódigo;Descripción;Neto;IVA\r\n0045120;Cafetera;2.480,75 \x80;21%\r\n0045121;Jamón;1.234;10%\r\n',
  'latin1',
);

async function chooseFile(app, kindName, content) {
  await app.setDeviceState({
    pickedFile: {fileName: 'datos.csv', mimeType: 'text/csv', base64: Buffer.from(content).toString('base64')},
  });
  await app.openMenuSection('Import');
  await app.getButton(`Choose file: ${kindName}`).click();
}

test('import: a Spanish Excel file of products reaches another device', async ({app, device}) => {
  await chooseFile(app, 'Products', PRODUCTS_CSV);

  await app.getButton('Neto: Do not import').click();
  await app.getButton('Price before VAT').click();
  await app.getText('Comma: 1.234,50').click();
  await app.getButton('Import 2 rows').click();
  await app.getText('New: 2 · Updated: 0 · Unchanged: 0').waitFor();
  await device.syncNow();

  expect(await device.repositories.rows.listAll('products')).toMatchObject([
    {sku: '0045120', name: 'Cafetera', basePrice: '2480.75', vatRate: '21'},
    {sku: '0045121', name: 'Jamón', basePrice: '1234', vatRate: '10'},
  ]);
});

test('import: an invalid row is explained and blocks the file', async ({app}) => {
  await chooseFile(app, 'Customers', 'Code,Name,Tax ID\nC1,Bar Ejemplo,B12345674\nC2,Bar Sol,1234\n');

  await expect(app.getText('Enter a NIF, NIE or CIF of 9 characters.')).toBeVisible();
  await expect(app.getButton('Import 2 rows')).toBeDisabled();
});
