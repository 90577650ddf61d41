/** Answers with JSON, compressed if it is large. */
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { accepts } from 'hono/accepts';
import type { HttpContext } from './route';

/** A shorter body fits in TCP's initial window, so compression would save no round trip. */
const MIN_COMPRESSED_LENGTH = 8192;
const HEADERS = { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' };

const compress = promisify(gzip);

function acceptsGzip(http: HttpContext): boolean {
  return accepts(http, { header: 'Accept-Encoding', supports: ['gzip'], default: '' }) === 'gzip';
}

export async function sendJson(http: HttpContext, value: unknown): Promise<Response> {
  const json = JSON.stringify(value);
  const isCompressible = http.req.method === 'GET' && json.length >= MIN_COMPRESSED_LENGTH;
  if (!isCompressible || !acceptsGzip(http)) return http.body(json, 200, HEADERS);
  return http.body(await compress(json), 200, { ...HEADERS, 'Content-Encoding': 'gzip' });
}
