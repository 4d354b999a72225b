// A server in a process of its own, which a test can kill. Its first message is its URL.
import {once} from 'node:events';
import {createLogger} from '../../server/src/logger.ts';
import {createAeatClient} from '../../server/src/verifactu/aeat/client.ts';
import type {ClientCertificate} from '../../server/src/verifactu/certificates/clientCertificate.ts';
import {submitCompanyRecords} from '../../server/src/verifactu/submission/submitCompanyRecords.ts';
import {startDevServer} from '../server/startDevServer.ts';

/** Names the test's fake AEAT, which several processes share. */
interface SubmitMessage {
  companyId: string;
  origin: string;
  ca: string;
  certificate: ClientCertificate;
}

const [databaseUrl, port] = process.argv.slice(2);
const server = await startDevServer({
  databaseUrl,
  port: Number(port),
  runsWorkers: false,
  services: {logger: createLogger('silent')},
});

process.on('message', async ({companyId, origin, ca, certificate}: SubmitMessage) => {
  const aeat = {
    ...server.context.aeat,
    client: createAeatClient({origins: {personal: origin, seal: origin}, ca}),
    findDefaultCertificate: () => certificate,
  };
  await submitCompanyRecords({...server.context, aeat}, companyId);
  process.send!('submitted');
});
process.send!(server.url);

await once(process, 'disconnect');
await server.stop();
