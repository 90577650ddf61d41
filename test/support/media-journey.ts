/** Steps that the media and voice note journeys share. */
import type { TestUser } from './builders';
import type { App, AppOptions } from './journey';

export async function openChat(openApp, user: TestUser, options: AppOptions = {}): Promise<App> {
  const app = await openApp({ user, ...options });
  await app.openItem('Statistics');
  await app.getButton(app.t('composer.attach')).waitFor();
  return app;
}

export async function attachFiles(app: App, source: 'library' | 'camera' | 'documents', files) {
  await app.pressButton(app.t('composer.attach'));
  await app.chooseFiles(new RegExp(`^${app.t(`composer.${source}`)}`), files);
}

export async function sendFiles(app: App, source: 'library' | 'camera' | 'documents', files) {
  await attachFiles(app, source, files);
  await app.pressSheetButton(app.t('composer.send'));
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Presses the microphone and keeps it held. Returns a function that moves the pointer from there. */
export async function holdMicrophone({ page, t, getButton, getText }: App) {
  const { x, y, width, height } = await getButton(t('composer.record')).boundingBox();
  const movePointer = (offsetX: number, offsetY: number) =>
    page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 8 });
  await movePointer(0, 0);
  await page.mouse.down();
  await getText(t('composer.recordingStatus.held')).waitFor();
  return movePointer;
}

/** Records a short WebM video of a canvas. */
export async function recordVideo({ page }: App) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const chunks = [];
    const timer = setInterval(() => {
      context.fillStyle = `hsl(${performance.now() / 5} 60% 50%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
    }, 40);
    recorder.ondataavailable = ({ data }) =>
      data.size && chunks.push(data) === 5 && recorder.stop();
    recorder.start(200);
    await new Promise(resolve => (recorder.onstop = resolve));
    clearInterval(timer);
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  return Buffer.from(bytes);
}
