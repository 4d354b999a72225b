import {readdirSync, readFileSync} from 'node:fs';
import {INSTALLATION_HEADER, parseInput, PROTOCOL_VERSION_HEADER, pullResponseSchema} from '@trajin/domain';
import pg from 'pg';
import {openDatabase} from '../../mobile/src/database/database.ts';
import {applyPage} from '../../mobile/src/services/sync/applyPage.ts';
import {findRows} from '../../server/src/database/syncedRows.ts';
import {createMemoryDatabaseService} from '../fakes/nodeDatabase.ts';
import {startDevServer} from '../server/startDevServer.ts';
import {issueTestTokens} from '../server/testAccounts.ts';
import {TEST_TIME} from '../testing/builders.ts';
import {issueInvoice} from '../testing/paymentActions.ts';
import {sendRequest} from '../testing/sendRequest.ts';
import {createTestDatabase} from '../testing/testDatabase.ts';
import {TestDevice} from '../testing/testDevice.ts';
import {startTestServer} from '../testing/testServer.ts';
import {listDeviceSchema} from './dumpDatabases.ts';

const SAMPLES_URL = new URL('samples/', import.meta.url);

const SERVER_SCHEMA_SQL = `
  SELECT concat_ws(' ', table_name, column_name, data_type, numeric_precision, is_nullable) AS definition
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1`;

async function listServerSchema({context}) {
  const [rows] = await context.database.sequelize.query(SERVER_SCHEMA_SQL);
  return rows.map(row => row.definition);
}

describe.each(readdirSync(SAMPLES_URL))('the samples of version %s', version => {
  const readSample = fileName => readFileSync(new URL(`${version}/${fileName}`, SAMPLES_URL), 'utf8');
  const {protocolVersion, companyId, pushRequest, pullResponse} = JSON.parse(readSample('protocol.json'));
  const [{userId, installationId}] = pushRequest.items;
  let database, server;

  beforeAll(async () => {
    database = await createTestDatabase();
    const client = new pg.Client(database.databaseUrl);
    await client.connect();
    await client.query(readSample('server.sql')).finally(() => client.end());
    server = await startDevServer({databaseUrl: database.databaseUrl, runsWorkers: false});
  });
  afterAll(async () => {
    await server?.stop();
    await database.dropDatabase();
  });

  async function loadDeviceSample() {
    const databaseService = createMemoryDatabaseService();
    const connection = await databaseService.openConnection(`trajin-${companyId}.sqlite`);
    for (const statement of readSample('device.sql').split(/^(?=PRAGMA|CREATE|INSERT)/m)) {
      await connection.execute(statement);
    }
    return {databaseService, connection};
  }

  const openEmptyConnection = () => createMemoryDatabaseService().openConnection('empty.sqlite');

  test("the device's database migrates to the schema of a new one", async () => {
    const connections = [(await loadDeviceSample()).connection, await openEmptyConnection()];

    await Promise.all(connections.map(connection => openDatabase(connection)));

    expect(await listDeviceSchema(connections[0])).toEqual(await listDeviceSchema(connections[1]));
  });

  test("the server's database migrates to the schema of a new one", async () => {
    const newServer = await startTestServer();
    const expectedSchema = await listServerSchema(newServer).finally(newServer.stop);

    expect(await listServerSchema(server)).toEqual(expectedSchema);
  });

  test('the server accepts the push request', async () => {
    const {accessToken} = await issueTestTokens(server.context, userId);
    const headers = {
      Authorization: `Bearer ${accessToken}`,
      [INSTALLATION_HEADER]: installationId,
      [PROTOCOL_VERSION_HEADER]: protocolVersion,
    };
    await sendRequest('post', `${server.url}/installations`, headers, {
      id: installationId,
      deviceName: 'Tablet',
      assigned: null,
    });

    const {body} = await sendRequest('post', `${server.url}/sync/push`, headers, pushRequest);

    expect(body.results.map(result => result.status)).toEqual(Array(6).fill('sent'));
  });

  test('the app reads the pull response', async () => {
    const {repositories} = await openDatabase(await openEmptyConnection());

    await applyPage(repositories, parseInput(pullResponseSchema, pullResponse));

    expect(await repositories.records.findChainHead(installationId, 'B12345674')).toMatchObject({
      invoiceNumber: 'A1-2027-000001',
    });
  });

  test('the device uploads its queue and continues its chain', async () => {
    const {databaseService} = await loadDeviceSample();
    const device = new TestDevice({serverUrl: server.url, database: databaseService});
    device.currentTime = TEST_TIME;
    await device.signIn(await issueTestTokens(server.context, userId));

    await issueInvoice(device, null, '5.00');
    await device.syncNow();

    expect(
      await findRows({database: server.context.database, companyId}, 'invoiceRecords', {}, {order: ['chainIndex']}),
    ).toMatchObject([
      {chainIndex: 1, invoiceNumber: 'A1-2027-000001'},
      {chainIndex: 2, invoiceNumber: 'A1-2027-000002'},
      {chainIndex: 3, invoiceNumber: 'A1S-2027-000001'},
    ]);
  });
});
