/**
 * The browser's addresses before sign-in. Welcome shows at whatever address was opened, and the
 * other screens carry that address in `?next=`, so that it survives a reload and opens afterwards.
 */
import type { LinkingOptions } from '@react-navigation/native';
import { isLaunchUrlConsumed } from './pending-url';
import type { SignedOutRoutes } from './routes';

/** The trailing slash keeps the address inside the service worker's scope. */
export const HOME_PATH = '/app/';

/** `routes` is the stack above Welcome. */
const SIGNED_OUT_PAGES = [
  { pathname: '/app/sign-in', routes: [{ name: 'SignIn' }] },
  { pathname: '/app/sign-up', routes: [{ name: 'SignUp' }] },
  {
    pathname: '/app/forgot-password',
    routes: [{ name: 'SignIn' }, { name: 'ResetPassword', params: { email: '' } }],
  },
];

function findSignedOutPage(path: string): (typeof SIGNED_OUT_PAGES)[number] | undefined {
  return SIGNED_OUT_PAGES.find(({ pathname }) => path.replace(/\/?(\?.*)?$/, '') === pathname);
}

/** Returns the address that `path` opens for a signed-in user. */
export function getPathAfterSignIn(path: string): string {
  if (!findSignedOutPage(path)) return path;
  const nextPath = new URLSearchParams(path.split('?')[1]).get('next');
  return nextPath?.startsWith(HOME_PATH) ? nextPath : HOME_PATH;
}

export const SIGNED_OUT_LINKING: LinkingOptions<SignedOutRoutes> = {
  prefixes: [],
  getStateFromPath(path) {
    // After a sign-out, the address bar and the history hold the previous user's screens.
    const nextPath = isLaunchUrlConsumed() ? HOME_PATH : getPathAfterSignIn(path);
    const routes = [
      { name: 'Welcome', params: { nextPath } },
      ...(findSignedOutPage(path)?.routes ?? []),
    ];
    return { routes, index: routes.length - 1 };
  },
  getPathFromState({ routes }) {
    const nextPath = (routes[0]?.params as SignedOutRoutes['Welcome'])?.nextPath ?? HOME_PATH;
    const page = SIGNED_OUT_PAGES.find(page => page.routes.at(-1)?.name === routes.at(-1)?.name);
    if (!page) return nextPath;
    if (nextPath === HOME_PATH) return page.pathname;
    // With its slashes intact, parseInvitationUrl still finds an invitation in the address.
    return `${page.pathname}?next=${encodeURIComponent(nextPath).replaceAll('%2F', '/')}`;
  },
};
