import {addProduct, setConfig} from '../../../../dev/testing/deviceActions.ts';
import {switchToErpMode} from '../../../../dev/testing/erpMode.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {enterStock, getStockLevels} from '../../../../dev/testing/stockActions.ts';
import {adjustStock} from './stockOperations.ts';

let company, device, product;

beforeEach(async () => {
  company = await createFakeCompany();
  device = company.device;
  product = await addProduct(device, {sku: 'P1'});
  await device.syncNow();
});

async function adjustVan(fields) {
  const {vanWarehouseId: warehouseId} = (await device.getWorkspace()).user;
  return adjustStock(device.context, {
    warehouseId,
    productId: product.id,
    mode: 'remove',
    qty: '1',
    reason: 'Rotura',
    ...fields,
  });
}

describe('an entry', () => {
  test('receives goods into the central warehouse', async () => {
    await enterStock(device, 'receive', [[product, '100']]);

    expect(await getStockLevels(device, product)).toEqual({van: '0', central: '100'});
  });

  test('loads the van from the central warehouse', async () => {
    await enterStock(device, 'receive', [[product, '100']]);

    await enterStock(device, 'load', [[product, '30.125']]);

    expect(await getStockLevels(device, product)).toEqual({van: '30.125', central: '69.875'});
  });

  test('unloads the van into the central warehouse', async () => {
    await adjustVan({mode: 'set', qty: '30'});

    await enterStock(device, 'unload', [[product, '10']]);

    expect(await getStockLevels(device, product)).toEqual({van: '20', central: '10'});
  });

  test('needs no warehouse stock when the warehouse is not tracked', async () => {
    await setConfig(device, {trackWarehouseStock: false, allowNegativeStock: false});

    await enterStock(device, 'load', [[product, '30']]);

    expect(await getStockLevels(device, product)).toEqual({van: '30', central: '0'});
  });

  test('queues many products as one change', async () => {
    const otherProduct = await addProduct(device);
    await device.syncNow();

    await enterStock(device, 'load', [
      [product, '1'],
      [otherProduct, '2'],
    ]);

    expect(device.syncStatus.pendingCount).toBe(1);
  });

  test('refuses a quantity of 0', async () => {
    await expect(enterStock(device, 'load', [[product, '0']])).rejects.toMatchObject({
      details: {reason: 'notPositive'},
    });
  });
});

describe('an adjustment', () => {
  test.each([
    ['remove', '7'],
    ['add', '13'],
    ['set', '3'],
  ])('that is to %s 3 turns 10 into %s', async (mode, expectedQty) => {
    await enterStock(device, 'load', [[product, '10']]);

    await adjustVan({mode, qty: '3'});

    expect(await getStockLevels(device, product)).toEqual({van: expectedQty, central: '-10'});
  });

  test('needs a reason', async () => {
    await expect(adjustVan({reason: ' '})).rejects.toMatchObject({details: {field: 'reason', reason: 'required'}});
  });

  test('must change the level', async () => {
    await expect(adjustVan({mode: 'set', qty: '0'})).rejects.toMatchObject({code: 'stockUnchanged'});
  });
});

describe('when negative stock is not allowed', () => {
  test('a load lists every short item', async () => {
    const [plentifulProduct, missingProduct] = [await addProduct(device), await addProduct(device, {sku: 'P3'})];
    await enterStock(device, 'receive', [
      [product, '2'],
      [plentifulProduct, '5'],
    ]);
    await setConfig(device, {allowNegativeStock: false});

    const load = enterStock(device, 'load', [
      [product, '3'],
      [plentifulProduct, '5'],
      [missingProduct, '1'],
    ]);

    await expect(load).rejects.toMatchObject({
      details: {
        items: [
          {sku: 'P1', requiredQty: '3', availableQty: '2'},
          {sku: 'P3', requiredQty: '1', availableQty: '0'},
        ],
      },
    });
  });

  test('an unload cannot exceed the stock of the van', async () => {
    await enterStock(device, 'receive', [[product, '100']]);
    await setConfig(device, {allowNegativeStock: false});

    await expect(enterStock(device, 'unload', [[product, '1']])).rejects.toMatchObject({code: 'insufficientStock'});
  });

  test('an adjustment cannot make the level negative', async () => {
    await setConfig(device, {allowNegativeStock: false});

    await expect(adjustVan({mode: 'remove'})).rejects.toMatchObject({code: 'insufficientStock'});
  });

  test('an adjustment can raise a level that stays negative', async () => {
    await adjustVan({mode: 'remove', qty: '5'});
    await setConfig(device, {allowNegativeStock: false});

    await adjustVan({mode: 'add', qty: '2'});

    expect((await getStockLevels(device, product)).van).toBe('-3');
  });
});

describe('permissions', () => {
  test('a seller cannot receive goods', async () => {
    const sellerDevice = await company.addMember('seller');

    await expect(enterStock(sellerDevice, 'receive', [[product, '1']])).rejects.toMatchObject({code: 'forbidden'});
  });

  test('in ERP mode the stock of the central warehouse is read-only', async () => {
    await switchToErpMode(device);

    await expect(enterStock(device, 'receive', [[product, '1']])).rejects.toMatchObject({code: 'forbidden'});
  });

  test('in ERP mode the stock of a van is read-only unless the config allows van operations', async () => {
    await setConfig(device, {erpAllowVanStockOperations: false});
    await switchToErpMode(device);

    await expect(enterStock(device, 'load', [[product, '1']])).rejects.toMatchObject({code: 'forbidden'});
  });
});
