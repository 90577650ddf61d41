/** Connects and disconnects a user's Moodle account. */
import { eq } from 'drizzle-orm';
import { ApiError, APP_URL_SCHEME, type MoodleAccount, type MoodleConnect } from '@halaqa/contract';
import * as moodle from '@halaqa/moodle';
import { computeHmac } from '../../config/keys';
import type { ServerContext } from '../../context';
import { isUniqueViolation } from '../../db/database';
import type { Caller } from '../accounts/authentication';
import { announceMoodleChange, encryptToken, requireSite, throwAsApiError } from './moodle-access';
import { resumeWaitingWork } from './scheduled-work';
import { moodleAccounts } from './tables';

const PASSPORT_PERIOD_MS = 15 * 60_000;

export async function getMoodleAccount(
  { db, settings }: ServerContext,
  userId: string
): Promise<MoodleAccount> {
  const siteUrl = settings.MOODLE_URL;
  if (!siteUrl) return { state: 'disabled', siteUrl: null, username: null };
  const [account] = await db.select().from(moodleAccounts).where(eq(moodleAccounts.userId, userId));
  if (!account) return { state: 'disconnected', siteUrl, username: null };
  const { encryptedToken, username } = account;
  return { state: encryptedToken ? 'connected' : 'expired', siteUrl, username };
}

/** Binds a browser sign-in to one session and period, so that nobody can inject their own token. */
function derivePassport(context: ServerContext, caller: Caller, periodOffset = 0): string {
  const period = Math.floor(context.clock.now().getTime() / PASSPORT_PERIOD_MS) + periodOffset;
  return computeHmac(context.keys.moodlePassport, `${caller.sessionId}:${period}`);
}

export async function findLaunchUrl(
  context: ServerContext,
  caller: Caller
): Promise<string | null> {
  const site = requireSite(context);
  if (!(await moodle.usesBrowserSignIn(site).catch(throwAsApiError))) return null;
  return moodle.buildLaunchUrl(site, derivePassport(context, caller), APP_URL_SCHEME);
}

async function obtainToken(
  context: ServerContext,
  caller: Caller,
  { username, password, token, callbackUrl = '' }: MoodleConnect
): Promise<string> {
  const site = requireSite(context);
  if (token) return token;
  if (username && password) return moodle.requestToken(site, username, password);
  const launchToken =
    moodle.readLaunchToken(site, derivePassport(context, caller), callbackUrl) ??
    moodle.readLaunchToken(site, derivePassport(context, caller, -1), callbackUrl);
  if (!launchToken) throw new ApiError('moodle_refused');
  return launchToken;
}

export async function connectMoodle(
  context: ServerContext,
  caller: Caller,
  input: MoodleConnect
): Promise<MoodleAccount> {
  const site = requireSite(context);
  await context.rateLimits.consume('moodleSignInsPerUser', caller.id);
  try {
    const token = await obtainToken(context, caller, input);
    const { id, username } = await moodle.getTokenUser({
      ...site,
      token,
      language: caller.language,
    });
    const values = {
      moodleUserId: id,
      username,
      encryptedToken: await encryptToken(context, token),
    };
    await context.db.transaction(async tx => {
      await tx
        .insert(moodleAccounts)
        .values({ ...values, userId: caller.id })
        .onConflictDoUpdate({ target: moodleAccounts.userId, set: values });
      await resumeWaitingWork(tx, caller.id);
    });
  } catch (error) {
    if (isUniqueViolation(error)) throw new ApiError('moodle_account_taken');
    if (moodle.hasFault(error, 'refused', 'invalid_token')) throw new ApiError('moodle_refused');
    throwAsApiError(error);
  }
  await context.rateLimits.refund('moodleSignInsPerUser', caller.id);
  announceMoodleChange(context, caller.id);
  return getMoodleAccount(context, caller.id);
}
