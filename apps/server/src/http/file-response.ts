/** Streams a file to the client with backpressure. */
import { pipeline, type Readable } from 'node:stream';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { create as createContentDisposition } from 'content-disposition';
import type { HttpContext } from './route';

export interface FileResponse {
  fileName: string;
  mimeType: string;
  contentLength: number;
  inline?: boolean;
  status?: 200 | 206;
  headers?: Record<string, string>;
  /** Not called for a HEAD request. */
  openContent(): Promise<Readable>;
}

/**
 * If the content fails midway the connection is destroyed, so a short file never looks whole.
 * While the file is sent, access is rechecked by running the calling route as a HEAD request.
 */
export async function sendFile(http: HttpContext, file: FileResponse): Promise<Response> {
  const status = file.status ?? 200;
  const headers = {
    'Content-Type': file.mimeType,
    'Content-Length': String(file.contentLength),
    'Content-Disposition': createContentDisposition(file.fileName, {
      type: file.inline ? 'inline' : 'attachment',
    }),
    'Cache-Control': 'private, no-store',
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'Cross-Origin-Resource-Policy': 'same-origin',
    'X-Content-Type-Options': 'nosniff',
    ...file.headers,
  };
  if (http.req.method === 'HEAD') return new Response(null, { status, headers });

  const content = await file.openContent();
  pipeline(content, http.env.outgoing.writeHead(status, headers), () => undefined);
  return RESPONSE_ALREADY_SENT;
}
