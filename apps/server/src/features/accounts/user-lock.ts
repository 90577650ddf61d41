import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { users } from './tables';

/** Serializes a user's transactions, so that a retry waits for an attempt that is still running. */
export async function lockUser(tx: Executor, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
}
