/** The device interface, implemented with browser APIs. */
import { View } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import type { Device } from '@halaqa/screens';
import { DateTimeInput } from './date-time-input';
import { pickDocuments } from './document-picker';
import { browserFiles } from './files';
import { pickPhotos } from './photo-picker';
import { browserStorage, tokenVault } from './storage';

export const browserDevice: Device = {
  server: { defaultUrl: location.origin, isEditable: false, allowsCleartext: false },
  tokenVault,
  storage: browserStorage,
  files: browserFiles,
  locale: {
    apply: language => document.documentElement.setAttribute('lang', language),
    // The screens change direction in place.
    reloadIfNeeded: () => Promise.resolve(),
  },
  getTimeZone,
  pickPhotos,
  pickDocuments,
  copyText: text => navigator.clipboard.writeText(text),
  DateTimeInput,
  // The viewport's `interactive-widget` setting makes the browser resize the page itself.
  KeyboardSpacer: View,
};
