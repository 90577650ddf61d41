/** Drives a room's chat in a journey, with real touch input for its gestures. */
import type { App } from './journey';

export async function openChat(app: App, roomTitle = 'Statistics') {
  const { page, t } = app;
  await app.openItem(roomTitle);
  const devtools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints = []) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  /** The row whose own text, and not its quote's, is `text`. */
  function getRow(text: string) {
    const exactText = page.getByText(text, { exact: true });
    return page
      .getByTestId('message-row')
      .filter({ has: exactText, hasNot: page.getByTestId('reply-quote').locator(exactText) });
  }

  async function touchRow(text: string) {
    const target = getRow(text).getByText(text, { exact: true });
    await target.click({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    const point = { x: x + width / 2, y: y + height / 2 };
    await dispatchTouch('touchStart', [point]);
    return point;
  }

  return {
    ...app,
    getRow,
    async longPressRow(text: string) {
      await touchRow(text);
      await page.getByRole('dialog').waitFor();
      await dispatchTouch('touchEnd');
    },
    async swipeRow(text: string, distance: number) {
      const { x, y } = await touchRow(text);
      for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
        await dispatchTouch('touchMove', [{ x: x + distance * fraction, y }]);
      }
      await dispatchTouch('touchEnd');
    },
    /** Uses the button that a mouse, a keyboard and a screen reader use. */
    async chooseMessageAction(text: string, actionName: string) {
      await getRow(text)
        .getByRole('button', { name: t('chat.messageMenu') })
        .click();
      await app.pressSheetButton(actionName);
    },
    async chooseRoomAction(name: string) {
      await app.pressButton(t('chat.roomMenu'));
      await page.getByRole('dialog').getByRole('button', { name }).click();
    },
  };
}
