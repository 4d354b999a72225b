import {addCustomer} from '../dev/testing/deviceActions.ts';
import {expect, test} from './support/fixtures.ts';

test('acceptance 2: a customer added from the empty list is found by "ejemplo"', async ({app}) => {
  await app.getTab('Customers').click();
  await expect(app.getText('No customers yet')).toBeVisible();
  await app.getButton('Add').click();
  await app.getField('Legal name').fill('Bar Ejemplo');
  await app.getField('Tax ID (NIF)').fill('B12345678');
  await app.getButton('Save').click();
  // Empties the list first, so that the row below can only be a search result.
  await app.page.getByRole('searchbox').fill('otro');
  await expect(app.getText('No results')).toBeVisible();

  await app.page.getByRole('searchbox').fill('ejemplo');

  await expect(app.getButton(/^Bar Ejemplo.*B12345678/)).toBeVisible();
});

test('a customer entered offline reaches the server with every field', async ({app, company, queryDatabase}) => {
  await app.goOffline();
  await app.openScreen('CustomerForm');
  await app.getButton('Contact and delivery').click();
  await app.getButton('Prices and payment').click();
  const textsByLabel = {
    'Legal name': 'Hostelería Muñoz SL',
    'Trade name': 'La Tasca',
    'Tax ID (NIF)': 'b-87654323',
    Address: 'Calle Feria 3, Sevilla',
    Phone: '600111222',
    Email: 'tasca@example.com',
    'Delivery address': 'Calle Feria 5',
    Notes: 'Antes de las 12',
    'Payment terms': '30',
    'Credit limit': '1500,55',
  };
  for (const [label, text] of Object.entries(textsByLabel)) {
    await app.getField(label).fill(text);
  }
  await app.page.getByRole('radio', {name: 'Monthly'}).click();
  await app.page.getByRole('switch', {name: 'Equivalence surcharge'}).click();
  await app.getButton('Save').click();
  await app.getButton('Open menu').waitFor();

  await app.goOnline();

  expect(await queryDatabase('SELECT * FROM customers WHERE company_id = $1', [company.id])).toMatchObject([
    {
      code: 'C1-0001',
      name: 'Hostelería Muñoz SL',
      trade_name: 'La Tasca',
      tax_id: 'B87654323',
      address: 'Calle Feria 3, Sevilla',
      phone: '600111222',
      email: 'tasca@example.com',
      delivery_address: 'Calle Feria 5',
      notes: 'Antes de las 12',
      payment_days: 30,
      credit_limit: '1500.55',
      invoicing_mode: 'monthly',
      applies_surcharge: true,
    },
  ]);
});

test('a customer is found by the trade name, which is shown first', async ({app, device}) => {
  await addCustomer(device, {name: 'Hostelería Muñoz SL', tradeName: 'La Tasca'});
  await addCustomer(device, {name: 'Bar Pepe'});
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();
  await app.getTab('Customers').click();

  await app.page.getByRole('searchbox').fill('tasca');

  await expect(app.getButton(/Muñoz|Pepe/)).toHaveText([/^La Tasca.*Hostelería Muñoz SL/]);
});

test('the server’s geocoder locates the address', async ({app}) => {
  await app.openScreen('CustomerForm');
  await app.getField('Address').fill('Calle Feria 3\n41003 Sevilla');

  await app.getButton('Take from address').click();

  await expect(app.getButton('Location: 37.38910, -5.98450')).toBeVisible();
});

test('an address that the geocoder does not know is picked on the map', async ({app}) => {
  await app.openScreen('CustomerForm');
  await app.getField('Address').fill('Camino sin nombre');

  await app.getButton('Take from address').click();
  await app.getButton('Simulated map').click({position: {x: 60, y: 60}});
  await app.getButton('Done').click();

  await expect(app.getButton(/^Location: 40\.\d{5}, -3\.\d{5}$/)).toBeVisible();
});

test('a customer deleted offline stays on the server as deleted', async ({app, device, queryDatabase}) => {
  const customer = await addCustomer(device);
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();
  await app.getTab('Customers').click();
  await app.getButton(/^Bar Ejemplo/).click();
  await app.getButton('Edit customer').click();
  await app.getButton('Delete customer').click();
  await app.getButton('Delete').click();
  await app.getText('No customers yet').waitFor();

  await app.goOnline();

  expect(await queryDatabase('SELECT deleted FROM customers WHERE id = $1', [customer.id])).toEqual([{deleted: true}]);
});
