/** Sign-up. The account exists only once its mailed code has been entered. */
import {
  ApiError,
  createInvalidInputError,
  type ChallengeAnswer,
  type SignUp,
} from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { consumeChallenge, startChallenge } from './challenges';
import { hashPassword } from './passwords';
import { users, type UserRow } from './tables';

/** Matches whole domains only: students are often on a subdomain of the staff's domain. */
function isDomainAllowed(email: string, allowedDomains: string[] | undefined): boolean {
  return allowedDomains?.some(domain => email.endsWith(`@${domain}`)) ?? true;
}

export async function startSignUp(
  context: ServerContext,
  { email, password, language, ...profile }: SignUp
): Promise<{ challengeId: string }> {
  const { SIGNUP_EMAIL_DOMAINS, TEACHER_EMAIL_DOMAINS } = context.settings;
  if (!isDomainAllowed(email, SIGNUP_EMAIL_DOMAINS)) {
    throw createInvalidInputError({ email: { reason: 'domain_not_allowed' } });
  }
  if (profile.role === 'teacher' && !isDomainAllowed(email, TEACHER_EMAIL_DOMAINS)) {
    throw createInvalidInputError({ email: { reason: 'teacher_domain_not_allowed' } });
  }
  const pendingUser = { ...profile, passwordHash: await hashPassword(password) };
  return startChallenge(context, { purpose: 'sign_up', email, language, pendingUser });
}

export async function completeSignUp(
  context: ServerContext,
  answer: ChallengeAnswer
): Promise<UserRow> {
  const { email, language, pendingUser } = await consumeChallenge(context, 'sign_up', answer);
  if (!pendingUser) throw new Error(`Sign-up challenge ${answer.challengeId} has no pendingUser`);
  const [user] = await context.db
    .insert(users)
    .values({ ...pendingUser, email, language, createdAt: context.clock.now() })
    .onConflictDoNothing({ target: users.email })
    .returning();
  // Another attempt for the same address was completed first.
  if (!user) throw new ApiError('wrong_code');
  return user;
}
