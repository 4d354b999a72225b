import {LANGUAGES} from '@trajin/domain';
import {VIEWPORTS, type ViewportName} from '../../dev/testing/viewports.ts';
import type {BrowserApp} from '../support/browserApp.ts';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const TEXT_SCALES = [1, 2, 3.571];
// Lists measure their rows and lay them out again over several frames.
const LAYOUT_DELAY_MS = 250;

export const VARIANTS = LANGUAGES.flatMap(language =>
  TEXT_SCALES.flatMap(textScale =>
    (Object.keys(VIEWPORTS) as ViewportName[]).flatMap(viewport =>
      COLOR_SCHEMES.map(colorScheme => ({
        name: `${viewport}-${colorScheme}-${textScale}x-${language}`,
        viewport,
        colorScheme,
        textScale,
        language,
      })),
    ),
  ),
);

export type Variant = (typeof VARIANTS)[number];

export const QUICK_VARIANT_PATTERN = '^(tablet-light-1x-es|phone-light-1x-en|phone-dark-1x-es|phone-dark-3.571x-es)$';

export async function applyVariant(
  app: BrowserApp,
  {viewport, colorScheme, textScale, language}: Variant,
): Promise<void> {
  await app.page.emulateMedia({colorScheme});
  // The preview can miss the change of colour scheme if it renders before the next frame.
  await app.page.evaluate(() => new Promise(requestAnimationFrame));
  await app.page.setViewportSize(VIEWPORTS[viewport]);
  await app.setLanguage(language);
  await app.setTextScale(textScale);
  await app.page.waitForTimeout(LAYOUT_DELAY_MS);
  await app
    .getByLabel(/^(Loading|Cargando)$/)
    .or(app.page.locator('[role="img"][aria-busy]'))
    .first()
    .waitFor({state: 'detached'});
}
