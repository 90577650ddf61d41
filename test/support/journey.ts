/** Playwright fixtures: a server per worker, and one phone-sized browser per person. */
import { test as base, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Language } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';
import { BROWSER_APP_DIRECTORY } from './build-browser-app';
import { PASSWORD, type TestUser } from './builders';
import { startTcpProxy } from './tcp-proxy';
import { startTestServer, type TestServer } from './test-server';

export { expect } from '@playwright/test';

export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };
export const LAPTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

export interface AppOptions extends BrowserContextOptions {
  /** Signs this user in through the screens. */
  user?: TestUser;
  language?: Language;
  path?: string;
}

/** Screens lower in the stack stay in the document, so every lookup is limited to what is visible. */
export function createAppDriver(page: Page, language: Language) {
  const t = getTranslator(language);
  const getText = (text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getField = (label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  const pressButton = (name: string | RegExp) => getButton(name).click();
  const fillField = (label: string, value: string) => getField(label).fill(value);
  return {
    page,
    t,
    getText,
    getButton,
    getField,
    pressButton,
    fillField,
    /** Presses a button of the open sheet. */
    pressSheetButton: (name: string | RegExp) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    /** Presses the list row or card that contains `title`. */
    openItem: (title: string) => page.getByRole('button', { name: title }).click(),
    async signIn({ email }: TestUser) {
      await pressButton(t('accounts.signIn'));
      await fillField(t('accounts.email'), email);
      await fillField(t('accounts.password'), PASSWORD);
      await pressButton(t('accounts.signIn'));
      await getField(t('accounts.password')).waitFor({ state: 'hidden' });
    },
    async sendText(text: string) {
      await fillField(t('composer.placeholder'), text);
      await pressButton(t('composer.send'));
    },
    async chooseFiles(buttonName: string, files) {
      const chooser = page.waitForEvent('filechooser');
      await pressButton(buttonName);
      await (await chooser).setFiles(files);
    },
  };
}

/** Runs in the page, so that a violation of the content security policy fails any journey. */
function throwOnPolicyViolation() {
  addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile }) => {
    throw new Error(`${effectiveDirective} blocked ${blockedURI} in ${sourceFile}`);
  });
}

export type App = ReturnType<typeof createAppDriver> & {
  network: Awaited<ReturnType<typeof startTcpProxy>>;
};

export const test = base.extend<
  { openApp: (options?: AppOptions) => Promise<App> },
  { server: TestServer }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({
        browserAppDirectory: BROWSER_APP_DIRECTORY,
        settings: { SUPPORT_EMAIL: 'support@university.test' },
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async openApp({ browser, server }, provide) {
    const pageErrors: Error[] = [];
    await provide(
      async ({ user, language = user?.language ?? 'en', path = '/app/', ...options } = {}) => {
        const network = await startTcpProxy(() => server.url);
        const context = await browser.newContext({
          ...PHONE,
          locale: language,
          timezoneId: 'Asia/Riyadh',
          // Precaching would download the whole app again for every person in every journey.
          serviceWorkers: 'block',
          ...options,
        });
        server.addCleanup(() => network.close());
        server.addCleanup(() => context.close());
        context.on('weberror', error => pageErrors.push(error.error()));
        await context.addInitScript(throwOnPolicyViolation);
        const app = { ...createAppDriver(await context.newPage(), language), network };
        await app.page.goto(network.url + path);
        if (user) await app.signIn(user);
        return app;
      }
    );
    await server.runCleanups();
    server.clock.reset();
    base.expect(pageErrors).toEqual([]);
  },
});
