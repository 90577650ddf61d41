/** Derives one key per purpose from `AUTH_SECRET`, and signs values with such a key. */
import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';

const KEY_PURPOSES = [
  'accessToken',
  'refreshToken',
  'refreshSuccessor',
  'downloadCookie',
  'unsubscribeLink',
  'challengeCode',
  'moodleToken',
  'moodlePassport',
] as const;

export type Keys = Record<(typeof KEY_PURPOSES)[number], Uint8Array>;

export function deriveKeys(secret: string): Keys {
  const entries = KEY_PURPOSES.map(purpose => [
    purpose,
    new Uint8Array(hkdfSync('sha256', secret, 'halaqa', purpose, 32)),
  ]);
  return Object.fromEntries(entries) as Keys;
}

export function computeHmac(key: Uint8Array, value: string): string {
  return createHmac('sha256', key).update(value).digest('base64url');
}

export function signValue(key: Uint8Array, value: string): string {
  return `${value}.${computeHmac(key, value)}`;
}

/** Returns the value inside `signedValue`, or null if its signature is invalid. */
export function readSignedValue(key: Uint8Array, signedValue: string): string | null {
  const value = signedValue.slice(0, signedValue.lastIndexOf('.'));
  const expected = Buffer.from(signValue(key, value));
  const actual = Buffer.from(signedValue);
  return expected.length === actual.length && timingSafeEqual(expected, actual) ? value : null;
}
