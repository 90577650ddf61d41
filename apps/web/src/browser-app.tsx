/** Renders the app with the browser's device adapters. */
import { createRoot } from 'react-dom/client';
import { HalaqaApp, type PushService } from '@halaqa/screens';
import { browserDevice } from './device/browser-device';
import { InsecureOriginPage } from './insecure-origin-page';
import { PageTheme } from './page-theme';
import { registerServiceWorker } from './service-worker-registration';
import './page.css';

export function renderBrowserApp(pushService?: PushService): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no element with id "root"');
  createRoot(container).render(
    <>
      <PageTheme />
      {isSecureContext ? (
        <HalaqaApp device={browserDevice} pushService={pushService} />
      ) : (
        <InsecureOriginPage />
      )}
    </>
  );
  // Without a worker the app still runs, and needs the server only to load.
  if (isSecureContext) registerServiceWorker().catch(() => undefined);
}
