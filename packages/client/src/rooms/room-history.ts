/** Loads pages of a room's history. */
import { messageEndpoints, type Message } from '@halaqa/contract';
import type { Api } from '../api/api';
import type { AccountContext } from '../context';
import { LATEST_SEQ, type SeqRange } from './message-history';
import { roomActions } from './rooms-slice';

const PAGE_SIZE = 50;

export interface RoomHistory {
  loadBefore(roomId: string, seq: number): Promise<void>;
  loadAfter(roomId: string, seq: number): Promise<void>;
  /** Loads a page on each side of `seq`, which is then inside a complete range. */
  loadAround(roomId: string, seq: number): Promise<void>;
  /** Caches one message outside the complete ranges, where the sync keeps it current. */
  loadMessage(messageId: string): Promise<void>;
}

/** Without `before`, fetches the newest page. */
export async function fetchPageBefore(
  api: Api,
  roomId: string,
  before?: number
): Promise<{ messages: Message[]; range: SeqRange }> {
  const input = { params: { roomId }, query: { before, limit: PAGE_SIZE } };
  const { items } = await api.call(messageEndpoints.listMessages, input);
  const fromSeq = items.length < PAGE_SIZE ? 0 : (items[0]?.seq ?? 0);
  const toSeq = before === undefined ? LATEST_SEQ : before - 1;
  return { messages: items, range: { fromSeq, toSeq } };
}

export function createRoomHistory({ store, api }: AccountContext): RoomHistory {
  async function loadBefore(roomId: string, seq: number): Promise<void> {
    const page = await fetchPageBefore(api, roomId, seq);
    store.dispatch(roomActions.messagesReceived({ roomId, ...page }));
  }

  async function loadAfter(roomId: string, seq: number): Promise<void> {
    const input = { params: { roomId }, query: { after: seq, limit: PAGE_SIZE } };
    const { items } = await api.call(messageEndpoints.listMessages, input);
    const range = { fromSeq: seq + 1, toSeq: items[PAGE_SIZE - 1]?.seq ?? LATEST_SEQ };
    store.dispatch(roomActions.messagesReceived({ roomId, messages: items, range }));
  }

  return {
    loadBefore,
    loadAfter,
    async loadAround(roomId, seq) {
      await Promise.all([loadBefore(roomId, seq), loadAfter(roomId, seq - 1)]);
    },
    async loadMessage(messageId) {
      const message = await api.call(messageEndpoints.getMessage, { params: { messageId } });
      store.dispatch(roomActions.messagesReceived({ roomId: message.roomId, messages: [message] }));
    },
  };
}
