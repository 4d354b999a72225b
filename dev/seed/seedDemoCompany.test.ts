import {getLocalDate, validateTaxId} from '@trajin/domain';
import {ALL_ROWS} from '../../mobile/src/database/tables.ts';
import {getTodayOverview} from '../../mobile/src/services/today/todayOverview.ts';
import {signInDevice} from '../testing/signInDevice.ts';
import {startTestServer} from '../testing/testServer.ts';
import {seedDemoCompany} from './seedDemoCompany.ts';

const SEED_TIMEOUT_MS = 120_000;

let server;
const devices = {};

beforeAll(async () => {
  server = await startTestServer();
  const logins = await seedDemoCompany(server);
  for (const role of ['admin', 'seller']) {
    devices[role] = await signInDevice(server, logins[role].id);
  }
}, SEED_TIMEOUT_MS);

afterAll(() => server.stop());

function listCustomers() {
  return devices.admin.repositories.customers.searchCustomers({}, ALL_ROWS);
}

test.each(['admin', 'seller'])('the %s is at the fifth stop of a route', async role => {
  const {user, company} = await devices[role].getWorkspace();

  const {nextStop} = await getTodayOverview(
    devices[role].repositories,
    user,
    getLocalDate(new Date(), company.timeZone),
  );

  expect(nextStop.position).toBe(5);
});

test('every customer has a valid tax ID', async () => {
  const statuses = (await listCustomers()).map(customer => validateTaxId(customer.taxId).status);

  expect(new Set(statuses)).toEqual(new Set(['valid']));
});

test('the server raises no alert about the history', async () => {
  expect(await devices.admin.repositories.administration.listAlerts('open', ALL_ROWS)).toEqual([]);
});

test('seeding again adds no customers', async () => {
  await seedDemoCompany(server);
  await devices.admin.syncNow();

  expect(await listCustomers()).toHaveLength(34);
});
