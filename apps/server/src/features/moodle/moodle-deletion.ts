/** Erases what is stored about Moodle for an account or a room. */
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { moodleAccounts, moodleAnnouncements, moodleImports, moodleLinks } from './tables';

export async function deleteMoodleAccount(tx: Executor, userId: string): Promise<void> {
  await tx.delete(moodleAccounts).where(eq(moodleAccounts.userId, userId));
}

export async function deleteRoomMoodleData(tx: Executor, roomId: string): Promise<void> {
  for (const table of [moodleLinks, moodleImports, moodleAnnouncements]) {
    await tx.delete(table).where(eq(table.roomId, roomId));
  }
}
