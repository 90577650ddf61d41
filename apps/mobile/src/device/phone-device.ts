/** The device interface, implemented with native libraries. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { responsiveHeight } from 'react-native-responsive-dimensions';
import type { Device } from '@halaqa/screens';
import { copyText } from './clipboard';
import { DateTimeInput } from './date-time-input';
import { pickDocuments } from './document-picker';
import { EdgeFade } from './edge-fade';
import { openFile, saveFile, shareFile } from './file-sharing';
import { phoneFiles } from './files';
import { KeyboardSpacer } from './keyboard-spacer';
import { phoneLocale } from './locale';
import { phoneMediaStore } from './media-store';
import { pickPhotos } from './photo-picker';
import { AudioPlayer, VideoPlayer } from './players';
import { shareText } from './share-text';
import { tokenVault } from './token-vault';
import { voiceRecorder } from './voice-recorder';

export const phoneDevice: Device = {
  server: {
    // Replaced with its value when the bundle is built.
    defaultUrl: String(process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
    isEditable: true,
    allowsCleartext: __DEV__,
  },
  handlesAppUrlScheme: true,
  tokenVault,
  storage: AsyncStorage,
  files: phoneFiles,
  mediaStore: phoneMediaStore,
  openFile,
  saveFile,
  canShareFile: () => true,
  shareFile,
  voiceRecorder,
  AudioPlayer,
  VideoPlayer,
  locale: phoneLocale,
  getTimeZone,
  getResponsiveHeight: responsiveHeight,
  pickPhotos,
  openSettings: () => Linking.openSettings(),
  pickDocuments,
  copyText,
  shareText,
  DateTimeInput,
  EdgeFade,
  KeyboardSpacer,
};
