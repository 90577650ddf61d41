import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createClass, signInAgain } from '../support/builders';
import { readZipEntries } from '../support/zip-reader';
import { createInstallation, runProgram } from './support/installation';

test('a backup of a running server, restored elsewhere, gives the same zip', async () => {
  const source = await createInstallation();
  const { teacher, students, createAssignment } = await createClass(await source.startNode(), {
    students: [{ fullName: 'ليلى حسن' }, { fullName: 'Omar Ali' }, { fullName: 'Omar Ali' }],
  });
  const assignment = await createAssignment();
  for (const student of students) await student.submit(assignment.id, [{ content: student.id }]);
  async function downloadZip(user) {
    const response = await user.fetchResponse(`/assignments/${assignment.id}/submissions.zip`);
    return Buffer.from(await response.arrayBuffer());
  }
  const expectedZip = await downloadZip(teacher);

  const dumpPath = join(source.directory, 'halaqa.dump');
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    source.settings.DATABASE_URL,
  ]);
  const target = await createInstallation();
  await runProgram('pg_restore', [
    '--no-owner',
    `--dbname=${target.settings.DATABASE_URL}`,
    dumpPath,
  ]);
  await cp(source.settings.STORAGE_DIR, target.settings.STORAGE_DIR, { recursive: true });
  const targetNode = await target.startNode();

  const restoredZip = await downloadZip(await signInAgain(targetNode, teacher));
  expect(await readZipEntries(restoredZip)).toHaveLength(3);
  expect(restoredZip.equals(expectedZip)).toBe(true);
});
