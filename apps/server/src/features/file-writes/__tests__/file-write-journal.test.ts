import { expect, test } from 'vitest';
import { createClass, DAY_MS, MINUTE_MS } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const { teacher, room } = await createClass(server, { students: [] });

/** Returns a matcher for the path of a stored file that has no attachment row. */
async function createOrphanedFile() {
  const { id } = await teacher.upload();
  const [row] = await server.query('delete from attachments where id = $1 returning storage_key', [
    id,
  ]);
  return expect.stringContaining(row.storage_key);
}

async function sweepAfter(durationMs) {
  server.clock.advance(durationMs);
  await server.runJob('sweep_file_writes');
  server.clock.reset();
}

test('a file without a row is deleted after a day, and not earlier', async () => {
  const orphan = await createOrphanedFile();

  await sweepAfter(DAY_MS / 2);
  expect(await server.listStoredFiles()).toContainEqual(orphan);

  await sweepAfter(DAY_MS + MINUTE_MS);
  expect(await server.listStoredFiles()).not.toContainEqual(orphan);
});

test("a message's file is kept, and its journal row removed", async () => {
  const { id: attachmentId } = await teacher.upload({ content: 'kept' });
  await teacher.sendMessage(room.id, { type: 'file', attachmentId });

  await sweepAfter(DAY_MS + MINUTE_MS);

  expect(await (await teacher.fetchResponse(`/attachments/${attachmentId}`)).text()).toBe('kept');
  expect(await server.query('select from file_writes')).toEqual([]);
});

test('a file that this database never knew of is kept', async () => {
  const unknownFile = await createOrphanedFile();
  await server.query('delete from file_writes');

  await sweepAfter(DAY_MS + MINUTE_MS);

  expect(await server.listStoredFiles()).toContainEqual(unknownFile);
});
