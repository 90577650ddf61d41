/** What the client needs from the platform. Each app supplies its own implementation. */

/** Secure storage for one secret: the signed-in account's tokens. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** Operations take effect in the order in which they are called. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Coordinates instances of the app that share one storage, as the tabs of a browser do. */
export interface DeviceTabs {
  /** Grants the lock in the order of the requests. A tab that closes releases its locks. */
  runExclusive: <Result>(lockName: string, task: () => Promise<Result>) => Promise<Result>;
  /** Tells the other tabs that the value of `key` has changed. */
  announceChange(key: string): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (key: string) => void): () => void;
}

/** A file on the device. Only the platform's adapters interpret `uri`. */
export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  durationSec?: number;
  width?: number;
  height?: number;
}

/** What the platform's `FormData` accepts as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface TransferRequest {
  url: string;
  accessToken: string;
  fileName: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export interface DownloadRequest extends TransferRequest {
  roomId: string;
  sizeBytes: number;
  /** With it a phone opens the file in a viewer; without it, in the share sheet. */
  mimeType?: string;
}

/** The cached files of messages. The URIs that it returns can be displayed and played. */
export interface MediaStore {
  list(): Promise<{ key: string; storedAtMs: number }[]>;
  find(key: string, fileName: string): Promise<string | null>;
  /** After a failure or a cancellation nothing is stored under `key`. */
  download(key: string, request: TransferRequest): Promise<string>;
  delete(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DeviceFiles {
  /** Makes a private copy that survives a restart and later changes to the original. */
  storeCopy(file: LocalFile): Promise<LocalFile>;
  deleteCopy(file: LocalFile): Promise<void>;
  /** Converts a stored copy's `uri` into one that can be displayed. */
  resolveCopyUri(uri: string): Promise<string>;
  /** Accepts a picked file or a stored copy. Rejects if it can no longer be read. */
  readUploadPart(file: LocalFile): Promise<UploadPart>;
  /** Streams the response to disk and hands the file to the user. */
  download(request: DownloadRequest): Promise<void>;
  /** Removes the app's own copies of downloads: one room's, or all. */
  deleteDownloads(roomId?: string): Promise<void>;
}

export interface ClientDevice {
  /** Unset where only one instance of the app can run. */
  tabs?: DeviceTabs;
  tokenVault: TokenVault;
  storage: KeyValueStore;
  files: DeviceFiles;
  mediaStore: MediaStore;
  /** The IANA name of the device's current time zone. */
  getTimeZone(): string;
}
