import { createClass } from '../support/builders';
import { expect, test, type App } from '../support/journey';

function createTextFile(name: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(name) };
}

/** Opens an assignment as its student, and chooses a.txt and b.txt. */
async function chooseTwoFiles({ server, openApp }): Promise<App> {
  const { student, room, createAssignment } = await createClass(server, { students: [{}] });
  const { title } = await createAssignment();
  const app = await openApp({ user: student, path: `/app/rooms/${room.id}` });
  await app.openItem(title);
  await app.chooseFiles(app.t('submissions.addFiles'), ['a.txt', 'b.txt'].map(createTextFile));
  return app;
}

/** Submits the chosen files, of which the first `acceptedCount` upload and the rest are refused. */
async function submitWithRefusals(app: App, acceptedCount: number) {
  let uploadCount = 0;
  app.network.interceptRequests(request =>
    request === 'POST /attachments' && ++uploadCount > acceptedCount ? 413 : undefined
  );
  await app.pressButton(app.t('submissions.submit'));
  await expect(app.getText(app.t('submissions.sendingFailed'))).toBeVisible();
  app.network.interceptRequests();
}

test('a retry of a submission uploads only its missing file', async ({ server, openApp }) => {
  const app = await chooseTwoFiles({ server, openApp });
  await submitWithRefusals(app, 1);
  const requests = app.network.recordRequests();
  await app.pressButton(app.t('common.retry'));
  await expect(app.getText(app.t('submissions.received'))).toBeVisible();
  expect(requests.filter(request => request === 'POST /attachments')).toHaveLength(1);
});

test('each failed file has its own retry', async ({ server, openApp }) => {
  const app = await chooseTwoFiles({ server, openApp });
  const { t } = app;
  await submitWithRefusals(app, 0);
  await app.pressButton(t('files.retryUpload', { name: 'b.txt' }));
  await expect(app.page.getByText(t('files.uploaded'), { exact: true })).toHaveCount(1);
  await expect(app.getText(t('files.notUploaded'))).toHaveCount(1);
  await app.pressButton(t('files.retryUpload', { name: 'a.txt' }));
  await expect(app.getText(t('submissions.received'))).toBeVisible();
});

test('a failed file can be left out of the submission', async ({ server, openApp }) => {
  const app = await chooseTwoFiles({ server, openApp });
  const { t } = app;
  await submitWithRefusals(app, 1);
  await app.pressButton(t('files.remove', { name: 'b.txt' }));
  await app.pressButton(t('submissions.omitFile'));
  await expect(app.getButton(t('files.download', { name: 'a.txt' }))).toBeVisible();
  await expect(app.getButton(t('files.download', { name: 'b.txt' }))).toBeHidden();
});

test('Submit is disabled until a picker has delivered its files', async ({ server, openApp }) => {
  const app = await chooseTwoFiles({ server, openApp });
  const submitButton = app.getButton(app.t('submissions.submit'));
  const pendingChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('submissions.addFiles'));
  const chooser = await pendingChooser;
  await expect(submitButton).toBeDisabled();
  await chooser.setFiles(createTextFile('c.txt'));
  await expect(submitButton).toBeEnabled();
});

test('a submission that may have reached the server cannot be cancelled', async ({
  server,
  openApp,
}) => {
  const app = await chooseTwoFiles({ server, openApp });
  app.network.interceptRequests(request =>
    request.endsWith('/submissions') ? 'lose-response' : undefined
  );
  await app.pressButton(app.t('submissions.submit'));
  await expect(app.getText(app.t('submissions.awaitingReceipt'))).toBeVisible();
  await expect(app.getButton(app.t('submissions.discard'))).toBeHidden();
});

test('chosen files outlast a submission from another device', async ({ server, openApp }) => {
  const { student, room, createAssignment } = await createClass(server, { students: [{}] });
  const assignment = await createAssignment();
  const app = await openApp({ user: student, path: `/app/rooms/${room.id}` });
  await app.openItem(assignment.title);
  await app.chooseFiles(app.t('submissions.addFiles'), [createTextFile('a.txt')]);

  await student.submit(assignment.id);

  await expect(app.getText(app.t('submissions.received'))).toBeVisible();
  await expect(app.getButton(app.t('files.remove', { name: 'a.txt' }))).toBeVisible();
});
