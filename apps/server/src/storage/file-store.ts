/** The interface to stored files. */
import type { Readable } from 'node:stream';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileStore {
  /** Resolves once the whole content is durable. After a failure nothing is stored under `key`. */
  write(key: string, content: AsyncIterable<Uint8Array>): Promise<void>;
  /** Rejects if the file does not exist. Destroy the stream to release it early. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(key: string): Promise<number | null>;
  /** Succeeds if the file does not exist. */
  delete(key: string): Promise<void>;
}
