/** Mailed six-digit codes that prove control of an e-mail address. */
import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { ApiError, LIMITS, type ChallengeAnswer } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';
import { computeHmac } from '../../config/keys';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { enqueueJob, type Job } from '../../jobs/job';
import { challenges, users, type ChallengeRow } from './tables';

const MAX_ATTEMPTS = 5;

function hashCode(context: ServerContext, { challengeId, code }: ChallengeAnswer): string {
  return computeHmac(context.keys.challengeCode, `${challengeId}:${code}`);
}

function computeExpiry(context: ServerContext): Date {
  return new Date(context.clock.now().getTime() + LIMITS.mailedCodeLifetimeMs);
}

/**
 * The job creates the code, so that no stored payload holds it, and so that neither the response
 * nor its timing depends on whether the address has an account.
 */
export const mailChallengeJob: Job<{ challengeId: string }> = {
  name: 'mail_challenge',
  maxAttempts: 7,
  async run(context, { challengeId }) {
    const { db, mailer } = context;
    const [challenge] = await db.select().from(challenges).where(eq(challenges.id, challengeId));
    if (!challenge) return;
    const { email, language, purpose } = challenge;
    const t = getTranslator(language);

    const [user] = await db.select().from(users).where(eq(users.email, email));
    if (purpose === 'password_reset' && (!user || user.disabledAt)) return;
    if (purpose === 'sign_up' && user) {
      const subject = t('mail.accountExists.subject');
      await mailer.send({
        to: email,
        language,
        subject,
        paragraphs: [t('mail.accountExists.body')],
      });
      return;
    }

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await db
      .update(challenges)
      .set({
        codeHash: hashCode(context, { challengeId, code }),
        expiresAt: computeExpiry(context),
      })
      .where(eq(challenges.id, challengeId));
    await mailer.send({
      to: email,
      language,
      subject: t(`mail.codes.${purpose}.subject`),
      paragraphs: [t(`mail.codes.${purpose}.body`), code, t('mail.codeExpiry')],
    });
  },
};

export async function startChallenge(
  context: ServerContext,
  challenge: Pick<ChallengeRow, 'purpose' | 'email' | 'language' | 'pendingUser'>
): Promise<{ challengeId: string }> {
  await context.rateLimits.consume('mailsPerMailbox', challenge.email);
  return context.db.transaction(async tx => {
    const row = { ...challenge, expiresAt: computeExpiry(context) };
    const { id } = takeSingleRow(await tx.insert(challenges).values(row).returning());
    await enqueueJob(tx, mailChallengeJob, { challengeId: id });
    return { challengeId: id };
  });
}

/** Consumes the challenge if `answer` is right. Throws `wrong_code` in every other case. */
export async function consumeChallenge(
  context: ServerContext,
  purpose: ChallengeRow['purpose'],
  answer: ChallengeAnswer
): Promise<ChallengeRow> {
  const { db } = context;
  const [attempted] = await db
    .update(challenges)
    .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
    .where(
      and(
        eq(challenges.id, answer.challengeId),
        eq(challenges.purpose, purpose),
        lt(challenges.attemptCount, MAX_ATTEMPTS),
        gt(challenges.expiresAt, context.clock.now())
      )
    )
    .returning();
  if (attempted?.codeHash !== hashCode(context, answer)) throw new ApiError('wrong_code');
  const [consumed] = await db.delete(challenges).where(eq(challenges.id, attempted.id)).returning();
  if (!consumed) throw new ApiError('wrong_code');
  return consumed;
}
