/** Replaces the app over plain HTTP, where browsers withhold Web Locks and offline storage. */
import type { ReactNode } from 'react';
import { getLanguageDirection, LANGUAGES } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';

export function InsecureOriginPage(): ReactNode {
  const secureUrl = location.href.replace(/^http:/, 'https:');
  return (
    <div className="insecure-origin">
      {LANGUAGES.map(language => {
        const t = getTranslator(language);
        return (
          <section key={language} lang={language} dir={getLanguageDirection(language)}>
            <h1>{t('browser.needsHttps')}</h1>
            <p>{t('browser.needsHttpsHint')}</p>
            <a href={secureUrl}>{t('browser.openSecureAddress')}</a>
          </section>
        );
      })}
    </div>
  );
}
