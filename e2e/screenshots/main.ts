import {readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {chromium, type Browser} from '@playwright/test';
import {buildPreview} from '../../dev/preview/previewServer.ts';
import {seedDemoCompany} from '../../dev/seed/seedDemoCompany.ts';
import type {TestAccount} from '../../dev/server/testAccounts.ts';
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

type NamedScene = [name: string, openScene: SceneTable[string]];

async function loadScenes(featureNames: string[] | undefined, namePattern: RegExp): Promise<NamedScene[]> {
  const fileNames =
    featureNames?.map(name => `${name}.ts`) ?? (await readdir(path.join(import.meta.dirname, 'scenes')));
  const modules: {scenes: SceneTable}[] = await Promise.all(fileNames.map(fileName => import(`./scenes/${fileName}`)));
  return modules.flatMap(({scenes}) => Object.entries(scenes)).filter(([name]) => namePattern.test(name));
}

async function createSceneContext(browser: Browser, {server, previewUrl}: TestEnvironment): Promise<SceneContext> {
  async function openApp(account?: TestAccount): Promise<BrowserApp> {
    const page = await browser.newPage({viewport: VIEWPORTS.tablet, locale: 'en-GB'});
    page.setDefaultTimeout(15_000);
    page.on('pageerror', error => console.error(error));
    const app = new BrowserApp(page, previewUrl);
    await app.launch();
    if (account) {
      await app.signIn(await server.issueTokens(account.id));
    }
    return app;
  }

  const {admin, seller} = await seedDemoCompany(server);
  return {server, admin, seller, openApp, app: await openApp(admin), device: await openNodeDevice(server, admin)};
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

const {values: options, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    feature: {type: 'string', multiple: true},
    scene: {type: 'string', default: ''},
    variant: {type: 'string', default: ''},
    quick: {type: 'boolean'},
  },
});
const selectedScenes = await loadScenes(options.feature, new RegExp(options.scene));
const variantPattern = new RegExp(options.quick ? QUICK_VARIANT_PATTERN : options.variant);
const selectedVariants = VARIANTS.filter(({name}) => variantPattern.test(name));
if (positionals.length !== 1 || selectedScenes.length === 0 || selectedVariants.length === 0) {
  console.error(USAGE);
  process.exit(1);
}

const buildDirectory = await buildPreview();
const environment = await startEnvironment(buildDirectory);
const chromiumBrowser = await chromium.launch(getLaunchOptions());
try {
  const sceneContext = await createSceneContext(chromiumBrowser, environment);
  for (const scene of selectedScenes) {
    console.log(scene[0]);
    await captureScene(sceneContext, scene, selectedVariants, positionals[0]).catch(error => {
      console.error(error);
      process.exitCode = 1;
    });
  }
} finally {
  await chromiumBrowser.close();
  await environment.stop();
  await rm(buildDirectory, {recursive: true});
}
