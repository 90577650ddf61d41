import { attachFiles, recordVideo } from '../../support/media-journey';
import { buildPickedFile } from '../sample-chat';
import type { Tour } from '../tour';

function openMessageMenu({ page, t }, text: string) {
  const row = page.getByTestId('message-row').filter({ hasText: text }).last();
  return row.getByRole('button', { name: t('chat.messageMenu') }).click();
}

/** Runs in the page. */
function dispatchFileDrag(eventType: 'dragenter' | 'dragleave') {
  const dataTransfer = new DataTransfer();
  dataTransfer.items.add(new File([], 'notes.txt'));
  dispatchEvent(new DragEvent(eventType, { dataTransfer }));
}

export const CHAT_TOURS: Tour[] = [
  {
    name: 'student-chat',
    person: 'student',
    async run(app, { room, largeRoom, archivedRoom, moodleRoom, messages, texts }) {
      const { page, t, openPath, showScene, showSheet, pressButton } = app;
      await app.openItem(t('rooms.archivedRooms'));
      await showScene('rooms', texts.archivedRoomTitle);
      await openPath(`${room.path}?seq=${messages.pinned.seq}`);
      await showScene('texts', texts.foreignText);
      await openPath(`${room.path}?seq=${messages.alert.seq}`);
      await showScene('alert-and-assignments', texts.alertNote);
      await openPath(`${room.path}?seq=${messages.voiceNote.seq}`);
      await showScene('files-and-audio', texts.audioName);
      await openPath(`${room.path}?seq=${messages.videoMessage.seq}`);
      await showScene('video-and-gif', texts.videoName);
      // The sample's video has a header and no frames, so a recording replaces it.
      const video = { body: await recordVideo(app), contentType: 'video/webm' };
      await page.route(new RegExp(messages.videoMessage.attachment.id), route =>
        route.fulfill(video)
      );
      await pressButton(t('media.play', { name: texts.videoName }));
      await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
      await showScene('video-viewer');
      await page.locator('video').evaluate(element => (element.src = ''));
      await app.getText(t('media.videoFailed')).waitFor();
      await showSheet('video-failed');
      await openPath(largeRoom.path);
      await showScene('teacher-only', t('restrictions.teacher_only'));
      await openPath(archivedRoom.path);
      await showScene('archived', t('restrictions.archived'));
      await openPath(moodleRoom.path);
      await showScene('moodle-announcement', texts.announcement[1]);

      await openPath(room.path);
      await showScene('chat', texts.answer);
      await showSheet('photo-viewer', t('media.viewPhoto'));
      await showSheet('attach-menu', t('composer.attach'));
      await attachFiles(app, 'documents', buildPickedFile(texts.solutionName));
      await app.getField(t('composer.caption')).waitFor();
      await showSheet('send-files');
      await page.evaluate(dispatchFileDrag, 'dragenter');
      await showScene('drop-files', t('composer.dropFiles'));
      await page.evaluate(dispatchFileDrag, 'dragleave');
      await openMessageMenu(app, texts.caption);
      await showSheet('report-message', t('reports.report'));
      await app.getButton(t('composer.record')).press('Enter');
      await app.getText(t('composer.recordingStatus.locked')).waitFor();
      await showScene('recording');
      await pressButton(t('composer.deleteRecording'));
      await openMessageMenu(app, texts.answer);
      await app.pressSheetButton(t('chat.reply'));
      await app.fillField(t('composer.placeholder'), texts.mixedText);
      await showScene('reply');
    },
  },
  {
    name: 'teacher-chat',
    person: 'teacher',
    async run(app, { room, largeRoom, emptyRoom, messages, texts }) {
      const { t, openPath, openTab, showScene, showSheet, fillField } = app;
      await openPath(`${room.path}?seq=${messages.latest.seq}`);
      await showScene('chat', texts.answer);
      await showSheet('room-menu', t('chat.roomMenu'));
      await showSheet('send-alert', t('chat.roomMenu'), t('alerts.send'));
      await openMessageMenu(app, texts.thanks);
      await showSheet('message-menu');
      await openMessageMenu(app, texts.thanks);
      await showSheet('delete-message', t('chat.delete'));
      await openPath(largeRoom.path);
      await showScene('teacher-only', t('teacherOnly.active'));
      await openMessageMenu(app, texts.thanks);
      await showSheet('replace-pin', t('pins.pin'));

      await openPath(`${room.path}/search`);
      await showScene('search-start', t('messageSearch.start'));
      await fillField(t('messageSearch.label'), texts.searchQuery);
      await showScene('search-results', texts.question);
      await fillField(t('messageSearch.label'), 'Zoology');
      await showScene('search-empty', t('messageSearch.emptyHint'));
      await openPath(`${emptyRoom.path}/files`);
      await showScene('shared-empty', t('sharedFiles.emptyHint'));
      await openPath(`${emptyRoom.path}/questions`);
      await showScene('questions-empty', t('questions.tabs.open.emptyHint'));
      await openPath(`${room.path}/files`);
      await showScene('shared-documents', texts.handoutName);
      await openTab(t('sharedFiles.kinds.photos'));
      await showScene('shared-photos');
      await openTab(t('sharedFiles.kinds.audio'));
      await showScene('shared-audio', texts.audioName);
      await openPath(`${room.path}/questions`);
      await showScene('questions-open', texts.mixedText);
      await openTab(t('questions.tabs.answered.title'));
      await showScene('questions-answered', texts.answer);
      await openPath(`${room.path}/reports`);
      await showScene('reports', texts.spam);
      await openPath(`${emptyRoom.path}/reports`);
      await showScene('reports-empty', t('reports.empty'));
    },
  },
];
