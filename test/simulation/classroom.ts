/** The state of one simulation: a room, its members, and a real client for each. */
import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { PASSWORD, signInAgain } from '../support/builders';
import { startTestClient } from '../support/test-client';
import type { TestServer } from '../support/test-server';
import { createRandom } from './random';

/** At the real cost, checking passwords would take most of a simulation's time. */
const cheapPasswordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 });

async function insertUser(server: TestServer, role: string) {
  const email = `${randomUUID()}@university.test`;
  await server.query(
    `insert into users (id, email, password_hash, role, full_name, alias, language, created_at)
     values (gen_random_uuid(), $1, $2, $3, 'Real Name', 'Alias', 'en', now())`,
    [email, cheapPasswordHash, role]
  );
  return signInAgain(server, { email });
}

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
