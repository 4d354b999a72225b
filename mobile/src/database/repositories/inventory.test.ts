import {addProduct, addVanStock} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';

test("lists a product's moves of every date, newest first", async () => {
  const {device} = await createFakeCompany();
  const product = await addProduct(device);
  for (const [time, qty] of [
    ['2026-11-30T23:30:00Z', '1'],
    ['2027-01-05T10:00:00Z', '2'],
    ['2027-01-05T11:00:00Z', '3'],
  ]) {
    device.currentTime = new Date(time);
    await addVanStock(device, product, qty);
  }
  const {salesWarehouseId} = await device.getWorkspace();

  const moves = await device.repositories.inventory.listMoves(product.id, [salesWarehouseId], {offset: 0, limit: 50});

  expect(moves.map(move => move.qty)).toEqual(['3', '2', '1']);
});
