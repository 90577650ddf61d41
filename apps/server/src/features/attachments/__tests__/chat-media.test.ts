import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createClass, createUser } from '@halaqa/test/builders';
import { buildUploadForm } from '@halaqa/test/http-caller';
import {
  createCameraPhoto,
  createHeicBytes,
  createPng,
  createThreeFrameGif,
  createWav,
  PHOTO_AUTHOR,
  sendPhoto,
} from '@halaqa/test/media-samples';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const { teacher, student, classmate, room, createAssignment } = await createClass(server);
const outsider = await createUser(server);
const fields = { purpose: 'chat_image' };

async function downloadBytes(user, path) {
  return Buffer.from(await (await user.fetchResponse(path)).arrayBuffer());
}

async function sendFile(type, file) {
  const { id } = await student.upload(file);
  const { attachment } = await student.sendMessage(room.id, { type, attachmentId: id });
  const path = `/attachments/${id}`;
  return { attachment, path, received: await downloadBytes(classmate, path) };
}

const sendImage = (content, name = 'a.jpg') => sendFile('image', { name, content, fields });

describe('a chat photo', () => {
  it('reaches a classmate upright', async () => {
    const { attachment, received } = await sendImage(await createCameraPhoto());
    const { data, info } = await sharp(received).raw().toBuffer({ resolveWithObject: true });
    expect(attachment).toMatchObject({ width: 600, height: 800, sizeBytes: received.length });
    expect(info).toMatchObject({ width: 600, height: 800 });
    // A quarter turn clockwise brings the blue lower half to the left.
    expect(data[2]).toBeGreaterThan(240);
  });

  it('loses its GPS position and author', async () => {
    const original = await createCameraPhoto();
    const { received, path } = await sendImage(original);
    expect(original.includes(PHOTO_AUTHOR)).toBe(true);
    for (const copy of [received, await downloadBytes(classmate, `${path}/thumbnail`)]) {
      expect((await sharp(copy).metadata()).exif).toBeUndefined();
      expect(copy.includes(PHOTO_AUTHOR)).toBe(false);
    }
  });

  it('loses its file name', async () => {
    const { attachment } = await sendImage(await createCameraPhoto(), `${PHOTO_AUTHOR}.jpg`);
    expect(attachment.fileName).toBe('photo.jpg');
  });

  it('is reduced to 2048 px, with a 560 px thumbnail', async () => {
    const { attachment, path } = await sendImage(await createPng(4000, 1000));
    const thumbnail = await downloadBytes(classmate, `${path}/thumbnail`);
    expect(attachment).toMatchObject({ mimeType: 'image/png', width: 2048, height: 512 });
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 560, height: 140 });
  });

  it('has a thumbnail that a non-member cannot read', async () => {
    const { path } = await sendImage(await createCameraPhoto());
    expect((await outsider.request('GET', `${path}/thumbnail`)).code).toBe('not_found');
  });

  it('leaves no stored file once its message is deleted', async () => {
    const filesBefore = await server.listStoredFiles();
    const message = await sendPhoto(student, room.id);
    await teacher.delete(`/messages/${message.id}`);
    await server.waitForDueJobs();
    expect(await server.listStoredFiles()).toEqual(filesBefore);
  });
});

describe('a chat GIF', () => {
  it('keeps its three frames and their timing at 2,400 px', async () => {
    const { attachment, received } = await sendImage(await createThreeFrameGif(2400, 100));
    expect(attachment).toMatchObject({ mimeType: 'image/gif', width: 2400, height: 100 });
    expect(await sharp(received, { animated: true }).metadata()).toMatchObject({
      pages: 3,
      delay: [100, 200, 300],
      loop: 0,
    });
  });

  it('loses its comments, XMP and trailing bytes, and nothing else', async () => {
    const gif = await createThreeFrameGif();
    const metadata = '!\xfe\x05Layla\0!\xff\x0bXMP DataXMP\x05Layla\0;Layla';
    const tagged = Buffer.concat([gif.subarray(0, -1), Buffer.from(metadata, 'latin1')]);
    expect((await sendImage(tagged)).received).toEqual(gif);
  });
});

describe('an unusable chat image', () => {
  it.each([
    ['a truncated JPEG', async () => (await createCameraPhoto()).subarray(0, -1500)],
    ['a truncated GIF', async () => (await createThreeFrameGif()).subarray(0, -20)],
    ['a 9,000 × 9,000 PNG', () => createPng(9000, 9000)],
    ['HEIC bytes', createHeicBytes],
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('is refused and leaves nothing behind: %s', async (_name, createContent) => {
    const filesBefore = await server.listStoredFiles();
    const file = { name: 'a.jpg', type: 'image/jpeg', content: await createContent(), fields };
    const { body } = await student.request('POST', '/attachments', buildUploadForm(file));
    expect(body.error.fields).toEqual({ file: { reason: 'invalid_image' } });
    expect(await server.listStoredFiles()).toEqual(filesBefore);
  });
});

describe('an image that is not a chat image', () => {
  it('is unchanged when sent as a file', async () => {
    const content = await createCameraPhoto();
    expect((await sendFile('file', { name: 'a.jpg', content })).received).toEqual(content);
  });

  it('is unchanged when submitted, even as HEIC named a.jpg', async () => {
    const content = createHeicBytes();
    const { id } = await createAssignment();
    const { attachments } = await student.submit(id, [{ name: 'a.jpg', content }]);
    expect(await downloadBytes(teacher, `/attachments/${attachments[0].id}`)).toEqual(content);
  });
});

describe('audio', () => {
  it('is served by byte range to members only', async () => {
    const { path } = await sendFile('audio', { name: 'a.wav', content: createWav(1) });
    const init = { headers: { Range: 'bytes=0-1' } };
    const response = await classmate.fetchResponse(path, init);
    expect([response.status, await response.text()]).toEqual([206, 'RI']);
    expect((await outsider.fetchResponse(path, init)).status).toBe(404);
  });

  it('stays audio in the generic MP4 container that Android records', async () => {
    const content = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0isommp42');
    expect((await student.upload({ content, type: 'audio/mp4' })).mimeType).toBe('audio/mp4');
  });
});
