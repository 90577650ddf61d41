import { parse as parseContentDisposition } from 'content-disposition';
import { beforeEach, describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { readZipEntries } from '@halaqa/test/zip-reader';

const server = await startServerForFile();
beforeEach(() => server.clock.freezeAt('2027-03-10T20:58:10Z'));

async function createAssignmentFor(fullNames) {
  const testClass = await createClass(server, {
    teacher: { language: 'ar', timeZone: 'Asia/Riyadh' },
    students: fullNames.map(fullName => ({ fullName })),
  });
  const { id } = await testClass.createAssignment();
  const fetchZip = (query = '') =>
    testClass.teacher.fetchResponse(`/assignments/${id}/submissions.zip${query}`);
  const downloadEntries = async query =>
    readZipEntries(await (await fetchZip(query)).arrayBuffer());
  return { ...testClass, id, fetchZip, downloadEntries };
}

describe('GET /assignments/:id/submissions.zip', () => {
  it("names each file by real name, the teacher's local time and its number", async () => {
    const { id, student, downloadEntries } = await createAssignmentFor(['ليلى حسن']);
    await student.submit(id, [{ name: 'واجب.pdf' }, { name: 'Makefile' }]);
    expect(await downloadEntries()).toMatchObject([
      { name: 'ليلى حسن_2027-03-10_23-58_1.pdf', hasUtf8Flag: true, isCompressed: false },
      { name: 'ليلى حسن_2027-03-10_23-58_2' },
    ]);
  });

  it('uses the tz parameter when given', async () => {
    const { id, student, downloadEntries } = await createAssignmentFor(['Omar Ali']);
    await student.submit(id);
    expect(await downloadEntries('?tz=Asia/Tokyo')).toMatchObject([
      { name: 'Omar Ali_2027-03-11_05-58_1.txt' },
    ]);
  });

  it('holds only the latest version', async () => {
    const { id, student, downloadEntries } = await createAssignmentFor(['Omar Ali']);
    await student.submit(id, [{ content: 'draft' }]);
    await student.submit(id, [{ content: 'final' }]);
    expect((await downloadEntries()).map(entry => String(entry.content))).toEqual(['final']);
  });

  it('separates namesakes in joining order, and cuts a very long name', async () => {
    const { id, students, downloadEntries } = await createAssignmentFor([
      'محمد علي',
      'محمد علي',
      'ع'.repeat(100),
    ]);
    for (const index of [2, 1, 0]) await students[index].submit(id, [{ content: `work ${index}` }]);
    expect((await downloadEntries()).map(entry => [entry.name, String(entry.content)])).toEqual([
      ['محمد علي_2027-03-10_23-58_1.txt', 'work 0'],
      ['محمد علي (2)_2027-03-10_23-58_1.txt', 'work 1'],
      [`${'ع'.repeat(51)}_2027-03-10_23-58_1.txt`, 'work 2'],
    ]);
  });

  it('declares its exact length', async () => {
    const { id, student, fetchZip } = await createAssignmentFor(['ليلى حسن']);
    await student.submit(id, [{}, {}]);
    const response = await fetchZip();
    expect((await response.arrayBuffer()).byteLength).toBe(
      Number(response.headers.get('Content-Length'))
    );
  });

  it('answers no_submissions when nobody has submitted', async () => {
    const { fetchZip } = await createAssignmentFor([]);
    expect((await (await fetchZip()).json()).error.code).toBe('no_submissions');
  });
});

describe("a single download of a submission's file", () => {
  it('has the same name for the owner as in the zip', async () => {
    const { id, teacher, classmate } = await createAssignmentFor(['Omar Ali', 'Omar Ali']);
    const { attachments } = await classmate.submit(id, [{}, { name: 'plot.png' }]);
    const { headers } = await teacher.fetchResponse(`/attachments/${attachments[1].id}`);
    expect(parseContentDisposition(headers.get('Content-Disposition')).parameters.filename).toBe(
      'Omar Ali (2)_2027-03-10_23-58_2.png'
    );
  });

  it('has no number for the namesake who joined first', async () => {
    const { id, teacher, student } = await createAssignmentFor(['Omar Ali', 'Omar Ali']);
    const { attachments } = await student.submit(id);
    const { headers } = await teacher.fetchResponse(`/attachments/${attachments[0].id}`);
    expect(parseContentDisposition(headers.get('Content-Disposition')).parameters.filename).toBe(
      'Omar Ali_2027-03-10_23-58_1.txt'
    );
  });
});
