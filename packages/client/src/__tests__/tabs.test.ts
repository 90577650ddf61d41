import { describe, expect, it } from 'vitest';
import { accountEndpoints } from '@halaqa/contract';
import { createClass, MINUTE_MS } from '@halaqa/test/builders';
import { startTwoTabs } from '@halaqa/test/memory-tabs';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { selectUser } from '..';

const server = await startServerForFile();

async function startStudentTabs() {
  const testClass = await createClass(server, { students: [{}] });
  return {
    ...testClass,
    ...(await startTwoTabs(server, testClass.student)),
    roomId: testClass.room.id,
  };
}

describe('two tabs', () => {
  it('send a shared queue in order, and upload its file once', async () => {
    const { firstTab, secondTab, roomId } = await startStudentTabs();
    await Promise.all([firstTab.goOffline(), secondTab.goOffline()]);
    const file = firstTab.device.createFile('notes.txt', 'notes');
    await firstTab.account.outbox.queueMessage({ roomId, type: 'file', text: '1' }, file);
    await expect.poll(secondTab.listEntries).toHaveLength(1);
    await secondTab.queueText(roomId, '2');
    const requests = firstTab.network.recordRequests();
    firstTab.goOnline();
    secondTab.goOnline();
    for (const tab of [firstTab, secondTab]) {
      await expect.poll(() => tab.listTexts(roomId)).toEqual(['1', '2']);
      await expect.poll(tab.listEntries).toEqual([]);
    }
    expect(requests.filter(request => request === 'POST /attachments')).toHaveLength(1);
  });

  it('take over an upload from a tab that closes', async () => {
    const { firstTab, secondTab, roomId } = await startStudentTabs();
    const faults = ['lose-response'];
    firstTab.network.interceptRequests(request =>
      request === 'POST /attachments' ? faults.shift() : undefined
    );
    const file = firstTab.device.createFile('notes.txt', 'notes');
    await firstTab.account.outbox.queueMessage({ roomId, type: 'file', text: 'Notes' }, file);
    await expect.poll(() => faults).toEqual([]);
    firstTab.client.stop();
    await expect.poll(() => secondTab.listTexts(roomId)).toEqual(['Notes']);
  });

  it('do not send what the other discarded', async () => {
    const { firstTab, secondTab, roomId } = await startStudentTabs();
    await firstTab.goOffline();
    await firstTab.queueText(roomId, 'Discarded');
    await firstTab.queueText(roomId, 'Kept');
    await expect.poll(secondTab.listEntries).toHaveLength(2);
    await secondTab.account.outbox.discard(secondTab.listEntries()[0].clientId);
    firstTab.goOnline();
    await expect.poll(() => firstTab.listTexts(roomId)).toEqual(['Kept']);
  });

  it('stay signed in when one rotates the token twice and then both refresh at once', async () => {
    const { firstTab, secondTab, student } = await startStudentTabs();
    const fetchProfile = tab => tab.account.api.call(accountEndpoints.getProfile);
    for (const tabs of [[firstTab], [firstTab], [secondTab, firstTab]]) {
      server.clock.advance(16 * MINUTE_MS);
      expect(await Promise.all(tabs.map(fetchProfile))).toMatchObject(
        tabs.map(() => ({ id: student.id }))
      );
    }
  });

  it('follow a sign-out and the next sign-in', async () => {
    const { firstTab, secondTab, teacher } = await startStudentTabs();
    await firstTab.goOffline();
    await firstTab.client.signOut();
    await expect.poll(() => secondTab.account).toBeNull();

    await firstTab.client.signIn(teacher.tokens);
    await expect.poll(() => selectUser(secondTab.getState()).id).toBe(teacher.id);
  });
});
