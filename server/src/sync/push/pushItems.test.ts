import {createId, createSettlement, LIMITS, splitIntoChunks, SYNC_ENTITIES} from '@trajin/domain';
import {SYNC_ENTITY_CASES} from '../../../../dev/access/syncEntities.ts';
import {
  createSyncFixture,
  createSyncItem,
  listPayloadFields,
  pushSyncItems,
} from '../../../../dev/access/syncFixture.ts';
import {buildDayClosingInput} from '../../../../dev/testing/paymentBuilders.ts';
import {sendRequest} from '../../../../dev/testing/sendRequest.ts';
import {TestDevice} from '../../../../dev/testing/testDevice.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {runCompanyTransaction} from '../../database/companyScope.ts';
import {saveRows} from '../../database/syncedRows.ts';
import {createLogger} from '../../logger.ts';

const EDGE_VALUES = [
  undefined,
  null,
  [],
  {},
  true,
  -1,
  2 ** 31 - 1,
  5e-324,
  '',
  '\u0000',
  '\ud800',
  "$1 :name ' \\",
  '__proto__',
  '-0.00',
  '99999999.99',
  '-9999999.999',
  '2999-12-31',
  '1000-01-01T00:00:00.000Z',
  '2027-02-31T00:00:00+23:00',
];

let server, fixture, admin;

beforeAll(async () => {
  server = await startTestServer({services: {logger: createLogger('silent')}});
});
afterAll(() => server.stop());
beforeEach(async () => {
  fixture = await createSyncFixture(server);
  admin = fixture.admin;
});

const buildPayload = entity => SYNC_ENTITY_CASES[entity].buildPayload(fixture);

const buildVisitItem = () => createSyncItem(admin, 'visits', buildPayload('visits'));

/** Returns one item for each field of the entity's payload and each edge value. New rows get new IDs. */
function buildEdgeItems(entity) {
  return listPayloadFields(buildPayload(entity)).flatMap((_field, index) =>
    EDGE_VALUES.map(value =>
      createSyncItem(admin, entity, listPayloadFields(buildPayload(entity))[index].replaceValue(value)),
    ),
  );
}

test('answers an edge value in any field of any entity by a rule, and stores nothing that a device cannot pull', async () => {
  const results = [];
  for (const items of splitIntoChunks(SYNC_ENTITIES.flatMap(buildEdgeItems), LIMITS.itemsPerBatch)) {
    results.push(...(await pushSyncItems(admin, items)));
  }

  const device = await new TestDevice({serverUrl: server.url}).signIn(admin.tokens);

  expect(results.filter(result => result.errorCode === 'unexpected')).toEqual([]);
  expect(device.syncStatus.canSell).toBe(true);
});

test('fails only the item that PostgreSQL refuses', async () => {
  const row = {...fixture.alert, details: {'\u0000': 'text'}};
  const refusedItem = createSyncItem(admin, 'alerts', {edits: [{baseVersion: 0, row}]});

  const results = await pushSyncItems(admin, [buildVisitItem(), refusedItem, buildVisitItem()]);

  expect(results).toMatchObject([{status: 'sent'}, {status: 'failed', errorCode: 'unexpected'}, {status: 'sent'}]);
});

test('fails an item whose payload is nested 100,000 deep', async () => {
  const request = JSON.stringify({epoch: admin.epoch, items: [createSyncItem(admin, 'visits', 'PAYLOAD')]});
  const body = Buffer.from(request.replace('"PAYLOAD"', '['.repeat(100_000) + ']'.repeat(100_000)));

  const response = await sendRequest(
    'post',
    `${server.url}/sync/push`,
    {...admin.headers, 'Content-Type': 'application/json'},
    body,
  );

  expect(response.body.results).toMatchObject([{status: 'failed', errorCode: 'invalidInput'}]);
});

test('refuses a record that was generated on a day that does not exist', async () => {
  const record = {...buildPayload('invoiceRecords').record, generatedAt: '2027-02-31T10:00:00+01:00'};

  const results = await pushSyncItems(admin, [createSyncItem(admin, 'invoiceRecords', {record})]);

  expect(results).toMatchObject([{status: 'failed', errorCode: 'invalidInput'}]);
});

test('accepts a settlement with a reversal that another user recorded first', async () => {
  const otherAdmin = await server.addMember(admin.companyId, {role: 'admin'});
  const {payment} = buildPayload('payments');
  await pushSyncItems(otherAdmin, [
    createSyncItem(otherAdmin, 'payments', {payment: {...payment, userId: otherAdmin.user.id}}),
  ]);
  const {userId, at, date} = payment;
  const closing = createSettlement(
    buildDayClosingInput(),
    {payments: [payment], salesTotal: '0.00', van: null},
    {userId, at, date},
  );

  const results = await pushSyncItems(admin, [createSyncItem(admin, 'settlements', closing)]);

  expect(results).toMatchObject([{status: 'sent'}]);
});

test('accepts a settlement that unloaded the van before van stock operations were turned off', async () => {
  const configEntry = {
    id: 'erpAllowVanStockOperations',
    value: false,
    deleted: false,
    updatedAt: admin.company.updatedAt,
  };
  await runCompanyTransaction(server.context, admin.companyId, async scope => {
    await saveRows(scope, 'companies', [{...admin.company, mode: 'erp'}]);
    await saveRows(scope, 'configEntries', [configEntry]);
  });

  const results = await pushSyncItems(admin, [createSyncItem(admin, 'settlements', buildPayload('settlements'))]);

  expect(results).toMatchObject([{status: 'sent'}]);
});

test('answers 409 to a push of an earlier epoch', async () => {
  await expect(pushSyncItems({...admin, epoch: createId()}, [buildVisitItem()])).rejects.toThrow('got 409');
});
