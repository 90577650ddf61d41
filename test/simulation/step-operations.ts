/** The operations that the simulation's actions share. */
import { expect } from 'vitest';
import { selectRoomContent } from '@halaqa/client';

export function getContent({ member, roomId }) {
  return selectRoomContent(member.app.getState(), roomId);
}

/** Picks among the room's messages on the server that match the SQL `condition`. */
export async function pickMessage({ server, random, roomId }, condition = 'true') {
  return random.pickItem(
    await server.query(
      `select id, sender_id as "senderId", reply_to_id as "replyToId" from messages
       where room_id = $1 and ${condition} order by seq`,
      [roomId]
    )
  );
}

/** The server may refuse a random request, but must not fail or find it malformed. */
export async function attemptRequest({ user }, method, path, body?) {
  const { status } = await user.request(method, path, body);
  expect([200, 201, 204, 403, 404, 409], `${method} ${path}`).toContain(status);
}

export async function queueMessage({ member, roomId, label }, fields = {}, file?) {
  await member.app.account.outbox.queueMessage(
    { roomId, type: 'text', text: label, ...fields },
    file
  );
  member.queuedEntries.push(member.app.listEntries().at(-1));
}
