/** The choices that belong to the device and not to an account. */
import { useEffect, useMemo, useState } from 'react';
import * as z from 'zod';
import { parseStoredJson } from '@halaqa/client';
import { LANGUAGES, type Language } from '@halaqa/contract';
import type { Device } from '../device/device';

const STORAGE_KEY = 'preferences';

const PreferencesSchema = z.object({
  language: z.enum(LANGUAGES).optional(),
  serverUrl: z.string().optional(),
});
type Preferences = z.infer<typeof PreferencesSchema>;

export interface PreferenceControls {
  /** Undefined until the user chooses a language on this device. */
  chosenLanguage: Language | undefined;
  serverUrl: string;
  chooseLanguage: (language: Language) => Promise<void>;
  chooseServer: (serverUrl: string) => Promise<void>;
}

/** Returns null until the stored preferences are read. */
export function useStoredPreferences(device: Device): PreferenceControls | null {
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  useEffect(() => {
    void device.storage
      .getItem(STORAGE_KEY)
      .then(text => setPreferences(parseStoredJson(PreferencesSchema, text) ?? {}));
  }, [device]);

  return useMemo(() => {
    async function savePreferences(changes: Preferences): Promise<void> {
      const updated = { ...preferences, ...changes };
      setPreferences(updated);
      await device.storage.setItem(STORAGE_KEY, JSON.stringify(updated));
    }
    return (
      preferences && {
        chosenLanguage: preferences.language,
        serverUrl: preferences.serverUrl ?? device.server.defaultUrl,
        async chooseLanguage(language) {
          await savePreferences({ language });
          await device.locale.reloadIfNeeded(language);
        },
        chooseServer: serverUrl => savePreferences({ serverUrl }),
      }
    );
  }, [device, preferences]);
}
