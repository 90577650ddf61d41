import { deriveKeys } from '../../../apps/server/src/config/keys';
import { buildUnsubscribeUrl } from '../../../apps/server/src/features/notifications/mail-preference';
import { attachFiles } from '../../support/media-journey';
import { buildPickedFile } from '../sample-chat';
import type { Tour } from '../tour';

/** Runs in the page. Keeps toasts on screen by dropping the timers of their durations. */
function disableToastTimers() {
  const setTimer = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...args) =>
    [3000, 6000].includes(delayMs) ? 0 : setTimer(callback, delayMs, ...args);
}

export const NOTICE_TOURS: Tour[] = [
  {
    name: 'notices',
    person: 'teacher',
    async run(app, { teacher, room, texts }, { settings }) {
      const { page, t, openPath, showScene, network } = app;
      await page.evaluate(disableToastTimers);
      await openPath(room.path);
      await attachFiles(app, 'documents', buildPickedFile(texts.handoutName, 0));
      await showScene('toast', t('files.empty', { name: texts.handoutName }));

      const context = {
        settings: { PUBLIC_URL: network.url },
        keys: deriveKeys(settings.AUTH_SECRET),
      };
      await page.goto(buildUnsubscribeUrl(context, teacher.id));
      await showScene('unsubscribe');

      await page.addInitScript(() =>
        Object.defineProperty(window, 'isSecureContext', { value: false })
      );
      await page.goto(`${network.url}/app/`);
      await showScene('insecure-origin', 'HTTPS');
    },
  },
];
