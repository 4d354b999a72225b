import {startFakeRestErp} from '../../../dev/erp/fakeRestErp.ts';
import {createLinkedCompany} from '../../../dev/erp/linkedCompany.ts';
import {addCustomer} from '../../../dev/testing/deviceActions.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {createDatabase} from '../database/database.ts';
import {tryErpSync} from './runErpSync.ts';

const MINUTE_MS = 60_000;

let server, erp, company;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  erp = await startFakeRestErp();
  company = await createLinkedCompany(server, erp);
  await company.runSync();
});
afterEach(() => erp.server.close());
afterAll(() => server.stop());

async function runJobAfter(minuteCount) {
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  erp.server.requests.length = 0;
  await tryErpSync(server.context, company.admin.companyId, 'whenDue');
  return {hasCalledErp: erp.server.requests.length > 0};
}

function interceptNextRequest(act) {
  erp.server.interceptRequest = async (_request, processRequest) => {
    erp.server.interceptRequest = null;
    await act();
    return processRequest();
  };
}

test('imports every 15 minutes', async () => {
  expect([await runJobAfter(14), await runJobAfter(1)]).toEqual([{hasCalledErp: false}, {hasCalledErp: true}]);
});

test('waits 5 minutes after a failure, even with an export pending', async () => {
  const device = await company.openDevice();
  await addCustomer(device);
  await device.syncNow();
  erp.server.interceptRequest = () => 'disconnect';
  await company.runSync();

  expect([await runJobAfter(4), await runJobAfter(1)]).toEqual([{hasCalledErp: false}, {hasCalledErp: true}]);
});

test('another process cannot run the same company at the same time', async () => {
  const database = createDatabase(server.databaseUrl);
  let result;
  interceptNextRequest(
    async () => (result = await tryErpSync({...server.context, database}, company.admin.companyId, 'now')),
  );

  await company.runSync();
  await database.sequelize.close();

  expect(result).toBe('busy');
});

test('a run requested during a run is still owed afterwards', async () => {
  interceptNextRequest(() => company.admin.sendRequest('post', '/erp/runs'));

  await company.runFullSync();

  expect(await runJobAfter(0)).toEqual({hasCalledErp: true});
});
