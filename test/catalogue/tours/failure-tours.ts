import { randomUUID } from 'node:crypto';
import { drawWhiteboardPhoto } from '@halaqa/dev/whiteboard-photo';
import { sendFiles } from '../../support/media-journey';
import { buildPickedFile } from '../sample-chat';
import type { Tour } from '../tour';

/** Answers every upload after the first `acceptedCount` with status 413. */
function refuseUploads({ network }, acceptedCount = 0) {
  let uploadCount = 0;
  network.interceptRequests(request =>
    request === 'POST /attachments' && ++uploadCount > acceptedCount ? 413 : undefined
  );
}

export const FAILURE_TOURS: Tour[] = [
  {
    name: 'failures',
    person: 'classmate',
    async run(app, { teacher, classmate, room, assignments, texts }) {
      const { page, t, openPath, showScene, showSheet, pressButton } = app;
      await openPath(`${room.path}/edit`);
      await showScene('forbidden', t('errors.forbidden'));
      await openPath(`${room.path}/assignments/${randomUUID()}`);
      await showScene('assignment-missing', t('assignments.missing'));

      await openPath(assignments.open.path);
      const files = [texts.solutionName, texts.appendixName].map(name => buildPickedFile(name));
      const emptyFile = buildPickedFile(texts.handoutName, 0);
      await app.chooseFiles(t('submissions.addFiles'), [...files, emptyFile]);
      await showScene('file-refused', t('files.empty', { name: emptyFile.name }));
      refuseUploads(app, 1);
      await pressButton(t('submissions.submit'));
      await showScene('submission-failed', t('errors.too_large'));
      await showSheet('omit-file', t('files.remove', { name: texts.appendixName }));
      await showSheet('discard-submission', t('submissions.discard'));

      const { id, joinCode } = await teacher.post('/rooms', {
        title: texts.emptyRoomTitle,
        visibility: 'closed',
      });
      const temporaryRoomPath = `/rooms/${id}`;
      await classmate.post('/rooms/join', { code: joinCode });
      await openPath(temporaryRoomPath);
      await page.context().clearPermissions();
      await page.context().grantPermissions([]);
      await app.getButton(t('composer.record')).press('Enter');
      await showSheet('microphone-permission');

      const photo = {
        name: 'IMG_2041.jpg',
        mimeType: 'image/jpeg',
        buffer: await drawWhiteboardPhoto(),
      };
      await sendFiles(app, 'library', photo);
      await sendFiles(app, 'documents', buildPickedFile(texts.solutionName));
      await app.getButton(t('files.uploadAgain')).nth(1).waitFor();
      await showScene('upload-failed');

      app.network.goOffline();
      await app.sendText(texts.mixedText);
      await showScene('offline', t('connection.pendingCount', { count: 1 }));
      await teacher.patch(temporaryRoomPath, { teacherOnly: true });
      app.network.goOnline();
      await showScene('message-failed', t('errors.read_only'));

      await teacher.delete(temporaryRoomPath);
      await showScene('room-deleted', t('connection.review'));
      await showSheet('unsent-items', t('connection.review'));
      await openPath('/profile');
      await showSheet('sign-out-unsent', t('profile.signOut'));
    },
  },
];
