import {createId, SYNC_ENTITIES} from '@trajin/domain';
import {SYNC_ENTITY_CASES} from '../../../dev/access/syncEntities.ts';
import {
  createSyncFixture,
  createSyncItem,
  listFixtureIds,
  listPayloadFields,
  pushSyncItems,
} from '../../../dev/access/syncFixture.ts';
import {backUpCompany} from '../../../dev/simulation/companyBackup.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {changeUser} from '../team/users.ts';

/** These name no other row: a row's own ID is unique only within its company, and a draft's installation is a label. */
const NON_REFERENCE_PATHS = ['edits.0.row.id', 'edits.0.row.installationId', 'edits.0.row.content.id'];

let server, fixture, seller, otherFixture, deactivatedFixture, remainingAdmin;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime('2027-01-08T10:00:00Z');
  fixture = await createSyncFixture(server);
  seller = await server.addMember(fixture.admin.companyId);
  otherFixture = await createSyncFixture(server);
  deactivatedFixture = await createSyncFixture(server);
  const {companyId, user} = deactivatedFixture.admin;
  remainingAdmin = await server.addMember(companyId, {role: 'admin'});
  await changeUser(server.context, companyId, user.id, {active: false});
});
afterAll(() => server.stop());

const buildItem = (source, entity) =>
  createSyncItem(source.admin, entity, SYNC_ENTITY_CASES[entity].buildPayload(source));

const pushItem = async (uploader, item) => (await pushSyncItems(uploader, [item]))[0];

const replaceId = (item, oldId, newId) => JSON.parse(JSON.stringify(item).replaceAll(oldId, newId));

async function listPulledTables(member) {
  const {body} = await member.sendRequest('get', '/sync/pull');
  return body.rowSets.map(rowSet => rowSet.table);
}

test('every sync entity has a case', () => {
  expect(Object.keys(SYNC_ENTITY_CASES).sort()).toEqual([...SYNC_ENTITIES].sort());
});

describe.each(SYNC_ENTITIES)('%s', entity => {
  test("a seller's own item gets a seller's rights", async () => {
    const item = replaceId(buildItem(fixture, entity), fixture.admin.user.id, seller.user.id);

    expect((await pushItem(seller, item)).errorCode ?? null).toBe(SYNC_ENTITY_CASES[entity].sellerErrorCode);
  });

  test("a seller cannot upload in the admin's name", async () => {
    expect(await pushItem(seller, buildItem(fixture, entity))).toMatchObject({
      status: 'failed',
      errorCode: 'ownershipMismatch',
    });
  });

  test('a deactivated author cannot upload', async () => {
    await expect(pushItem(deactivatedFixture.admin, buildItem(deactivatedFixture, entity))).rejects.toThrow('got 401');
  });

  test("an admin can upload a deactivated author's item", async () => {
    expect(await pushItem(remainingAdmin, buildItem(deactivatedFixture, entity))).toMatchObject({status: 'sent'});
  });

  test.each(['user', 'installation'])("an admin cannot upload for another company's %s", async owner => {
    const item = replaceId(buildItem(fixture, entity), fixture.admin[owner].id, otherFixture.admin[owner].id);

    expect(await pushItem(fixture.admin, item)).toMatchObject({status: 'failed', errorCode: 'missingReference'});
  });

  test("an item with another company's rows neither changes nor returns them", async () => {
    const {companyId, user, installation} = fixture.admin;
    const otherCompanyAdmin = otherFixture.admin;
    const item = replaceId(
      replaceId(buildItem(fixture, entity), user.id, otherCompanyAdmin.user.id),
      installation.id,
      otherCompanyAdmin.installation.id,
    );
    const storedRows = await backUpCompany(server, companyId);

    const {serverRows = []} = await pushItem(otherCompanyAdmin, item);

    expect(serverRows).toEqual([]);
    expect(await backUpCompany(server, companyId)).toEqual(storedRows);
  });
});

test("another company's ID, at any depth of any payload, is refused exactly as an unknown ID is", async () => {
  const ownIds = listFixtureIds(fixture);
  const checkedPaths = [];
  for (const entity of SYNC_ENTITIES) {
    const references = listPayloadFields(buildItem(fixture, entity).payload).filter(
      ({path, value}) => ownIds.includes(value) && !NON_REFERENCE_PATHS.includes(path),
    );
    for (const {path, value, replaceValue} of references) {
      const ids = [listFixtureIds(otherFixture)[ownIds.indexOf(value)], createId()];
      const [foreignResult, unknownResult] = await pushSyncItems(
        fixture.admin,
        ids.map(id => createSyncItem(fixture.admin, entity, replaceValue(id))),
      );

      expect({path, isSent: foreignResult.status === 'sent', error: foreignResult.error?.replaceAll(...ids)}).toEqual({
        path,
        isSent: false,
        error: unknownResult.error,
      });
      checkedPaths.push(path);
    }
  }

  expect(checkedPaths).toContain('document.lines.0.source.documentId');
});

test.each(['drafts', 'alerts'])("a conflict shows a seller none of the admin's %s", async entity => {
  const item = replaceId(buildItem(fixture, entity), fixture.admin.user.id, seller.user.id);

  expect(await pushItem(seller, item)).toMatchObject({status: 'conflict', serverRows: []});
});

test("a seller who replays the admin's conflicting item does not get the admin's draft", async () => {
  const item = createSyncItem(fixture.admin, 'drafts', {edits: [{baseVersion: 0, row: fixture.draft}]});
  await pushItem(fixture.admin, item);

  expect(await pushItem(seller, item)).toMatchObject({status: 'conflict', serverRows: []});
});

test("a seller's pull omits the admin's alerts, drafts and settlements", async () => {
  await pushItem(fixture.admin, buildItem(fixture, 'settlements'));
  const sellerTables = await listPulledTables(seller);

  const omittedTables = (await listPulledTables(fixture.admin)).filter(table => !sellerTables.includes(table));

  expect(omittedTables.sort()).toEqual(['alerts', 'drafts', 'settlements']);
});

test('a pull holds no ID of another company', async () => {
  const pulledText = JSON.stringify((await fixture.admin.sendRequest('get', '/sync/pull')).body);

  expect(listFixtureIds(otherFixture).filter(id => pulledText.includes(id))).toEqual([]);
});
