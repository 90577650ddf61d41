/** Removes expired challenges and idle sessions. */
import { lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job';
import { endSessions, SESSION_IDLE_LIFETIME_MS } from './sessions';
import { challenges, sessions } from './tables';

export const expireCredentialsJob: Job = {
  name: 'expire_credentials',
  schedule: '7 * * * *',
  async run(context) {
    const now = context.clock.now();
    await context.db.delete(challenges).where(lt(challenges.expiresAt, now));
    const idleSince = new Date(now.getTime() - SESSION_IDLE_LIFETIME_MS);
    await endSessions(context, lt(sessions.refreshedAt, idleSince));
  },
};
