/** Records voice notes. */
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Sound } from 'react-native-nitro-sound';
import type { VoiceRecorder, VoiceRecording } from '@halaqa/screens';
import { deleteIfPresent } from './disk';
import { requirePermission } from './permissions';
import { createTemporaryPath, describePath } from './temporary-files';

/** The library's default format is AAC in MPEG-4 on both platforms. */
const SPEECH_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
};
const KEEP_AWAKE_TAG = 'voice-recorder';

async function startRecording(): Promise<VoiceRecording> {
  await requirePermission('microphone');
  // iOS chooses the container by the extension.
  const path = `${await createTemporaryPath()}.m4a`;
  await Sound.startRecorder(path, SPEECH_SETTINGS);
  // A screen that locks itself would end a hands-free recording.
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  let isRunning = true;

  async function stopRecorder(): Promise<void> {
    if (!isRunning) return;
    isRunning = false;
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    await Sound.stopRecorder();
  }

  return {
    async stop() {
      await stopRecorder();
      return { ...(await describePath(path)), fileName: 'voice.m4a', mimeType: 'audio/mp4' };
    },
    async release() {
      // Android rejects if it has not captured any audio yet.
      await stopRecorder().catch(() => undefined);
      await deleteIfPresent(path);
    },
  };
}

export const voiceRecorder: VoiceRecorder = { recordsInBackground: false, start: startRecording };
