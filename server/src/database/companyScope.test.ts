import {startTestServer} from '../../../dev/testing/testServer.ts';
import {runCompanyTransaction} from './companyScope.ts';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test("serves another company while 30 writers wait for one company's lock", async () => {
  const {companyId} = await server.createCompany();
  const otherAdmin = await server.createCompany();
  const released = Promise.withResolvers();
  const writes = Array.from({length: 30}, () =>
    runCompanyTransaction(server.context, companyId, () => released.promise),
  );

  const {status} = await otherAdmin.sendRequest('get', '/sync/pull');
  released.resolve();
  await Promise.all(writes);

  expect(status).toBe(200);
});
