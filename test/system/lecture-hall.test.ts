import { expect, onTestFinished, test } from 'vitest';
import { createClass, createUser, signInAgain } from '../support/builders';
import { createInstallation } from './support/installation';
import { startRedis } from './support/services';

const STUDENT_COUNT = 500;
const CONCURRENCY = 50;

test('500 people sign up, sign in and join from one address', { timeout: 600_000 }, async () => {
  const redis = await startRedis();
  onTestFinished(redis.stop);
  const node = await (await createInstallation(redis.settings)).startNode();
  const { teacher, room } = await createClass(node, { students: [] });

  async function enrollStudents() {
    for (let index = 0; index < STUDENT_COUNT / CONCURRENCY; index++) {
      const student = await signInAgain(node, await createUser(node));
      await student.post('/rooms/join', { code: room.joinCode });
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, enrollStudents));

  expect((await teacher.get(`/rooms/${room.id}/members`)).items).toHaveLength(STUDENT_COUNT + 1);
});
