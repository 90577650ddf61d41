/** Generates the media files that tests send. */
import sharp from 'sharp';

export const PHOTO_AUTHOR = 'Layla Hassan';

/** An 800 × 600 JPEG, red above blue, with GPS, an author and EXIF orientation 6. */
export function createCameraPhoto({ width = 800, height = 600 } = {}) {
  const half = { width, height: height / 2, channels: 3, background: 'red' };
  return sharp({ create: half })
    .extend({ bottom: height / 2, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: PHOTO_AUTHOR },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '24/1 42/1 0/1' },
    })
    .jpeg()
    .toBuffer();
}

export function createPng(width: number, height: number, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

export async function createThreeFrameGif(width = 240, height = 120) {
  const frames = await Promise.all(
    ['red', 'green', 'blue'].map(color => createPng(width, height, color))
  );
  return sharp(frames, { join: { animated: true } })
    .gif({ delay: [100, 200, 300], loop: 0, effort: 1 })
    .toBuffer();
}

/** The start of a HEIC file, which neither Chromium nor sharp can decode. */
export function createHeicBytes() {
  return Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), Buffer.alloc(500, 7)]);
}

/** Silence as 8 kHz, 8-bit mono PCM. */
export function createWav(durationSec: number) {
  const sampleRate = 8000;
  const wav = Buffer.alloc(44 + sampleRate * durationSec, 128);
  wav.write('RIFF____WAVEfmt \x10\0\0\0\x01\0\x01\0________\x01\0\x08\0data');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate, 28);
  wav.writeUInt32LE(wav.length - 44, 40);
  return wav;
}

/** Sends a photo through the API and resolves with its message. */
export async function sendPhoto(sender, roomId: string) {
  const content = await createCameraPhoto();
  const { id } = await sender.upload({ content, fields: { purpose: 'chat_image' } });
  return sender.sendMessage(roomId, { type: 'image', text: undefined, attachmentId: id });
}
