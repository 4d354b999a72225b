import {jest} from '@jest/globals';
import {addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {RecordRepository} from '../../database/repositories/records.ts';

test('R10: Confirm fails, and writes no second first record, if the query for the last record fails', async () => {
  const {device} = await createFakeCompany();
  const sale = {customer: null, product: await addProduct(device)};
  await confirmSale(device, sale);
  jest.spyOn(RecordRepository.prototype, 'findChainHead').mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(confirmSale(device, sale)).rejects.toThrow('disk I/O error');
  const nextInvoice = await confirmSale(device, sale);

  expect(nextInvoice.sequence).toBe(2);
  expect(await device.repositories.rows.listAll('invoiceRecords')).toMatchObject([{chainIndex: 1}, {chainIndex: 2}]);
});
