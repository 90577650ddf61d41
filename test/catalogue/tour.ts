/** Runs a tour: one person's walk through scenes, each of which is handed to an inspector. */
import type { Page } from '@playwright/test';
import { expect, type App, type AppOptions } from '../support/journey';
import { test as base } from '../support/moodle-journey';
import { createSampleData } from './sample-data';

const STABLE_FRAME_COUNT = 3;

interface TourDriver extends App {
  /** Goes to an address under `/app` without a reload. */
  openPath: (path: string) => Promise<void>;
  /** Declares that the page shows the scene `name` once `expectedText` is visible. */
  showScene: (name: string, expectedText?: string) => Promise<void>;
  /** Declares a scene that keeps its loading indicator. */
  showLoadingScene: (name: string) => Promise<void>;
  /** Presses the buttons in order, declares the sheet that they open as a scene, and closes it. */
  showSheet: (name: string, ...buttonNames: string[]) => Promise<void>;
}

export interface Tour {
  name: string;
  /** A key of the sample's people. Without it, the tour starts signed out. */
  person?: string;
  run: (app: TourDriver, sample, server) => Promise<void>;
}

/** Waits until fonts and images have loaded and the document has stopped changing. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async frameCount => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount++ < frameCount) {
      await document.fonts.ready;
      await Promise.allSettled([...document.images].map(image => image.decode()));
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

function createTourDriver(app: App, inspectScene): TourDriver {
  const { page, t } = app;
  const dialog = page.getByRole('dialog');

  async function showLoadingScene(name: string) {
    await waitForStableLayout(page);
    await base.step(name, () => inspectScene(page, name));
  }

  async function showScene(name: string, expectedText?: string) {
    if (expectedText) {
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
    }
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
    await showLoadingScene(name);
  }

  return {
    ...app,
    showScene,
    showLoadingScene,
    async openPath(path) {
      await page.evaluate(url => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app${path}`);
      await waitForStableLayout(page);
    },
    async showSheet(name, ...buttonNames) {
      for (const buttonName of buttonNames) {
        await page.getByRole('button', { name: buttonName }).last().click();
      }
      await dialog.waitFor();
      await showScene(name);
      await page.keyboard.press('Escape');
      await dialog.waitFor({ state: 'hidden' });
    },
  };
}

export const test = base.extend({
  /** Tours leave the sample data as it is, so a worker creates it once per language. */
  getSampleData: [
    async ({ server }, provide) => {
      const samples = {};
      await provide(language => (samples[language] ??= createSampleData(server, language)));
    },
    { scope: 'worker' },
  ],

  async runTour({ openApp, getSampleData, server }, provide) {
    await provide(async (tour: Tour, options: AppOptions, inspectScene) => {
      const sample = await getSampleData(options.language);
      const user = sample[tour.person];
      const app = await openApp({ ...options, user, permissions: ['microphone'] });
      await tour.run(createTourDriver(app, inspectScene), sample, server);
    });
  },
});
