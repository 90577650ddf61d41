/** The state of one simulation: a room, its members, and a real client for each. */
import { insertUser } from '../support/inserted-user';
import { startTestClient } from '../support/test-client';
import type { TestServer } from '../support/test-server';
import { createRandom } from './random';

export async function createClassroom(server: TestServer, seed: number) {
  const users = await Promise.all(
    ['teacher', 'student', 'student'].map(role => insertUser(server, role))
  );
  const room = await users[0].post('/rooms', { title: 'Statistics', visibility: 'open' });
  for (const user of users.slice(1)) await user.post(`/rooms/${room.id}/join`);
  const members = await Promise.all(
    // `queuedEntries` records every outbox entry that the member's device accepted, in order.
    users.map(async user => ({ user, app: await startTestClient(server, user), queuedEntries: [] }))
  );
  const [teacher, ...students] = members;
  return { server, random: createRandom(seed), roomId: room.id, members, teacher, students };
}
