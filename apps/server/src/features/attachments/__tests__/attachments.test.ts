import { randomBytes } from 'node:crypto';
import { parse as parseContentDisposition } from 'content-disposition';
import { describe, expect, it } from 'vitest';
import { createClass, createUser, DAY_MS, PASSWORD } from '@halaqa/test/builders';
import { buildUploadForm, createHttpCaller } from '@halaqa/test/http-caller';
import { startServerForFile } from '@halaqa/test/vitest-server';

const MAX_FILE_BYTES = 25 * 2 ** 20;
const server = await startServerForFile();

async function shareFile(file = {}) {
  const testClass = await createClass(server);
  const attachment = await testClass.student.upload(file);
  await testClass.student.sendMessage(testClass.room.id, {
    type: 'file',
    attachmentId: attachment.id,
  });
  return { ...testClass, attachment, path: `/attachments/${attachment.id}` };
}

describe('POST /attachments', () => {
  it('accepts a file of exactly 25 MB', async () => {
    const user = await createUser(server);
    expect((await user.upload({ content: Buffer.alloc(MAX_FILE_BYTES) })).sizeBytes).toBe(
      MAX_FILE_BYTES
    );
  });

  it('refuses one byte more and leaves nothing behind', async () => {
    const user = await createUser(server);
    const filesBefore = await server.listStoredFiles();
    const { code } = await user.request(
      'POST',
      '/attachments',
      buildUploadForm({ content: Buffer.alloc(MAX_FILE_BYTES + 1) })
    );
    expect(code).toBe('too_large');
    expect(await server.listStoredFiles()).toEqual(filesBefore);
  });

  it('refuses an empty file with that reason', async () => {
    const user = await createUser(server);
    const { body } = await user.request('POST', '/attachments', buildUploadForm({ content: '' }));
    expect(body.error.fields).toEqual({ file: { reason: 'empty_file' } });
  });

  it("prefers the fileName field to the part's own name", async () => {
    const user = await createUser(server);
    expect((await user.upload({ name: 'blob', fields: { fileName: 'واجب.pdf' } })).fileName).toBe(
      'واجب.pdf'
    );
  });

  it('refuses a body that is not multipart', async () => {
    const user = await createUser(server);
    expect((await user.request('POST', '/attachments', {})).code).toBe('invalid_input');
  });
});

describe('GET /attachments/:id', () => {
  it.each(['واجب.pdf', 'تقرير 100%.pdf', 'data.xyz'])(
    'returns the name and bytes of %s',
    async name => {
      const content = randomBytes(5000);
      const { classmate, path } = await shareFile({ name, content });
      const response = await classmate.fetchResponse(path);
      expect(
        parseContentDisposition(response.headers.get('Content-Disposition')).parameters.filename
      ).toBe(name);
      expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
    }
  );

  it('serves a byte range', async () => {
    const { classmate, path } = await shareFile({ content: 'abcdef' });
    const response = await classmate.fetchResponse(path, { headers: { Range: 'bytes=0-1' } });
    expect([response.status, response.headers.get('Content-Range'), await response.text()]).toEqual(
      [206, 'bytes 0-1/6', 'ab']
    );
  });

  it('refuses a non-member', async () => {
    const { path } = await shareFile();
    expect((await (await createUser(server)).request('GET', path)).code).toBe('not_found');
  });

  it.each(['text/html', 'image/svg+xml', 'image/png'])(
    'never serves markup declared as %s inline',
    async type => {
      const { classmate, path } = await shareFile({ type, content: '<svg onload="alert(1)"/>' });
      expect(Object.fromEntries((await classmate.fetchResponse(path)).headers)).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': expect.stringMatching(/^attachment/),
        'x-content-type-options': 'nosniff',
      });
    }
  );
});

describe('the download cookie', () => {
  it('authorizes downloads and nothing else', async () => {
    const { classmate, path } = await shareFile();
    const http = createHttpCaller(server);
    const signIn = await http.request('POST', '/auth/login', {
      email: classmate.email,
      password: PASSWORD,
    });
    const headers = { Cookie: signIn.headers.get('Set-Cookie').split(';')[0] };
    expect((await http.fetchResponse(path, { headers })).status).toBe(200);
    expect((await http.fetchResponse('/me', { headers })).status).toBe(401);
  });
});

describe('an upload', () => {
  it('can be used only once', async () => {
    const { student, room, attachment } = await shareFile();
    await expect(
      student.sendMessage(room.id, { type: 'file', attachmentId: attachment.id })
    ).rejects.toThrow('not_found');
  });

  it('can be used only by its uploader', async () => {
    const { student, classmate, room } = await createClass(server);
    const { id } = await student.upload();
    await expect(
      classmate.sendMessage(room.id, { type: 'file', attachmentId: id })
    ).rejects.toThrow('not_found');
  });

  it('is swept after a day unless it was used', async () => {
    const { student, attachment } = await shareFile();
    await student.upload();
    server.clock.advance(DAY_MS + 1000);
    await server.runJob('sweep_uploads');
    expect(
      await server.query('select id from attachments where owner_id = $1', [student.id])
    ).toEqual([{ id: attachment.id }]);
  });
});
