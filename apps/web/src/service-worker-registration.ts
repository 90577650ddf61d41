/**
 * Registers the service worker. A new release downloads in the background, and takes over when the
 * app next loads with no other tab open: a running tab still needs its own release's chunks.
 */

const OPEN_TAB_LOCK = 'open-tab';
const UPDATE_CHECK_INTERVAL_MS = 3_600_000;

/** The browser does this by itself once every tab has closed, but not on a reload. */
async function activateIfOnlyTab(worker: ServiceWorker): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.filter(lock => lock.name === OPEN_TAB_LOCK).length > 1) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  worker.postMessage({ type: 'SKIP_WAITING' });
}

/** Resolves once this tab holds the lock, which it keeps until it closes. */
function holdOpenTabLock(): Promise<void> {
  return new Promise(resolve => {
    void navigator.locks.request(OPEN_TAB_LOCK, { mode: 'shared' }, () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

export async function registerServiceWorker(): Promise<void> {
  // Only a build has a worker.
  if (!import.meta.env.PROD) return;
  await holdOpenTabLock();
  const waitingWorker = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (waitingWorker) await activateIfOnlyTab(waitingWorker);

  const registration = await navigator.serviceWorker.register(`${import.meta.env.BASE_URL}sw.js`);
  // The check fails while offline, and is then left to the next interval.
  setInterval(() => void registration.update().catch(() => undefined), UPDATE_CHECK_INTERVAL_MS);
}
