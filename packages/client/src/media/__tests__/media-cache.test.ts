import { describe, expect, it, vi } from 'vitest';
import { createClass, DAY_MS, insertMessages } from '@halaqa/test/builders';
import { createWav, sendPhoto } from '@halaqa/test/media-samples';
import { startTestClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { selectRoomContent } from '../..';

const server = await startServerForFile();

async function sharePhoto() {
  const testClass = await createClass(server, { students: [{}] });
  const message = await sendPhoto(testClass.teacher, testClass.room.id);
  const reader = await startTestClient(server, testClass.student);
  const file = { ...message, variant: 'original' };
  const countCachedFiles = () => reader.device.mediaByKey.size;
  return { ...testClass, message, reader, file, countCachedFiles };
}

async function cachePhoto() {
  const shared = await sharePhoto();
  await shared.reader.account.media.load(shared.file);
  await shared.reader.account.media.load({ ...shared.file, variant: 'thumbnail' });
  await shared.reader.account.flushCache();
  expect(shared.countCachedFiles()).toBe(2);
  return shared;
}

function stallDownloads(device) {
  return vi
    .spyOn(device.mediaStore, 'download')
    .mockImplementation(
      (_key, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
    );
}

describe('loading a file', () => {
  it('works offline after a restart once it is cached', async () => {
    const { reader, file } = await cachePhoto();
    await reader.goOffline();
    await reader.restart();
    expect(await reader.account.media.load(file)).toMatch(/^media:/);
  });

  it('waits for the connection', async () => {
    const { reader, file } = await sharePhoto();
    await reader.goOffline();
    const loading = reader.account.media.load(file);
    reader.goOnline();
    expect(await loading).toMatch(/^media:/);
  });

  it('can start again right after a cancellation', async () => {
    const { reader, file } = await sharePhoto();
    const download = stallDownloads(reader.device);
    const cancelled = reader.account.media.load(file);
    await expect.poll(() => download).toHaveBeenCalled();
    download.mockRestore();
    reader.account.media.cancel(file);
    expect(await reader.account.media.load(file)).toMatch(/^media:/);
    expect(await cancelled).toBeNull();
  });

  it('fails after 15 seconds without a response', async ({ onTestFinished }) => {
    const { reader, file } = await sharePhoto();
    stallDownloads(reader.device);
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const failure = reader.account.media.load(file).catch(error => error.code);
    await vi.advanceTimersByTimeAsync(15_000);
    expect(await failure).toBe('unavailable');
  });

  it('streams a long recording instead of downloading it first', async () => {
    const { teacher, room, reader, countCachedFiles } = await sharePhoto();
    const { id } = await teacher.upload({ name: 'lecture.wav', content: createWav(600) });
    const message = await teacher.sendMessage(room.id, { type: 'audio', attachmentId: id });
    const source = await reader.account.media.loadForPlayback({ ...message, variant: 'original' });
    expect(source.uri).toBe(`${reader.network.url}/attachments/${id}`);
    expect(countCachedFiles()).toBe(0);
  });
});

describe('a cached file leaves the device', () => {
  it('when its message is deleted', async () => {
    const { teacher, message, countCachedFiles } = await cachePhoto();
    await teacher.delete(`/messages/${message.id}`);
    await expect.poll(countCachedFiles).toBe(0);
  });

  it('when its pinned message was deleted while the device was offline', async () => {
    const { teacher, room, message, reader, file, countCachedFiles } = await cachePhoto();
    const getMessage = () =>
      selectRoomContent(reader.getState(), room.id)?.messages.find(({ id }) => id === message.id);
    await teacher.put(`/messages/${message.id}/pin`, {});
    await expect.poll(getMessage).toMatchObject({ pinned: true });
    await reader.goOffline();
    await reader.restart();
    await teacher.delete(`/messages/${message.id}`);
    expect(countCachedFiles()).toBe(2);
    reader.goOnline();

    await expect.poll(getMessage).toMatchObject({ state: 'deleted', pinned: false });
    await expect.poll(countCachedFiles).toBe(0);
    await expect(
      reader.account.api.fetchContentLength(`/attachments/${file.attachment.id}`)
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('when its deletion is among too many missed changes to replay', async () => {
    const { teacher, room, message, reader, countCachedFiles } = await cachePhoto();
    await reader.goOffline();
    await teacher.delete(`/messages/${message.id}`);
    await insertMessages(server, room.id, teacher.id, 1100);
    reader.goOnline();
    await expect.poll(countCachedFiles).toBe(0);
  });

  it('when its room was deleted while the device was offline', async () => {
    const { teacher, room, reader, countCachedFiles } = await cachePhoto();
    await reader.goOffline();
    await teacher.delete(`/rooms/${room.id}`);
    reader.goOnline();
    await expect.poll(countCachedFiles).toBe(0);
  });

  it('at sign-out', async () => {
    const { reader, countCachedFiles } = await cachePhoto();
    await reader.client.signOut();
    expect(countCachedFiles()).toBe(0);
  });

  it('after 30 days', async () => {
    const { reader, countCachedFiles } = await cachePhoto();
    const [oldest] = reader.device.mediaByKey.values();
    oldest.storedAtMs -= 31 * DAY_MS;
    await reader.restart();
    await expect.poll(countCachedFiles).toBe(1);
  });
});
