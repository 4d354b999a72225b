// Writes samples/<version in package.json>: one device, its server, and the messages between them.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {LIMITS, SYNC_PROTOCOL_VERSION} from '@trajin/domain';
import {format, resolveConfig} from 'prettier';
import {fetchChanges} from '../../mobile/src/api/syncApi.ts';
import {saveDraft} from '../../mobile/src/services/editor/drafts.ts';
import {logVisit} from '../../mobile/src/services/routes/logVisit.ts';
import {closeDay} from '../../mobile/src/services/settlement/closeDay.ts';
import {createSalesSetup} from '../reliability/salesSetup.ts';
import {TEST_TIME} from '../testing/builders.ts';
import {addVanStock, buildSaleContent, confirmSale, payInvoice, type Sale} from '../testing/deviceActions.ts';
import {buildDayClosingInput} from '../testing/paymentBuilders.ts';
import type {TestDevice} from '../testing/testDevice.ts';
import {startTestServer} from '../testing/testServer.ts';
import {dumpDeviceDatabase, dumpServerDatabase} from './dumpDatabases.ts';

async function recordWorkday(device: TestDevice, sale: Sale): Promise<void> {
  await addVanStock(device, sale.product, '10');
  await payInvoice(device, await confirmSale(device, sale), '2.00');
  await saveDraft(device.context, await buildSaleContent(device, sale));
  await logVisit(device.context, {customerId: sale.customer!.id, outcome: 'order', note: null});
  await closeDay(device.context, buildDayClosingInput({countedCash: '2.00'}));
}

const {version} = JSON.parse(await readFile(new URL('../../package.json', import.meta.url), 'utf8'));
const directory = join(import.meta.dirname, 'samples', version);
const server = await startTestServer();
try {
  server.clock.setTime(TEST_TIME);
  const {companyId, device, sale} = await createSalesSetup(server, {clock: server.clock});
  await recordWorkday(device, sale);
  await device.syncNow();
  await recordWorkday(device, sale);

  const {epoch} = (await device.repositories.localState.getValue('registration'))!;
  const messages = JSON.stringify({
    protocolVersion: SYNC_PROTOCOL_VERSION,
    companyId,
    pushRequest: {epoch, items: await device.repositories.syncItems.listNextBatch(null, LIMITS.syncItemLength)},
    pullResponse: await fetchChanges(device.context.api, null),
  });
  const connection = await device.platform.database.openConnection(`trajin-${companyId}.sqlite`);
  await mkdir(directory, {recursive: true});
  await writeFile(join(directory, 'device.sql'), await dumpDeviceDatabase(connection));
  await writeFile(join(directory, 'server.sql'), await dumpServerDatabase(server.databaseUrl));
  await writeFile(
    join(directory, 'protocol.json'),
    await format(messages, {...(await resolveConfig(directory)), parser: 'json'}),
  );
  console.log(`Wrote ${directory}`);
} finally {
  await server.stop();
}
