import { afterEach, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '@halaqa/test/builders';
import { startStudentClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

afterEach(() => void vi.useRealTimers());

it("renews an idle, connected device's token before it expires", async () => {
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
  const { app } = await startStudentClient(server);
  const initialToken = await app.account.getAccessToken();

  vi.advanceTimersByTime(11 * MINUTE_MS);

  await expect.poll(() => app.account.getAccessToken()).not.toBe(initialToken);
});
