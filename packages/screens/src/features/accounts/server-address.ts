/** Reads a server address as people type or paste it. */
import { normalizeDigits, normalizeName } from '@halaqa/contract';

/** Returns the origin, with `https://` assumed, or null if the address is not acceptable. */
export function parseServerAddress(text: string, allowsCleartext: boolean): string | null {
  const address = normalizeDigits(normalizeName(text));
  try {
    const { protocol, origin } = new URL(address.includes('://') ? address : `https://${address}`);
    return protocol === 'https:' || (allowsCleartext && protocol === 'http:') ? origin : null;
  } catch {
    return null;
  }
}
