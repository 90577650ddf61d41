/** Stores tokens encrypted, and runs calls to Moodle as a connected user. */
import { and, eq } from 'drizzle-orm';
import { compactDecrypt, CompactEncrypt } from 'jose';
import { ApiError, type ApiErrorCode, type Language } from '@halaqa/contract';
import {
  hasFault,
  MoodleError,
  type MoodleFault,
  type MoodleSession,
  type MoodleSite,
} from '@halaqa/moodle';
import type { ServerContext } from '../../context';
import { audiences } from '../../realtime/audiences';
import { users } from '../accounts/tables';
import { moodleAccounts } from './tables';

/** Below the devices' own timeout, so that they can say that Moodle is the one at fault. */
const REQUEST_TIMEOUT_MS = 10_000;
const JOB_TIMEOUT_MS = 30_000;

const ERROR_CODE_BY_FAULT: Record<MoodleFault, ApiErrorCode> = {
  unreachable: 'moodle_unavailable',
  maintenance: 'moodle_unavailable',
  invalid_response: 'moodle_unavailable',
  service_disabled: 'moodle_service_disabled',
  invalid_token: 'moodle_disconnected',
  too_large: 'too_large',
  refused: 'moodle_forbidden',
};

export interface UserSession extends MoodleSession {
  userId: string;
  moodleUserId: number;
  language: Language;
}

export function requireSite({ settings }: ServerContext): MoodleSite {
  if (!settings.MOODLE_URL) throw new ApiError('not_found', { message: 'MOODLE_URL is not set' });
  return { url: settings.MOODLE_URL, timeoutMs: REQUEST_TIMEOUT_MS };
}

/** Tells the users' devices to load their Moodle state again. */
export function announceMoodleChange(
  { io }: ServerContext,
  ...userIds: [string, ...string[]]
): void {
  io.to(userIds.map(audiences.user)).emit('moodle:updated');
}

export function encryptToken({ keys }: ServerContext, token: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keys.moodleToken);
}

async function decryptToken({ keys }: ServerContext, encryptedToken: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedToken, keys.moodleToken).catch(() => {
    throw new MoodleError('invalid_token', 'token was encrypted under another AUTH_SECRET');
  });
  return Buffer.from(plaintext).toString();
}

/** Rejects with a `MoodleError`. A token that Moodle rejects is erased. */
export async function runAsMoodleUser<Result>(
  context: ServerContext,
  userId: string,
  run: (session: UserSession) => Promise<Result>,
  timeoutMs = JOB_TIMEOUT_MS
): Promise<Result> {
  const { url } = requireSite(context);
  const [row] = await context.db
    .select({ account: moodleAccounts, language: users.language })
    .from(moodleAccounts)
    .innerJoin(users, eq(users.id, moodleAccounts.userId))
    .where(eq(moodleAccounts.userId, userId));
  if (!row?.account.encryptedToken) throw new MoodleError('invalid_token', 'no token is stored');
  const { encryptedToken, moodleUserId } = row.account;
  try {
    const token = await decryptToken(context, encryptedToken);
    return await run({ url, timeoutMs, token, userId, moodleUserId, language: row.language });
  } catch (error) {
    if (hasFault(error, 'invalid_token')) {
      const hasSameToken = eq(moodleAccounts.encryptedToken, encryptedToken);
      await context.db
        .update(moodleAccounts)
        .set({ encryptedToken: null })
        .where(and(eq(moodleAccounts.userId, userId), hasSameToken));
      announceMoodleChange(context, userId);
    }
    throw error;
  }
}

export function throwAsApiError(error: unknown): never {
  if (!(error instanceof MoodleError)) throw error;
  throw new ApiError(ERROR_CODE_BY_FAULT[error.fault], { message: error.message });
}

/** Like `runAsMoodleUser`, for a call that a device waits for. Rejects with an `ApiError`. */
export function requestAsMoodleUser<Result>(
  context: ServerContext,
  userId: string,
  run: (session: UserSession) => Promise<Result>
): Promise<Result> {
  return runAsMoodleUser(context, userId, run, REQUEST_TIMEOUT_MS).catch(throwAsApiError);
}
