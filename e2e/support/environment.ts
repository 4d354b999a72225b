import {PREVIEW_PATHS} from '../../dev/preview/paths.ts';
import {serveBuiltPreview} from '../../dev/preview/previewServer.ts';
import {findFreePort} from '../../dev/testing/findFreePort.ts';
import {startTestServer, type TestServer} from '../../dev/testing/testServer.ts';

export interface TestEnvironment {
  server: TestServer;
  previewUrl: string;
  stop(): Promise<void>;
}

/** Starts the real server, with its workers and its own database, and the preview built in `buildDirectory`. */
export async function startEnvironment(buildDirectory: string): Promise<TestEnvironment> {
  const port = await findFreePort('localhost');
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
