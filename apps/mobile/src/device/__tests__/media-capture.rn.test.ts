import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Sound } from 'react-native-nitro-sound';
import { request } from 'react-native-permissions';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { writeCacheFile } from '@halaqa/test/native-file-system';
import { pickPhotos } from '../photo-picker';
import { voiceRecorder } from '../voice-recorder';

vi.mock('@dr.pogodin/react-native-fs', () => import('@halaqa/test/native-file-system'));
vi.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: vi.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));
vi.mock('react-native-image-picker', () => ({
  launchCamera: vi.fn(),
  launchImageLibrary: vi.fn(),
}));
vi.mock('react-native-nitro-sound', () => ({
  Sound: { startRecorder: vi.fn(), stopRecorder: vi.fn() },
}));
vi.mock('react-native-permissions', () => ({
  request: vi.fn(),
  RESULTS: { GRANTED: 'granted' },
  PERMISSIONS: {
    IOS: { CAMERA: 'ios.permission.CAMERA', MICROPHONE: 'ios.permission.MICROPHONE' },
    ANDROID: { RECORD_AUDIO: 'android.permission.RECORD_AUDIO' },
  },
}));

const LIBRARY = { source: 'library', limit: 5 };

function createManipulatorContext(initialSize) {
  let size = initialSize;
  const saveAsync = async ({ format }) => ({ ...size, uri: await writeCacheFile('saved', format) });
  const context = {
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release() {},
  };
  return context;
}

async function pickAsset(asset) {
  launchImageLibrary.mockResolvedValue({
    assets: [{ ...asset, uri: await writeCacheFile('picked', 'original') }],
  });
  const [photo] = await pickPhotos(LIBRARY);
  return { ...photo, content: await readFile(new URL(photo.uri), 'utf8') };
}

beforeEach(() => {
  vi.resetAllMocks();
  request.mockResolvedValue('granted');
  Sound.startRecorder.mockImplementation(path => writeFile(path, 'aac'));
});

describe('pickPhotos', () => {
  it('turns a HEIC photo into a JPEG of 2048 px, by its upright size', async () => {
    ImageManipulator.manipulate.mockReturnValue(
      createManipulatorContext({ width: 3000, height: 4000 })
    );
    const photo = await pickAsset({
      fileName: 'IMG.HEIC',
      type: 'image/heic',
      width: 4000,
      height: 3000,
    });
    expect(photo).toMatchObject({
      fileName: 'IMG.jpg',
      mimeType: 'image/jpeg',
      width: 1536,
      height: 2048,
      sizeBytes: 4,
      content: 'jpeg',
    });
  });

  it('leaves a GIF unchanged', async () => {
    const photo = await pickAsset({ fileName: 'a.gif', type: 'image/gif', width: 2400, height: 9 });
    expect(photo).toMatchObject({ width: 2400, content: 'original' });
  });

  it('returns an undecodable image without dimensions', async () => {
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: () => Promise.reject(new Error('Corrupt')),
      release() {},
    });
    const photo = await pickAsset({ fileName: 'a.jpg', type: 'image/jpeg', width: 0, height: 0 });
    expect([photo.width, photo.content]).toEqual([undefined, 'original']);
  });

  it('returns nothing after a cancellation', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await pickPhotos(LIBRARY)).toEqual([]);
  });

  it('needs the camera permission on iOS only', async () => {
    request.mockResolvedValue('blocked');
    launchCamera.mockResolvedValue({ didCancel: true });
    const outcome = await pickPhotos({ source: 'camera', limit: 1 }).catch(
      error => error.permission
    );
    expect(outcome).toEqual(Platform.OS === 'ios' ? 'camera' : []);
  });

  it('rejects when the picker fails', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
    await expect(pickPhotos({ source: 'camera', limit: 1 })).rejects.toThrow('camera_unavailable');
  });
});

describe('voiceRecorder', () => {
  it('gives the recorded .m4a file, until it is released', async () => {
    const recording = await voiceRecorder.start();
    const file = await recording.stop();
    expect(file).toMatchObject({ uri: expect.stringMatching(/\.m4a$/), sizeBytes: 3 });
    await recording.release();
    expect(existsSync(new URL(file.uri))).toBe(false);
    expect(Sound.stopRecorder).toHaveBeenCalledOnce();
  });

  it('deletes a cancelled recording even if the recorder fails to stop', async () => {
    Sound.stopRecorder.mockRejectedValue(new Error('stop failed'));
    await (await voiceRecorder.start()).release();
    expect(existsSync(Sound.startRecorder.mock.lastCall[0])).toBe(false);
  });

  it.each(['denied', 'blocked'])('reports a %s microphone', async status => {
    request.mockResolvedValue(status);
    await expect(voiceRecorder.start()).rejects.toMatchObject({ permission: 'microphone' });
  });

  it('rejects when the recorder cannot start', async () => {
    Sound.startRecorder.mockRejectedValue(new Error('start failed'));
    await expect(voiceRecorder.start()).rejects.toThrow('start failed');
  });
});
