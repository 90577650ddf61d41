import { describe, expect, it } from 'vitest';
import { startStudentClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { selectAssignment, selectDownload, selectOrphanedEntries } from '../..';

const server = await startServerForFile();

function queueFile(app, roomId) {
  const file = app.device.createFile('notes.txt', 'notes');
  return app.account.outbox.queueMessage({ roomId, type: 'file', text: 'File' }, file);
}

function failUploads(app, fault) {
  app.network.interceptRequests(request => (request === 'POST /attachments' ? fault : undefined));
}

/** Queues a submission of a.txt, b.txt and c.txt, whose first two uploads are refused. */
async function queuePartlyRefusedSubmission() {
  const { app, roomId, createAssignment } = await startStudentClient(server);
  const { id: assignmentId } = await createAssignment();
  let uploadCount = 0;
  app.network.interceptRequests(request =>
    request === 'POST /attachments' && ++uploadCount <= 2 ? 413 : undefined
  );
  await app.account.outbox.queueSubmission(
    { roomId, assignmentId, keptAttachmentIds: [] },
    ['a.txt', 'b.txt', 'c.txt'].map(fileName => app.device.createFile(fileName, fileName))
  );
  await expect.poll(app.listEntries).toMatchObject([{ error: { code: 'too_large' } }]);
  const getSubmission = () => selectAssignment(app.getState(), roomId, assignmentId)?.mySubmission;
  return { app, entry: app.listEntries()[0], getSubmission };
}

function listFileStates(app) {
  return app
    .listEntries()[0]
    .files.map(file => (file.attachmentId ? 'uploaded' : (file.error?.code ?? 'pending')));
}

describe('a submission with failed files', () => {
  it('uploads the files after a failed one', async () => {
    const { app } = await queuePartlyRefusedSubmission();
    expect(listFileStates(app)).toEqual(['too_large', 'too_large', 'uploaded']);
  });

  it('keeps the state of each file across a restart', async () => {
    const { app } = await queuePartlyRefusedSubmission();
    await app.restart();
    expect(listFileStates(app)).toEqual(['too_large', 'too_large', 'uploaded']);
  });

  it('uploads only the retried file, and stays failed while another is missing', async () => {
    const { app, entry } = await queuePartlyRefusedSubmission();
    await app.account.outbox.retryFile(entry.clientId, entry.files[1]);
    await expect.poll(app.listEntries).toMatchObject([{ error: { code: 'too_large' } }]);
    expect(listFileStates(app)).toEqual(['too_large', 'uploaded', 'uploaded']);
  });

  it('is submitted in the chosen order once each failed file is retried', async () => {
    const { app, entry, getSubmission } = await queuePartlyRefusedSubmission();
    await app.account.outbox.retryFile(entry.clientId, entry.files[1]);
    await app.account.outbox.retryFile(entry.clientId, entry.files[0]);
    await expect
      .poll(() => getSubmission()?.attachments.map(({ fileName }) => fileName))
      .toEqual(['a.txt', 'b.txt', 'c.txt']);
  });

  it('resumes on a new connection after a network fault', async () => {
    const { app, roomId, createAssignment } = await startStudentClient(server);
    const { id: assignmentId } = await createAssignment();
    failUploads(app, 502);
    await app.account.outbox.queueSubmission({ roomId, assignmentId, keptAttachmentIds: [] }, [
      app.device.createFile('essay.txt', 'essay'),
    ]);
    await expect.poll(app.listEntries).toMatchObject([{ error: { code: 'unavailable' } }]);
    app.network.interceptRequests();
    app.network.dropConnections();
    await expect
      .poll(() => selectAssignment(app.getState(), roomId, assignmentId)?.mySubmission)
      .toMatchObject({ version: 1 });
  });
});

describe('queued transfers', () => {
  it('submits files that were queued before a restart, then deletes their copies', async () => {
    const { app, roomId, createAssignment } = await startStudentClient(server);
    const { id: assignmentId } = await createAssignment();
    await app.goOffline();
    await app.account.outbox.queueSubmission({ roomId, assignmentId, keptAttachmentIds: [] }, [
      app.device.createFile('واجب.pdf', 'work'),
    ]);
    await app.restart();
    app.goOnline();
    await expect
      .poll(() => selectAssignment(app.getState(), roomId, assignmentId)?.mySubmission)
      .toMatchObject({ attachments: [{ fileName: 'واجب.pdf' }] });
    await expect.poll(app.device.listCopies).toEqual([]);
  });

  it('makes one version of a submission whose response was lost', async () => {
    const { app, roomId, student, createAssignment } = await startStudentClient(server);
    const { id: assignmentId } = await createAssignment();
    const getVersion = async () =>
      (await student.get(`/assignments/${assignmentId}`)).mySubmission?.version;
    app.network.interceptRequests(request =>
      request.endsWith('/submissions') ? 'lose-response' : undefined
    );
    await app.account.outbox.queueSubmission({ roomId, assignmentId, keptAttachmentIds: [] }, [
      app.device.createFile('work.pdf', 'work'),
    ]);
    await expect.poll(getVersion).toBe(1);
    app.network.interceptRequests();
    app.network.dropConnections();
    await expect.poll(app.listEntries).toEqual([]);
    expect(await getVersion()).toBe(1);
  });

  it('lists a submission as orphaned after its assignment is deleted', async () => {
    const { app, roomId, teacher, createAssignment } = await startStudentClient(server);
    const { id: assignmentId } = await createAssignment();
    await app.goOffline();
    await app.account.outbox.queueSubmission({ roomId, assignmentId, keptAttachmentIds: [] }, [
      app.device.createFile('essay.txt', 'essay'),
    ]);
    await teacher.delete(`/assignments/${assignmentId}`);
    app.goOnline();
    await expect
      .poll(() => selectOrphanedEntries(app.getState()))
      .toMatchObject([{ assignmentId, error: { code: 'not_found' } }]);
  });

  it('keeps a text behind a file that was queued offline', async () => {
    const { app, roomId } = await startStudentClient(server);
    await app.goOffline();
    await queueFile(app, roomId);
    await app.queueText(roomId, 'Text');
    app.goOnline();
    await expect.poll(() => app.listTexts(roomId)).toEqual(['File', 'Text']);
  });

  it('lets a text overtake an upload that began online', async () => {
    const { app, roomId } = await startStudentClient(server);
    failUploads(app, 'lose-response');
    await queueFile(app, roomId);
    await app.queueText(roomId, 'Text');
    await expect.poll(() => app.listTexts(roomId)).toEqual(['Text']);
  });

  it('fails an upload that keeps failing while connected, and sends the next entry', async () => {
    const { app, roomId } = await startStudentClient(server);
    await app.goOffline();
    await queueFile(app, roomId);
    await app.queueText(roomId, 'Text');
    failUploads(app, 502);
    app.goOnline();
    await expect.poll(() => app.listTexts(roomId)).toEqual(['Text']);
    await expect.poll(app.listEntries).toMatchObject([{ error: { code: 'unavailable' } }]);
  });

  it('holds a download while offline, then runs it', async () => {
    const { app, roomId, teacher } = await startStudentClient(server);
    const { id: attachmentId } = await teacher.upload({ content: 'Lecture 1' });
    await teacher.sendMessage(roomId, { type: 'file', attachmentId });
    await app.goOffline();
    const url = `${app.network.url}/attachments/${attachmentId}`;
    const download = app.account.downloads.start({ url, roomId, fileName: 'notes.txt' });
    await expect.poll(() => selectDownload(app.getState(), url)).toEqual({ status: 'waiting' });

    app.goOnline();
    await download;
    expect(app.device.listDownloads().map(({ content }) => String(content))).toEqual(['Lecture 1']);
  });
});
