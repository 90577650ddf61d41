/** The page behind a mail's unsubscribe link. Mail scanners open links, so it asks first. */
import { html } from 'hono/html';
import { getLanguageDirection, type Language } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';

export async function renderUnsubscribePage(
  language: Language,
  step: 'confirm' | 'done'
): Promise<string> {
  const t = getTranslator(language);
  const form = html`<form method="post">
    <button>${t('notifications.mail.unsubscribe')}</button>
  </form>`;
  const page = await html`<!doctype html>
    <html lang="${language}" dir="${getLanguageDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${t('common.appName')}</title>
        <style>
          body {
            max-width: 28rem;
            margin: 15vh auto 0;
            padding: 0 1.5rem;
            font:
              1rem/1.6 system-ui,
              sans-serif;
            color: light-dark(#1a1a2e, #f1f4fa);
            background: light-dark(#fafafa, #1a1a2e);
          }
          h1 {
            font-size: 1.5rem;
            line-height: 1.3;
          }
          button {
            width: 100%;
            min-height: 3rem;
            border: 0;
            border-radius: 10px;
            font: inherit;
            font-weight: 600;
            color: light-dark(#ffffff, #1a1a2e);
            background: light-dark(#006b7a, #00d9ff);
          }
        </style>
      </head>
      <body>
        <main>
          <img src="/app/icon-192.png" alt="${t('common.appName')}" width="64" height="64" />
          <h1>${t(`notifications.unsubscribePage.${step}.title`)}</h1>
          <p>${t(`notifications.unsubscribePage.${step}.body`)}</p>
          ${step === 'confirm' && form}
        </main>
      </body>
    </html>`;
  return page.toString();
}
