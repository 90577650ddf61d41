/** Stores files in a bucket of an S3-compatible server. */
import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { NotFound, S3, S3ServiceException } from '@aws-sdk/client-s3';
import type { Settings } from '../config/settings-schema';
import { FileStoreUnavailableError, type FileStore } from './file-store';

const CHUNK_BYTES = 2 ** 16;
/** Each running download holds a connection. */
const AGENT_OPTIONS = { keepAlive: true, maxSockets: 1024 };

function createClient(settings: Settings): S3 {
  const { S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '' } = settings;
  return new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
    forcePathStyle: true,
    // Not every compatible server accepts the default checksum trailers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

function throwUnavailable(error: NodeJS.ErrnoException): never {
  const reason =
    error instanceof S3ServiceException
      ? `HTTP status ${error.$metadata.httpStatusCode} (${error.name})`
      : error.message || error.code;
  throw new FileStoreUnavailableError(`A request for S3_BUCKET at S3_ENDPOINT failed: ${reason}`);
}

/** Unlike a read stream, this never closes `file`, so it can be read again. */
async function* readChunks(file: FileHandle): AsyncGenerator<Buffer> {
  for (let position = 0; ;) {
    const buffer = Buffer.allocUnsafe(CHUNK_BYTES);
    const { bytesRead } = await file.read({ buffer, position });
    if (bytesRead === 0) return;
    position += bytesRead;
    yield buffer.subarray(0, bytesRead);
  }
}

export async function openS3FileStore(settings: Settings): Promise<FileStore> {
  const client = createClient(settings);
  const bucket = { Bucket: settings.S3_BUCKET };
  await client.headBucket(bucket).catch(throwUnavailable);

  return {
    // One PUT is atomic but needs the length, so the content is spooled first. The spool file is
    // unlinked at once, so that a killed process leaves nothing behind.
    async write(key, content) {
      const spoolPath = join(tmpdir(), `halaqa-${randomUUID()}`);
      const spool = await open(spoolPath, 'wx+', 0o600);
      try {
        await unlink(spoolPath);
        await writeFile(spool, content);
        const { size } = await spool.stat();
        const request = { ...bucket, Key: key, ContentLength: size };
        const putObject = (): Promise<unknown> =>
          client.putObject({ ...request, Body: Readable.from(readChunks(spool)) });
        // The SDK retries its other requests, but never one with a streamed body.
        await putObject().catch(putObject).catch(throwUnavailable);
      } finally {
        await spool.close();
      }
    },
    async read(key, range) {
      const { Body } = await client
        .getObject({ ...bucket, Key: key, Range: range && `bytes=${range.start}-${range.end}` })
        .catch(throwUnavailable);
      return Body as Readable;
    },
    getSize: key =>
      client.headObject({ ...bucket, Key: key }).then(
        object => object.ContentLength ?? null,
        (error: Error) => (error instanceof NotFound ? null : throwUnavailable(error))
      ),
    async delete(key) {
      await client.deleteObject({ ...bucket, Key: key }).catch(throwUnavailable);
    },
  };
}
