// `npm run dev`: the real server with fake outside services, Metro, and the browser preview.
import {spawn, type ChildProcess} from 'node:child_process';
import {createRequire} from 'node:module';
import path from 'node:path';
import {ERP_LOGIN, startErpDemo} from './erp/erpDemo.ts';
import {PREVIEW_PATHS} from './preview/paths.ts';
import {startLivePreview} from './preview/previewServer.ts';
import {seedDemoCompany} from './seed/seedDemoCompany.ts';
import {startDevServer} from './server/startDevServer.ts';
import {TEST_LOGINS} from './server/testLogins.ts';
import {DEV_DATABASE_URL, ensureDevDatabase} from './testing/testDatabase.ts';

const SERVER_PORT = Number(process.env.PORT ?? 3000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');

function startMetro(serverUrl: string): ChildProcess {
  const reactNativeDirectory = path.dirname(createRequire(import.meta.url).resolve('react-native/package.json'));
  return spawn(
    process.execPath,
    [path.join(reactNativeDirectory, 'cli.js'), 'start', '--no-interactive', '--port', String(METRO_PORT)],
    {
      cwd: MOBILE_DIRECTORY,
      env: {...process.env, SERVER_URL: serverUrl},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function printSummary(serverUrl: string): void {
  const loginLines = Object.entries({...TEST_LOGINS, erp: ERP_LOGIN}).map(
    ([name, {email, password}]) => `  ${name.padEnd(10)} ${email.padEnd(22)} ${password}`,
  );
  console.log(`
Trajín is running. Emails, with their codes, are printed here.
  Preview    ${PREVIEW_URL}
  Server     ${serverUrl}
  Metro      http://localhost:${METRO_PORT}

Test logins
${loginLines.join('\n')}

In the preview's console: preview.setAirplaneMode(true), preview.setTextScale(2)
`);
}

async function startServices(): Promise<void> {
  await ensureDevDatabase();
  const server = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    port: SERVER_PORT,
    printsMail: true,
    extraRedirectUris: [PREVIEW_URL + PREVIEW_PATHS.callback],
  });
  await seedDemoCompany(server);
  const {erp} = await startErpDemo(server.context);
  const preview = await startLivePreview({port: PREVIEW_PORT, serverUrl: server.url});
  const metro = startMetro(server.url);
  metro.on(
    'exit',
    exitCode => exitCode && console.error(`Metro exited with code ${exitCode}; is port ${METRO_PORT} free?`),
  );
  process.on('exit', () => metro.kill());

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await Promise.all([preview.close(), server.stop(), erp.server.close()]);
      process.exit();
    });
  }
  printSummary(server.url);
}

await startServices().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
