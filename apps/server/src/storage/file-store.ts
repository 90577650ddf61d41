/** The interface to stored files. */
import type { Readable } from 'node:stream';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A remote store failed or refused a request. Callers receive `unavailable`. */
export class FileStoreUnavailableError extends Error {
  override readonly name = 'FileStoreUnavailableError';
}

/** A file is deleted a day after its write unless an attachment row refers to its key. */
export interface FileStore {
  /** Resolves once the whole content is durable. After a failure nothing is stored under `key`. */
  write(key: string, content: AsyncIterable<Uint8Array>): Promise<void>;
  /** Rejects if the file does not exist. Destroy the stream to release it early. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(key: string): Promise<number | null>;
  /** Also removes what an interrupted write left. Succeeds if the file does not exist. */
  delete(key: string): Promise<void>;
}
