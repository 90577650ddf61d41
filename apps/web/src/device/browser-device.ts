/** The device interface, implemented with browser APIs. */
import { View } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { createLazyComponent, type Device } from '@halaqa/screens';
import { pickDocuments } from './document-picker';
import { EdgeFade } from './edge-fade';
import { canShareFile, saveFile, shareFile } from './file-sharing';
import { browserFiles } from './files';
import { subscribeToIncomingFiles } from './incoming-files';
import { browserKeyboard } from './keyboard';
import { browserMediaStore } from './media-store';
import { pickPhotos } from './photo-picker';
import { AudioPlayer, VideoPlayer } from './players';
import { shareText } from './share-text';
import { browserStorage, browserTabs, requestPersistentStorage, tokenVault } from './storage';
import { voiceRecorder } from './voice-recorder';

export const browserDevice: Device = {
  server: { defaultUrl: location.origin, isEditable: false, allowsCleartext: false },
  keyboard: browserKeyboard,
  guardPageUnload() {
    const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
    addEventListener('beforeunload', requestConfirmation);
    return () => removeEventListener('beforeunload', requestConfirmation);
  },
  tabs: browserTabs,
  requestPersistentStorage,
  tokenVault,
  storage: browserStorage,
  files: browserFiles,
  mediaStore: browserMediaStore,
  openFile: saveFile,
  saveFile,
  canShareFile,
  shareFile,
  subscribeToIncomingFiles,
  voiceRecorder,
  AudioPlayer,
  VideoPlayer,
  locale: {
    apply: language => document.documentElement.setAttribute('lang', language),
    switchesInPlace: true,
    reloadIfNeeded: () => Promise.resolve(),
  },
  getTimeZone,
  // The phone's library is CommonJS, and would keep all of react-native-web in the first load.
  getResponsiveHeight: percent => (innerHeight * percent) / 100,
  pickPhotos,
  pickDocuments,
  copyText: text => navigator.clipboard.writeText(text),
  shareText: 'share' in navigator ? shareText : undefined,
  openPhoneApp: matchMedia('(pointer: coarse)').matches ? url => location.assign(url) : undefined,
  DateTimeInput: createLazyComponent(async () => (await import('./date-time-input')).DateTimeInput),
  EdgeFade,
  // The viewport's `interactive-widget` setting makes the browser resize the page itself.
  KeyboardSpacer: View,
};
