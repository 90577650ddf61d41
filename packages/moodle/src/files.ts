/** Downloads files from Moodle, and uploads files to a user's draft area. */
import { parse as parsePath } from 'node:path';
import type { Readable } from 'node:stream';
import { json as readJson } from 'node:stream/consumers';
import * as z from 'zod';
import { MoodleError } from './errors';
import type { MoodleFile } from './fields';
import { assertSuccess, postRequest, sendRequest, type MoodleSession } from './transport';

const UPLOAD_TIMEOUT_MS = 120_000;
const MAX_ERROR_BODY_BYTES = 2 ** 16;

/** Yields the chunks of `stream`, which may neither exceed `maxBytes` nor stall for `timeoutMs`. */
async function* limitStream(
  stream: Readable,
  maxBytes: number,
  timeoutMs: number
): AsyncGenerator<Buffer, number> {
  const startTimer = (): NodeJS.Timeout => setTimeout(() => stream.destroy(), timeoutMs);
  let timer = startTimer();
  let sizeBytes = 0;
  try {
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      clearTimeout(timer);
      sizeBytes += chunk.length;
      if (sizeBytes > maxBytes) break;
      yield chunk;
      timer = startTimer();
    }
  } catch {
    throw new MoodleError('unreachable', 'download was interrupted');
  } finally {
    clearTimeout(timer);
  }
  return sizeBytes;
}

export interface Download {
  sizeBytes: number;
  /** Yields exactly `sizeBytes` bytes, or throws. */
  content: AsyncGenerator<Buffer>;
}

export async function downloadFile(
  session: MoodleSession,
  file: Pick<MoodleFile, 'url' | 'sizeBytes'>,
  maxBytes: number
): Promise<Download> {
  const { timeoutMs } = session;
  const url = URL.parse(file.url);
  if (!url?.href.startsWith(new URL(`${session.url}/webservice/pluginfile.php`).href)) {
    throw new MoodleError('refused', 'file URL is outside the site');
  }
  url.searchParams.set('token', session.token);
  const { status, headers, data } = await sendRequest<Readable>({
    url: url.href,
    responseType: 'stream',
    headers: { 'Accept-Encoding': 'identity' },
    timeout: timeoutMs,
  });

  // A refusal resembles a JSON file, but only a file has a Content-Disposition header.
  if (status !== 200 || !headers['content-disposition']) {
    const errorBody = limitStream(data, MAX_ERROR_BODY_BYTES, timeoutMs);
    const body = await readJson(errorBody).catch(() => null);
    if (status >= 300 && status < 400) throw new MoodleError('refused', 'file URL redirects');
    assertSuccess(status, body);
    throw new MoodleError('invalid_response', 'response is not a file');
  }
  const sizeBytes = Number(headers['content-length'] ?? file.sizeBytes);
  if (sizeBytes > maxBytes) {
    data.destroy();
    throw new MoodleError('too_large', `file exceeds ${maxBytes} bytes`);
  }

  async function* readContent(): AsyncGenerator<Buffer> {
    const receivedBytes = yield* limitStream(data, sizeBytes, timeoutMs);
    if (receivedBytes === sizeBytes) return;
    throw new MoodleError('invalid_response', `expected ${sizeBytes} bytes, got ${receivedBytes}`);
  }
  return { sizeBytes, content: readContent() };
}

const UploadResponseSchema = z.tuple([
  z.union([
    z.object({ errortype: z.string() }),
    z.object({ itemid: z.number(), filename: z.string() }),
  ]),
]);

async function uploadFile(
  session: MoodleSession,
  draftId: number,
  file: File
): Promise<z.infer<typeof UploadResponseSchema>[0]> {
  const form = new FormData();
  form.append('token', session.token);
  form.append('itemid', String(draftId));
  form.append('file_1', file);
  const site = { url: session.url, timeoutMs: UPLOAD_TIMEOUT_MS };
  try {
    return (await postRequest(site, '/webservice/upload.php', form, UploadResponseSchema))[0];
  } catch (error) {
    // PHP discards the whole of an oversized request, so Moodle reports the token as missing.
    const isDiscarded = error instanceof MoodleError && error.detail === 'missingparam';
    throw isDiscarded ? new MoodleError('too_large', error.detail) : error;
  }
}

export interface Draft {
  id: number;
  /** Under the names that Moodle gave them. */
  files: Pick<MoodleFile, 'fileName' | 'sizeBytes'>[];
}

/** Uploads the files one by one into a new draft area, numbering those whose name is taken. */
export async function uploadDraft(
  session: MoodleSession,
  files: { fileName: string; readContent(): Promise<Blob> }[]
): Promise<Draft> {
  const draft: Draft = { id: 0, files: [] };
  for (const file of files) {
    const content = await file.readContent();
    let result = await uploadFile(session, draft.id, new File([content], file.fileName));
    if ('errortype' in result && result.errortype === 'filenameexist') {
      const { name, ext } = parsePath(file.fileName);
      const numberedName = `${name} (${draft.files.length + 1})${ext}`;
      result = await uploadFile(session, draft.id, new File([content], numberedName));
    }
    if ('errortype' in result) throw MoodleError.fromErrorCode(result.errortype);
    draft.id = result.itemid;
    draft.files.push({ fileName: result.filename, sizeBytes: content.size });
  }
  return draft;
}
