/** Downloads and uploads that a test holds halfway. */
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@halaqa/contract';
import type { TestUser } from './builders';

/** A file too large for the kernel's socket buffers, so that an unread download stays open. */
export const LARGE_FILE = { name: 'large.bin', content: Buffer.alloc(LIMITS.maxFileBytes, 1) };

function openRequest(url: string, user: TestUser, method: string, headers = {}) {
  const Authorization = `Bearer ${user.tokens.accessToken}`;
  return request(url, { method, headers: { Authorization, ...headers } });
}

export async function startPausedDownload(serverUrl: string, user: TestUser, path: string) {
  const [response] = await once(openRequest(serverUrl + path, user, 'GET').end(), 'response');
  if (response.statusCode !== 200) throw new Error(`GET ${path} returned ${response.statusCode}`);
  const closed = new Promise(resolve => response.on('close', resolve));
  return {
    requestId: response.headers['x-request-id'],
    cancel: () => response.destroy(),
    /** Reads the rest, and resolves with whether the whole body arrived. */
    async finish() {
      response.resume();
      await closed;
      return response.complete;
    },
  };
}

/** Sends `content` as a file, without the end of the multipart body. */
export function startPausedUpload(serverUrl: string, user: TestUser, content: Buffer) {
  const upload = openRequest(`${serverUrl}/attachments`, user, 'POST', {
    'Content-Type': 'multipart/form-data; boundary=boundary',
  });
  const result = once(upload, 'response').then(
    ([response]) => json(response),
    error => ({ error })
  );
  upload.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n'
  );
  upload.write(content);
  return {
    finish() {
      upload.end('\r\n--boundary--\r\n');
      return result;
    },
  };
}
