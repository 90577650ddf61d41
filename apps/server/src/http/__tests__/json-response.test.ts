import { beforeAll, describe, expect, it } from 'vitest';
import { createClass, insertMessages } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
let teacher, room;

beforeAll(async () => {
  ({ teacher, room } = await createClass(server, { students: [] }));
  await insertMessages(server, room.id, teacher.id, 50);
});

describe('a JSON response', () => {
  it.each([
    { limit: 50, accepted: 'gzip, br', expected: 'gzip' },
    { limit: 50, accepted: 'identity', expected: null },
    { limit: 1, accepted: 'gzip, br', expected: null },
  ])(
    'of $limit messages, given $accepted, has the encoding $expected',
    async ({ limit, accepted, expected }) => {
      const response = await teacher.fetchResponse(`/rooms/${room.id}/messages?limit=${limit}`, {
        headers: { 'Accept-Encoding': accepted },
      });
      expect(response.headers.get('Content-Encoding')).toBe(expected);
      expect((await response.json()).items).toHaveLength(limit);
    }
  );
});
