/** The unsent composer text of each room. It is kept out of the store so typing renders nothing. */
import * as z from 'zod';
import type { AccountStorage } from '../storage/account-storage';

const DraftSchema = z.object({ roomId: z.string(), text: z.string() });

export interface Drafts {
  get(roomId: string): string;
  save(roomId: string, text: string): void;
}

export async function openDrafts(storage: AccountStorage): Promise<Drafts> {
  const stored = await storage.readAll('drafts', DraftSchema);
  const textsByRoom = new Map(stored.map(({ roomId, text }) => [roomId, text]));
  return {
    get: roomId => textsByRoom.get(roomId) ?? '',
    save(roomId, text) {
      textsByRoom.set(roomId, text);
      const write = text
        ? storage.write('drafts', roomId, { roomId, text })
        : storage.remove('drafts', roomId);
      // With a full device the draft still lasts until the app closes.
      write.catch(() => undefined);
    },
  };
}
