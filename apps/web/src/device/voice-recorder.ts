/** Records with MediaRecorder, which loses nothing while the page is busy, and encodes afterwards. */
import { PermissionDeniedError, type LocalFile } from '@halaqa/client';
import { ApiError } from '@halaqa/contract';
import type { VoiceRecorder, VoiceRecording } from '@halaqa/screens';
import { describeBrowserFile } from './files';

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    throw isDenied ? new PermissionDeniedError('microphone') : error;
  }
}

async function startRecording(): Promise<VoiceRecording> {
  // The encoder is not part of the first load. It comes first, so that no recording is made in vain.
  const encodeVoice = await import('./voice-encoder')
    .then(module => module.loadVoiceEncoder())
    .catch((error: unknown) => {
      throw new ApiError('unavailable', { message: `Cannot load the encoder: ${String(error)}` });
    });
  const stream = await openMicrophone();
  const recorder = new MediaRecorder(stream);
  // Without a time slice this fires once, also when the microphone is unplugged.
  const recorded = new Promise<Blob>(resolve =>
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data))
  );
  let file: LocalFile | undefined;

  function closeMicrophone(): void {
    recorder.stop();
    for (const track of stream.getTracks()) track.stop();
  }

  recorder.start();
  return {
    async stop() {
      closeMicrophone();
      file = describeBrowserFile(await encodeVoice(await recorded));
      return file;
    },
    release() {
      closeMicrophone();
      if (file) URL.revokeObjectURL(file.uri);
      return Promise.resolve();
    },
  };
}

export const voiceRecorder: VoiceRecorder = { recordsInBackground: true, start: startRecording };
