/** Identifies a message's file: on the server by URL, and in the device's media store by key. */
import { attachmentEndpoints, type Attachment, type Message } from '@halaqa/contract';
import type { Api } from '../api/api';
import { findSeqIndex } from '../rooms/message-history';
import { selectRoom, selectRoomContent } from '../rooms/room-selectors';
import type { AccountState } from '../store';

export interface MessageLocation {
  roomId: string;
  seq: number;
}

export interface MediaFile extends MessageLocation {
  attachment: Attachment;
  variant: 'original' | 'thumbnail';
}

/** The key names the message, because a deleted message no longer names its attachment. */
export function buildMediaKey({ roomId, seq, attachment, variant }: MediaFile): string {
  return [roomId, seq, attachment.id, variant].join('_');
}

export function parseMediaKey(key: string): MessageLocation {
  const [roomId = '', seq] = key.split('_');
  return { roomId, seq: Number(seq) };
}

export function buildMediaUrl(api: Api, { attachment, variant }: MediaFile): string {
  const params = { attachmentId: attachment.id };
  return variant === 'thumbnail'
    ? api.buildUrl(attachmentEndpoints.downloadThumbnail, { params })
    : api.buildUrl(attachmentEndpoints.downloadAttachment, { params, query: {} });
}

export function selectMessageAt(
  state: AccountState,
  { roomId, seq }: MessageLocation
): Message | undefined {
  const messages = selectRoomContent(state, roomId)?.messages ?? [];
  const message = messages[findSeqIndex(messages, seq)];
  return message?.seq === seq ? message : undefined;
}

/** Whether the message was deleted, or its room is no longer on this device. */
export function selectIsMediaRemoved(state: AccountState, location: MessageLocation): boolean {
  return (
    !selectRoom(state, location.roomId) || selectMessageAt(state, location)?.state === 'deleted'
  );
}
