/** Sets the native layout direction, which takes effect at the next start of React Native. */
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { getLanguageDirection, type Language } from '@halaqa/contract';
import type { PlatformLocale } from '@halaqa/screens';

function isRtlLanguage(language: Language): boolean {
  return getLanguageDirection(language) === 'rtl';
}

function applyDirection(language: Language): void {
  I18nManager.allowRTL(isRtlLanguage(language));
  I18nManager.forceRTL(isRtlLanguage(language));
}

export const phoneLocale: PlatformLocale = {
  apply: applyDirection,
  async reloadIfNeeded(language) {
    if (I18nManager.isRTL === isRtlLanguage(language)) return;
    applyDirection(language);
    await reloadAppAsync('Layout direction changed');
  },
};
