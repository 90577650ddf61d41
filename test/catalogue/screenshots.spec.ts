/** Saves every scene as `screenshots/<language>-<scheme>-<size>/<tour>-<scene>.png`. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LANGUAGES } from '@halaqa/contract';
import { expect, LAPTOP, PHONE } from '../support/journey';
import { expectAccessibleScene } from './accessibility-checks';
import { test, waitForStableLayout } from './tour';
import { TOURS } from './tours';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const COLOR_SCHEMES = ['light', 'dark'] as const;
const SCHEME_CHANGE_TIMEOUT_MS = 10_000;
const BACKGROUNDS = { light: '#FAFAFA', dark: '#1A1A2E' };
const SIZES = [
  { name: '390', viewport: PHONE.viewport, textScale: 1, isAudited: true },
  { name: '320', viewport: { width: 320, height: 640 }, textScale: 1 },
  { name: 'large-text', viewport: PHONE.viewport, textScale: 2 },
  { name: 'laptop', viewport: LAPTOP.viewport, textScale: 1, isAudited: true },
];
/** The pictures that are also saved in `docs/screenshots/`, with their names there. */
const README_PICTURES = {
  'ar-light-390/student-chat-chat': 'chat-arabic',
  'en-dark-390/student-chat-chat': 'chat-dark',
  'ar-light-390/student-assignments-marked': 'assignment',
  'en-light-390/teacher-assignments-due': 'due',
  'en-light-laptop/teacher-assignments-submissions': 'submissions-laptop',
};
const PICTURE_FILTER = new RegExp(process.env.PICTURES ?? '');

/** Runs in the page. Scales text alone, as a phone's text size setting does. */
function scaleText(factor: number) {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property]?.endsWith('px')) {
        style[property] = `${parseFloat(style[property]) * factor}px`;
      }
    }
  }
}

/** Chromium drops the change event if the page reads the media query first, so a retry toggles it. */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const otherScheme = COLOR_SCHEMES.find(scheme => scheme !== colorScheme);
  let attemptCount = 0;
  await expect(async () => {
    if (attemptCount++ > 0) {
      await page.emulateMedia({ colorScheme: otherScheme });
      await waitForStableLayout(page);
    }
    await page.emulateMedia({ colorScheme });
    // A page that the server renders follows the scheme without a script.
    if (!page.url().includes('/app/')) return;
    await expect(page.locator('html')).toHaveCSS('--color-background', BACKGROUNDS[colorScheme], {
      timeout: SCHEME_CHANGE_TIMEOUT_MS,
    });
  }).toPass({ timeout: 6 * SCHEME_CHANGE_TIMEOUT_MS });
  await waitForStableLayout(page);
}

async function savePicture(page, pictureName: string, colorScheme, size) {
  const { viewport, textScale } = size;
  await page.setViewportSize(viewport);
  await page.evaluate(scaleText, textScale);
  await applyColorScheme(page, colorScheme);
  const png = await page.screenshot({ path: `${ROOT_DIRECTORY}screenshots/${pictureName}.png` });
  await page.evaluate(scaleText, 1 / textScale);
  if (size.isAudited) await expectAccessibleScene(page, pictureName);
  if (pictureName in README_PICTURES) {
    await sharp(png)
      .png({ palette: true })
      .toFile(`${ROOT_DIRECTORY}docs/screenshots/${README_PICTURES[pictureName]}.png`);
  }
}

for (const language of LANGUAGES) {
  for (const tour of TOURS) {
    test(`${tour.name} @${language}`, ({ runTour }) =>
      runTour(tour, { language }, async (page, sceneName) => {
        // Removes the hover state that the last click left.
        await page.mouse.move(0, 0);
        for (const size of SIZES) {
          for (const scheme of COLOR_SCHEMES) {
            const name = `${language}-${scheme}-${size.name}/${tour.name}-${sceneName}`;
            if (PICTURE_FILTER.test(name)) await savePicture(page, name, scheme, size);
          }
        }
        await page.setViewportSize(PHONE.viewport);
        await waitForStableLayout(page);
      }));
  }
}
