import {readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {chromium, type Browser} from '@playwright/test';
import {buildPreview} from '../../dev/preview/previewServer.ts';
import {seedDemoCompany} from '../../dev/seed/seedDemoCompany.ts';
import type {TestAccount} from '../../dev/server/testAccounts.ts';
import type {TestDevice} from '../../dev/testing/testDevice.ts';
import {VIEWPORTS} from '../../dev/testing/viewports.ts';
import {BrowserApp} from '../support/browserApp.ts';
import {getLaunchOptions} from '../support/chromium.ts';
import {openNodeDevice} from '../support/company.ts';
import {startEnvironment, type TestEnvironment} from '../support/environment.ts';
import type {SceneContext, SceneTable} from './scene.ts';
import {applyVariant, QUICK_VARIANT_PATTERN, VARIANTS, type Variant} from './variants.ts';

const USAGE = `Usage: npm run screenshots -- <output directory> [options]
  --feature NAME     only the scenes of e2e/screenshots/scenes/NAME.ts; can be repeated
  --scene PATTERN    only the scenes whose name matches the regular expression
  --variant PATTERN  only the variants that match, such as ${VARIANTS[0].name}
  --quick            four representative variants instead of all ${VARIANTS.length}`;

// A capture spends much of its time waiting for layout.
const CONCURRENT_FEATURE_COUNT = 3;
// Long enough for concurrent first syncs on a busy machine.
const STEP_TIMEOUT_MS = 90_000;

type NamedScene = [name: string, openScene: SceneTable[string]];

/** Returns the matching scenes, grouped by feature. */
async function loadFeatures(featureNames: string[] | undefined, namePattern: RegExp): Promise<NamedScene[][]> {
  const fileNames =
    featureNames?.map(name => `${name}.ts`) ?? (await readdir(path.join(import.meta.dirname, 'scenes')));
  const modules: {scenes: SceneTable}[] = await Promise.all(fileNames.map(fileName => import(`./scenes/${fileName}`)));
  return modules
    .map(({scenes}) => Object.entries(scenes).filter(([name]) => namePattern.test(name)))
    .filter(scenes => scenes.length > 0);
}

async function createSceneContext(
  browser: Browser,
  {server, previewUrl}: TestEnvironment,
  {admin, seller}: Pick<SceneContext, 'admin' | 'seller'>,
  device: TestDevice,
): Promise<SceneContext> {
  async function openApp(account?: TestAccount): Promise<BrowserApp> {
    const page = await browser.newPage({viewport: VIEWPORTS.tablet, locale: 'en-GB'});
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    page.on('pageerror', error => console.error(error));
    const app = new BrowserApp(page, previewUrl);
    await app.launch();
    if (account) {
      await app.signIn(await server.issueTokens(account.id));
    }
    return app;
  }

  return {server, admin, seller, openApp, device, app: await openApp(admin)};
}

async function captureScene(
  context: SceneContext,
  [name, openScene]: NamedScene,
  variants: Variant[],
  outputDirectory: string,
): Promise<void> {
  await context.app.page.setViewportSize(VIEWPORTS.tablet);
  await context.app.page.emulateMedia({colorScheme: 'light'});
  await context.app.launch();
  await context.app.goOnline();

  const app = (await openScene(context)) ?? context.app;
  await app.page.mouse.move(0, 0);
  for (const variant of variants) {
    await applyVariant(app, variant);
    await app.page.screenshot({
      path: path.join(outputDirectory, `${name}.${variant.name}.png`),
      animations: 'disabled',
    });
  }
  if (app !== context.app) {
    await app.page.close();
  }
}

/** Takes features from `queue` until it is empty. A scene that fails sets the exit code and stops no other. */
async function captureFeatures(
  createContext: () => Promise<SceneContext>,
  queue: NamedScene[][],
  variants: Variant[],
  outputDirectory: string,
): Promise<void> {
  while (queue.length > 0) {
    const scenes = queue.shift()!;
    // A fresh install has none of the unfinished documents that another feature left.
    const context = await createContext();
    for (const scene of scenes) {
      const [name] = scene;
      try {
        await captureScene(context, scene, variants, outputDirectory);
        console.log(name);
      } catch (error) {
        console.error(`${name} failed:`, error);
        process.exitCode = 1;
      }
    }
    await context.app.page.close();
  }
}

const {values: options, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    feature: {type: 'string', multiple: true},
    scene: {type: 'string', default: ''},
    variant: {type: 'string', default: ''},
    quick: {type: 'boolean'},
  },
});
const featureQueue = await loadFeatures(options.feature, new RegExp(options.scene));
const variantPattern = new RegExp(options.quick ? QUICK_VARIANT_PATTERN : options.variant);
const selectedVariants = VARIANTS.filter(({name}) => variantPattern.test(name));
if (positionals.length !== 1 || featureQueue.length === 0 || selectedVariants.length === 0) {
  console.error(USAGE);
  process.exit(1);
}

const buildDirectory = await buildPreview();
const environment = await startEnvironment(buildDirectory);
const chromiumBrowser = await chromium.launch(getLaunchOptions());
try {
  const logins = await seedDemoCompany(environment.server);
  const device = await openNodeDevice(environment.server, logins.admin);
  const createContext = (): Promise<SceneContext> => createSceneContext(chromiumBrowser, environment, logins, device);
  await Promise.all(
    Array.from({length: CONCURRENT_FEATURE_COUNT}, () =>
      captureFeatures(createContext, featureQueue, selectedVariants, positionals[0]),
    ),
  );
} finally {
  await chromiumBrowser.close();
  await environment.stop();
  await rm(buildDirectory, {recursive: true});
}
