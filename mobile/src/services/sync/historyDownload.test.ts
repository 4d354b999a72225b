import {encodeRowSet} from '@trajin/domain';
import {buildProduct} from '../../../../dev/testing/builders.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {fetchChanges} from '../../api/syncApi.ts';
import {pullChanges} from './pullChanges.ts';

test('reloads the screens before and after the history, and not for the pages between', async () => {
  const {device} = await createFakeCompany();
  const lastPage = {
    ...(await fetchChanges(device.context.api, null)),
    rowSets: [encodeRowSet('products', [buildProduct()])],
  };
  const pages = [...Array(3).fill({...lastPage, phase: 'history', completeVersion: null}), lastPage];
  const events = [];

  await pullChanges(
    {...device.context, api: {request: async () => pages.shift()}},
    {
      onDataChanged: async () => events.push('reload'),
      onHistoryProgress: async () => events.push('progress'),
      shouldPause: () => false,
    },
  );

  expect(events).toEqual(['reload', 'progress', 'progress', 'reload']);
});
