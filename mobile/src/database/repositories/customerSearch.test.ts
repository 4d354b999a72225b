import {createId} from '@trajin/domain';
import {addCustomer, saveRow} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';

const routeId = createId();
let customers;

beforeAll(async () => {
  const {device} = await createFakeCompany();
  const stop = await addCustomer(device, {code: 'C1', name: 'Bar Zamora', taxId: 'B12345674'});
  await addCustomer(device, {code: 'C2', name: 'Hostelería Muñoz SL', tradeName: 'Ágora'});
  await addCustomer(device, {code: 'C3', name: 'Bar Cerrado', deleted: true});
  await saveRow(device, 'routes', {
    id: routeId,
    deleted: false,
    name: 'Centro',
    userId: null,
    weekdays: [1],
    customerIds: [stop.id],
  });
  customers = device.repositories.customers;
});

async function searchCodes(filter) {
  return (await customers.searchCustomers(filter, {offset: 0, limit: 50})).map(customer => customer.code);
}

test('lists customers that are not deleted by display name', async () => {
  expect(await searchCodes({})).toEqual(['C2', 'C1']);
});

test.each([
  ['legal name', 'munoz hosteleria', 'C2'],
  ['trade name', 'agora', 'C2'],
  ['tax ID', 'b12345674', 'C1'],
  ['code', 'c1', 'C1'],
])('finds a customer by %s', async (_field, searchText, expectedCode) => {
  expect(await searchCodes({searchText})).toEqual([expectedCode]);
});

test('filters by route', async () => {
  expect(await searchCodes({routeId})).toEqual(['C1']);
});
