import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {PREVIEW_PATHS} from '../../dev/preview/paths.ts';
import {serveBuiltPreview} from '../../dev/preview/previewServer.ts';
import {startTestServer, type TestServer} from '../../dev/testing/testServer.ts';

export interface TestEnvironment {
  server: TestServer;
  previewUrl: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, 'localhost');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the real server, with its workers and its own database, and the preview built in `buildDirectory`. */
export async function startEnvironment(buildDirectory: string): Promise<TestEnvironment> {
  const port = await findFreePort();
  const previewUrl = `http://localhost:${port}`;
  const server = await startTestServer({runsWorkers: true, extraRedirectUris: [previewUrl + PREVIEW_PATHS.callback]});
  const preview = await serveBuiltPreview(buildDirectory, {port, serverUrl: server.url});
  return {
    server,
    previewUrl,
    async stop() {
      await preview.close();
      await server.stop();
    },
  };
}
