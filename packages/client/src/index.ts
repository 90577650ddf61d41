export type { Account } from './account';
export { createApi, type Api, type CallArguments } from './api/api';
export { isTransientError, toApiError } from './api/api-errors';
export { uploadFile } from './api/upload';
export { startClient, type Client, type ClientOptions } from './client';
export { selectClockOffsetMs } from './clock/server-clock';
export {
  selectConnectionStatus,
  selectIsOutageLasting,
  selectViewedRoomId,
  type ConnectionStatus,
} from './connection/connection-slice';
export type * from './device';
export { selectDownload, type DownloadState } from './downloads/downloads-slice';
export { selectMessageAtSeq, type NotificationEvent } from './notifications/notifications';
export type { PlaybackSource } from './media/media-cache';
export { buildMediaUrl, selectIsMediaRemoved, type MediaFile } from './media/media-file';
export { findFileError } from './outbox/outbox';
export { isAwaitingReceipt } from './outbox/outbox-entry';
export type { MessageEntry, OutboxEntry, OutboxFile, SubmissionEntry } from './outbox/outbox-entry';
export * from './outbox/outbox-selectors';
export { PermissionDeniedError, type DevicePermission } from './permission-error';
export { selectUser } from './profile/profile-slice';
export { invalidateQueries, queryTags, useLoadQuery } from './queries/query-cache';
export type { CachedRoom, RoomContent, RoomSummary } from './rooms/cached-room';
export { findCompleteRange, LATEST_SEQ, mergeMessages } from './rooms/message-history';
export * from './rooms/room-selectors';
export type { UnavailableReason } from './rooms/rooms-slice';
export { createSingleTab } from './storage/locks';
export { parseStoredJson } from './storage/stored-json';
export type { AccountState } from './store';
