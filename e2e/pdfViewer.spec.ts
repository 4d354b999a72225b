// The page that Android's WebView loads from the app's assets, here in Chromium and also from file://.
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

import {expect, type Locator, type Page, test} from '@playwright/test';
import pdfmake from 'pdfmake';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');

function createPdfBase64(pageCount: number) {
  pdfmake.setFonts({Roboto: {normal: path.join(MOBILE_DIRECTORY, 'assets/fonts/Roboto-Regular.ttf')}});
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(filePath => filePath.startsWith(MOBILE_DIRECTORY));
  const content = Array.from({length: pageCount}, (_, index) => ({
    text: `Albarán ${index + 1}: 32,67 €`,
    pageBreak: index > 0 ? ('before' as const) : undefined,
  }));
  return pdfmake.createPdf({content}).getBase64();
}

function showPdf(page: Page, pdfBase64: string) {
  return page.evaluate(`showPdf(${JSON.stringify(pdfBase64)})`);
}

function hasDarkPixels(canvasLocator: Locator) {
  return canvasLocator.evaluate((canvas: HTMLCanvasElement) =>
    canvas
      .getContext('2d')!
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.some((value, index, data) => index % 4 === 0 && value < 64 && data[index + 3] === 255),
  );
}

test.beforeEach(async ({page}, testInfo) => {
  execFileSync(process.execPath, ['scripts/buildPdfViewer.ts', testInfo.outputDir], {
    cwd: MOBILE_DIRECTORY,
    stdio: 'pipe',
  });
  await page.addInitScript(
    'window.messages = []; window.ReactNativeWebView = {postMessage: data => messages.push(data)}',
  );
  await page.goto(pathToFileURL(testInfo.outputPath('pdfViewer.html')).href);
});

test('draws the text of a PDF offline', async ({context, page}) => {
  await context.setOffline(true);

  await showPdf(page, await createPdfBase64(1));

  await expect(page.locator('canvas')).toHaveAttribute('aria-busy', 'false');
  expect(await hasDarkPixels(page.locator('canvas'))).toBe(true);
});

test('keeps bitmaps only for the pages near the visible area', async ({page}) => {
  await showPdf(page, await createPdfBase64(30));
  await expect(page.locator('canvas').first()).toHaveAttribute('width', '1800');

  await page.locator('canvas').last().scrollIntoViewIfNeeded();

  await expect(page.locator('canvas').last()).toHaveAttribute('width', '1800');
  await expect(page.locator('canvas').first()).toHaveAttribute('width', '0');
});

test('reports an error for data that is not a PDF', async ({page}) => {
  await showPdf(page, btoa('not a PDF'));

  expect(await page.evaluate('messages')).toEqual(['error']);
});

test('reports an error when pdf.js has not loaded', async ({page}) => {
  await page.evaluate('delete globalThis.pdfjsLib');

  await showPdf(page, await createPdfBase64(1));

  expect(await page.evaluate('messages')).toEqual(['error']);
});
