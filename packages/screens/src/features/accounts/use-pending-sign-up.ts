/** Remembers a sign-up that awaits its code, since a phone may close the app while mail is open. */
import { useEffect, useState } from 'react';
import * as z from 'zod';
import { parseStoredJson } from '@halaqa/client';
import { LIMITS } from '@halaqa/contract';
import { useDevice } from '../../app/contexts';

const STORAGE_KEY = 'pending-sign-up';

const StoredSignUpSchema = z.object({
  challengeId: z.string(),
  email: z.string(),
  expiresAtMs: z.number(),
});

interface PendingSignUp {
  challengeId: string;
  email: string;
}

/** Setting null also erases the stored value. */
export function usePendingSignUp(): [PendingSignUp | null, (signUp: PendingSignUp | null) => void] {
  const { storage } = useDevice();
  const [pendingSignUp, setPendingSignUp] = useState<PendingSignUp | null>(null);

  useEffect(() => {
    void storage.getItem(STORAGE_KEY).then(text => {
      const stored = parseStoredJson(StoredSignUpSchema, text);
      if (stored && stored.expiresAtMs > Date.now()) setPendingSignUp(stored);
    });
  }, [storage]);

  function savePendingSignUp(signUp: PendingSignUp | null): void {
    const expiresAtMs = Date.now() + LIMITS.mailedCodeLifetimeMs;
    const write = signUp
      ? storage.setItem(STORAGE_KEY, JSON.stringify({ ...signUp, expiresAtMs }))
      : storage.removeItem(STORAGE_KEY);
    // With a full device the sign-up still lasts until the app closes.
    void write.catch(() => undefined).then(() => setPendingSignUp(signUp));
  }

  return [pendingSignUp, savePendingSignUp];
}
