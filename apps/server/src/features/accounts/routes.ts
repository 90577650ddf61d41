import { accountEndpoints, type Tokens } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { getClientAddress } from '../../http/client-address';
import { defineRoute, type HttpContext } from '../../http/route';
import { refreshNotificationAudiences } from '../../realtime/subscriptions';
import type { Feature } from '../feature';
import { deleteAccount } from './account-deletion';
import { clearDownloadCookie, readDownloadCookie, setDownloadCookie } from './authentication';
import { mailChallengeJob } from './challenges';
import { expireCredentialsJob } from './expiry-job';
import { completePasswordReset, startPasswordReset } from './password-reset';
import { verifyCredentials } from './passwords';
import { presentUser, updateProfile } from './profile';
import { refreshSession, signOut, startSession, type IssuedSession } from './sessions';
import { completeSignUp, startSignUp } from './sign-up';

function limitByAddress(context: ServerContext, http: HttpContext): Promise<void> {
  const address = getClientAddress(context.settings, http);
  return context.rateLimits.consume('credentialRequestsPerAddress', address);
}

function deliverSession(context: ServerContext, http: HttpContext, session: IssuedSession): Tokens {
  setDownloadCookie(context, http, session.sessionId);
  return session.tokens;
}

export const accountsFeature: Feature = {
  jobs: [mailChallengeJob, expireCredentialsJob],
  routes: [
    defineRoute(accountEndpoints.signUp, async (context, { body, http }) => {
      await limitByAddress(context, http);
      return startSignUp(context, body);
    }),
    defineRoute(accountEndpoints.verifySignUp, async (context, { body, http }) => {
      await limitByAddress(context, http);
      const user = await completeSignUp(context, body);
      return deliverSession(context, http, await startSession(context, user));
    }),
    defineRoute(accountEndpoints.signIn, async (context, { body, http }) => {
      await limitByAddress(context, http);
      const user = await verifyCredentials(context, body);
      return deliverSession(context, http, await startSession(context, user));
    }),
    defineRoute(accountEndpoints.requestPasswordReset, async (context, { body, http }) => {
      await limitByAddress(context, http);
      return startPasswordReset(context, body);
    }),
    defineRoute(accountEndpoints.resetPassword, async (context, { body, http }) => {
      await limitByAddress(context, http);
      const user = await completePasswordReset(context, body);
      return deliverSession(context, http, await startSession(context, user));
    }),
    defineRoute(accountEndpoints.refreshTokens, async (context, { body, http }) =>
      deliverSession(context, http, await refreshSession(context, body.refreshToken))
    ),
    defineRoute(accountEndpoints.signOut, async (context, { body, http }) => {
      const sessionId = await signOut(context, body.refreshToken);
      const cookieSessionId = readDownloadCookie(context, http);
      // A sign-out made offline can arrive after the next person has signed in to that browser.
      if (!cookieSessionId || cookieSessionId === sessionId) clearDownloadCookie(http);
    }),
    defineRoute(accountEndpoints.getProfile, (_context, { caller }) =>
      Promise.resolve(presentUser(caller))
    ),
    defineRoute(accountEndpoints.updateProfile, async (context, { caller, body }) => {
      const user = await updateProfile(context, caller, body);
      if (body.pushEnabled !== undefined) await refreshNotificationAudiences(context, user.id);
      return presentUser(user);
    }),
    defineRoute(accountEndpoints.deleteAccount, async (context, { caller, body, http }) => {
      await deleteAccount(context, { email: presentUser(caller).email, password: body.password });
      clearDownloadCookie(http);
    }),
  ],
};
