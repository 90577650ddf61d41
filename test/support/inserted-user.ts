/** Creates a signed-in user without the sign-up mail, for tests that need many. */
import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { PASSWORD, signInAgain } from './builders';
import type { TestServer } from './test-server';

/** At the real cost, checking passwords would take most of such a test's time. */
const cheapPasswordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 });

export async function insertUser(server: TestServer, role: string) {
  const id = randomUUID();
  const email = `${id}@university.test`;
  await server.query(
    `insert into users (id, email, password_hash, role, full_name, alias, language, created_at)
     values ($1, $2, $3, $4, $5, 'Alias', 'en', now())`,
    [id, email, cheapPasswordHash, role, `Real Name ${id}`]
  );
  return signInAgain(server, { email });
}
