/** Converts what the browser recorded into a format that every platform plays and can seek in. */
import {
  AudioBufferSource,
  BufferTarget,
  canEncodeAudio,
  Mp3OutputFormat,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

const SAMPLE_RATE_HZ = 44_100;
const quality = new Quality({ bitrate: 48_000 });

const FORMATS = {
  aac: { fileName: 'voice.m4a', type: 'audio/mp4', format: new Mp4OutputFormat() },
  mp3: { fileName: 'voice.mp3', type: 'audio/mpeg', format: new Mp3OutputFormat() },
};

async function decodeToMono(recorded: Blob): Promise<AudioBuffer> {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ);
  const buffer = await decoder.decodeAudioData(await recorded.arrayBuffer());
  if (buffer.numberOfChannels === 1) return buffer;
  const mixer = new OfflineAudioContext(1, buffer.length, SAMPLE_RATE_HZ);
  const source = new AudioBufferSourceNode(mixer, { buffer });
  source.connect(mixer.destination);
  source.start();
  return mixer.startRendering();
}

async function encodeVoice(recorded: Blob, codec: keyof typeof FORMATS): Promise<File> {
  const { fileName, type, format } = FORMATS[codec];
  const target = new BufferTarget();
  const output = new Output({ format, target });
  const source = new AudioBufferSource({ codec, quality });
  output.addAudioTrack(source);
  await output.start();
  await source.add(await decodeToMono(recorded));
  await output.finalize();
  if (!target.buffer) throw new Error(`The ${codec} encoder produced no output`);
  return new File([target.buffer], fileName, { type });
}

export async function loadVoiceEncoder(): Promise<(recorded: Blob) => Promise<File>> {
  const hasAac = await canEncodeAudio('aac', {
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE_HZ,
    quality,
  });
  if (!hasAac) (await import('@mediabunny/mp3-encoder')).registerMp3Encoder();
  return recorded => encodeVoice(recorded, hasAac ? 'aac' : 'mp3');
}
