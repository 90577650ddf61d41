/** Parses a multipart upload as a stream: its fields, then its one file. */
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import { Busboy, type BusboyFileStream, type BusboyHeaders } from '@fastify/busboy';
import { ApiError, createInvalidInputError, LIMITS } from '@halaqa/contract';

const PARSER_LIMITS = { fields: 10, fieldSize: 4096, files: 1, parts: 12 };

export interface MultipartUpload {
  fields: Record<string, string>;
  partFileName: string;
  declaredMimeType: string;
  /** Throws `too_large` or `invalid_input` while iterating if the file is not acceptable. */
  content: AsyncGenerator<Buffer>;
}

function createMalformedBodyError(): ApiError {
  return createInvalidInputError({ file: { reason: 'invalid' } });
}

async function* readBoundedContent(stream: BusboyFileStream): AsyncGenerator<Buffer> {
  let sizeBytes = 0;
  try {
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      sizeBytes += chunk.length;
      if (sizeBytes > LIMITS.maxFileBytes) break;
      yield chunk;
    }
  } catch {
    throw createMalformedBodyError();
  }
  if (sizeBytes > LIMITS.maxFileBytes) {
    throw new ApiError('too_large', { message: `file exceeds ${LIMITS.maxFileBytes} bytes` });
  }
  if (sizeBytes === 0) throw createInvalidInputError({ file: { reason: 'empty_file' } });
}

/** Resolves when the file part begins. */
export function readMultipartUpload(request: IncomingMessage): Promise<MultipartUpload> {
  return new Promise<MultipartUpload>((resolve, reject) => {
    const parser = new Busboy({ headers: request.headers as BusboyHeaders, limits: PARSER_LIMITS });
    const fields: Record<string, string> = {};
    let fileStream: BusboyFileStream | undefined;
    const abortParsing = (error: unknown): void => {
      fileStream?.destroy();
      reject(error);
    };

    parser.on('field', (name, value) => (fields[name] = value));
    parser.on('file', (_name, stream, partFileName, _encoding, declaredMimeType) => {
      fileStream = stream.on('error', reject);
      resolve({ fields, partFileName, declaredMimeType, content: readBoundedContent(stream) });
    });
    parser.on('finish', () => reject(createInvalidInputError({ file: { reason: 'required' } })));
    parser.on('error', abortParsing);
    finished(request, error => error && abortParsing(error));
    request.pipe(parser);
  }).catch((error: unknown) => {
    throw error instanceof ApiError ? error : createMalformedBodyError();
  });
}
