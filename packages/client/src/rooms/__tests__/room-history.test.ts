import { describe, expect, it } from 'vitest';
import { getMessageWindow, selectRoom, selectRoomContent } from '@halaqa/client';
import { createClass, insertMessages } from '@halaqa/test/builders';
import { startTestClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

/** The reader's device holds only the newest page, 200 messages after `oldMessage`. */
async function startReader() {
  const { teacher, student, classmate, room } = await createClass(server);
  const oldMessage = await classmate.sendMessage(room.id, { text: 'Which hall?' });
  await insertMessages(server, room.id, teacher.id, 200);
  const reader = await startTestClient(server, student);
  const getContent = () => selectRoomContent(reader.getState(), room.id);
  const getCachedMessage = id => getContent().messages.find(message => message.id === id);
  return { teacher, student, classmate, room, oldMessage, reader, getContent, getCachedMessage };
}

describe('history around an old message', () => {
  it('is a window of its own, without the newest page', async () => {
    const { room, oldMessage, reader, getContent } = await startReader();
    await reader.account.history.loadAround(room.id, oldMessage.seq);
    const { messages, hasNewer } = getMessageWindow(getContent(), oldMessage.seq);
    expect([messages[0].text, messages.at(-1).text]).toEqual(['Which hall?', 'Message 49']);
    expect(hasNewer).toBe(true);
  });

  it('leaves the messages that are not loaded unread', async () => {
    const { room, oldMessage, reader } = await startReader();
    await reader.account.history.loadAround(room.id, oldMessage.seq);
    reader.account.markRead(room.id, oldMessage.seq + 10);
    expect(selectRoom(reader.getState(), room.id).unreadCount).toBe(190);
  });
});

describe('a catch-up', () => {
  it('empties a quoted original that was deleted offline', async () => {
    const { teacher, oldMessage, reader, getCachedMessage } = await startReader();
    await reader.account.history.loadMessage(oldMessage.id);
    await reader.goOffline();
    await teacher.delete(`/messages/${oldMessage.id}`);
    reader.goOnline();
    await expect.poll(() => getCachedMessage(oldMessage.id).text).toBeNull();
  });

  it('brings a question with its votes and its answer', async () => {
    const { teacher, student, classmate, room, oldMessage, reader, getCachedMessage } =
      await startReader();
    const path = `/messages/${oldMessage.id}/question`;
    await reader.goOffline();
    await classmate.put(path);
    await student.put(`${path}/vote`);
    const reply = await teacher.sendMessage(room.id, { replyToId: oldMessage.id });
    await teacher.put(`${path}/answer`, { answerId: reply.id });
    reader.goOnline();
    await expect.poll(() => getCachedMessage(reply.id)).toEqual(reply);
    expect(getCachedMessage(oldMessage.id).question).toEqual({ voteCount: 1, answerId: reply.id });
  });
});
