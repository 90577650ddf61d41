/** Argon2id password hashes, and the rate-limited check of a password. */
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { ApiError, type SignIn } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { users, type UserRow } from './tables';

/** Keyboards differ in whether they compose a letter and its mark into one code point. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Returns the user that the credentials belong to, or throws `wrong_credentials`. */
export async function verifyCredentials(
  context: ServerContext,
  { email, password }: SignIn
): Promise<UserRow> {
  await context.rateLimits.consume('passwordAttemptsPerMailbox', email);
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  if (!user?.passwordHash || user.disabledAt) {
    // Hashing takes as long as verifying, so the timing does not reveal an unknown address.
    await hashPassword(password);
    throw new ApiError('wrong_credentials');
  }
  if (!(await verify(user.passwordHash, normalizePassword(password)))) {
    throw new ApiError('wrong_credentials');
  }
  await context.rateLimits.refund('passwordAttemptsPerMailbox', email);
  return user;
}
