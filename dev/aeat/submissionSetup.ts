import {createLogger} from '../../server/src/logger.ts';
import {startTestServer, type TestServer} from '../testing/testServer.ts';

/** Starts a test server that does not log the failed AEAT requests that these tests cause. */
export function startQuietServer(options: Parameters<typeof startTestServer>[0] = {}): Promise<TestServer> {
  return startTestServer({...options, services: {logger: createLogger('error')}});
}

/** Returns the record IDs of each submission that the server's fake AEAT has processed. */
export function listSubmittedIds({aeat}: TestServer): string[][] {
  return aeat.exchanges
    .map(({requestXml}) => requestXml.match(/(?<=<RefExterna>)[^<]+/g) ?? [])
    .filter(ids => ids.length > 0);
}
