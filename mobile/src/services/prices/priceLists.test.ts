import {createId} from '@trajin/domain';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {addSalesCatalog} from '../../../../dev/testing/salesCatalog.ts';
import {deleteProduct} from '../products/saveProduct.ts';
import {deletePriceList, savePriceList} from './priceLists.ts';

let device, catalog;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  catalog = await addSalesCatalog(device);
});

test('refuses the name of another list in any letter case', async () => {
  await expect(savePriceList(device.context, {id: createId(), name: 'HOSTELERÍA'})).rejects.toMatchObject({
    code: 'priceListNameInUse',
  });
});

test('a summary counts a product with two tiers once and a deleted product never', async () => {
  await deleteProduct(device.context, catalog.water.id);

  expect(await device.repositories.priceLists.listSummaries()).toMatchObject([{productCount: 1, customerCount: 1}]);
});

test('a deleted list prices nothing', async () => {
  const {priceListId} = catalog.customer;

  await deletePriceList(device.context, priceListId);

  expect(await device.repositories.products.listPriceListItems(priceListId, [catalog.beer.id])).toEqual([]);
});
