import {createId} from '@trajin/domain';
import {SYNC_ENTITY_CASES} from '../../../../dev/access/syncEntities.ts';
import {createSyncFixture} from '../../../../dev/access/syncFixture.ts';
import {buildProduct, buildUser, TEST_TIME} from '../../../../dev/testing/builders.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {findRow} from '../../database/syncedRows.ts';
import {receiveCopies} from './receiveCopies.ts';

let server, fixture, seller;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime(TEST_TIME);
  fixture = await createSyncFixture(server);
  seller = await server.addMember(fixture.admin.companyId);
});
afterAll(() => server.stop());
beforeEach(() => setRestoreTime(TEST_TIME));

const setRestoreTime = restoredAt =>
  server.context.database.companyVersions.update({restoredAt}, {where: {companyId: seller.companyId}});

/** Returns the company's row with the ID of the copy. */
async function uploadRow(table, row) {
  await receiveCopies(server.context, seller.actor, {epoch: seller.epoch, copies: [{table, row}]});
  return findRow({database: server.context.database, companyId: seller.companyId}, table, row.id);
}

test.each([
  ['was never restored', null],
  ['was restored 91 days ago', new Date('2026-10-09T09:00:00Z')],
])('stores nothing if the server %s', async (_description, restoredAt) => {
  await setRestoreTime(restoredAt);

  expect(await uploadRow('products', buildProduct())).toBeNull();
});

test('does not change a stored row', async () => {
  expect(await uploadRow('products', {...fixture.product, basePrice: '1'})).toMatchObject({basePrice: '10'});
});

test('hides a row that the uploader could not create', async () => {
  expect(await uploadRow('products', buildProduct())).toMatchObject({deleted: true});
});

test('stores a lost user as a deleted account', async () => {
  expect(await uploadRow('users', buildUser({id: createId()}))).toMatchObject({active: false, email: null});
});

test('does not make an existing account a member', async () => {
  const {id} = await server.createAccount();

  expect(await uploadRow('users', buildUser({id}))).toBeNull();
});

test('skips a document whose totals are wrong', async () => {
  const {document, record} = SYNC_ENTITY_CASES.documents.buildPayload(fixture);
  const copies = [{table: 'transactions', row: {document: {...document, netTotal: '-1.00'}, record}}];

  expect(await receiveCopies(server.context, seller.actor, {epoch: seller.epoch, copies})).toEqual({storedCount: 0});
});
