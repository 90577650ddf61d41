/** Determines the network address that a request came from. */
import type { Settings } from '../config/settings-schema';
import type { HttpContext } from './route';

export function getClientAddress(settings: Settings, http: HttpContext): string {
  // Only the last entry is written by the trusted proxy; a client can forge the earlier ones.
  const forwardedAddress = settings.TRUST_PROXY
    ? http.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim()
    : undefined;
  return forwardedAddress ?? http.env.incoming.socket.remoteAddress ?? 'unknown';
}
