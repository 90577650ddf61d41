import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

async function createSubmittedWork() {
  const people = await createClass(server);
  const { teacher, student } = people;
  const { id } = await people.createAssignment({ maxPoints: 10 });
  await student.submit(id);
  const path = `/assignments/${id}`;
  return {
    ...people,
    id,
    path,
    saveMark: body => teacher.put(`${path}/marks/${student.id}`, body),
    returnMarks: (body = {}) => teacher.post(`${path}/marks/return`, body),
    getOwnMark: async (reader = student) => (await reader.get(path)).myMark,
    getUnmarkedCount: async () => (await teacher.get(path)).unmarkedCount,
  };
}

const getDownloadStatus = async (user, { id }) =>
  (await user.fetchResponse(`/attachments/${id}`, { method: 'HEAD' })).status;

describe('a draft mark', () => {
  it('is hidden from its student, with its file', async () => {
    const { teacher, student, saveMark, getOwnMark } = await createSubmittedWork();
    const file = await teacher.upload();
    await saveMark({ points: 7, attachmentId: file.id });
    expect(await getOwnMark()).toBeNull();
    expect(await getDownloadStatus(student, file)).toBe(404);
  });

  it('leaves the returned mark in place', async () => {
    const { saveMark, returnMarks, getOwnMark } = await createSubmittedWork();
    await saveMark({ points: 0 });
    await returnMarks();
    await saveMark({ points: 9 });
    expect((await getOwnMark()).points).toBe(0);
  });

  it('is refused above the maximum', async () => {
    const { saveMark } = await createSubmittedWork();
    await expect(saveMark({ points: '10,5' })).rejects.toThrow('out_of_range');
  });

  it('keeps the maximum from being lowered below it', async () => {
    const { teacher, path, saveMark } = await createSubmittedWork();
    await saveMark({ points: 9 });
    await expect(teacher.patch(path, { maxPoints: 5 })).rejects.toThrow('below_given_mark');
  });

  it('deletes the file that it no longer holds', async () => {
    const { teacher, saveMark } = await createSubmittedWork();
    const file = await teacher.upload();
    await saveMark({ attachmentId: file.id });
    await saveMark({ points: 7 });
    expect(await getDownloadStatus(teacher, file)).toBe(404);
  });
});

describe('a returned mark', () => {
  it('is visible to its student alone, with its file', async () => {
    const work = await createSubmittedWork();
    const attachment = await work.teacher.upload();
    await work.saveMark({ points: '٨٫٥', comment: 'جيد', attachmentId: attachment.id });
    await work.returnMarks();
    expect(await work.getOwnMark()).toMatchObject({ points: 8.5, comment: 'جيد', attachment });
    expect(await getDownloadStatus(work.student, attachment)).toBe(200);
    expect(await work.getOwnMark(work.classmate)).toBeNull();
    expect(await getDownloadStatus(work.classmate, attachment)).toBe(404);
  });

  it('goes only to the listed students', async () => {
    const work = await createSubmittedWork();
    await work.saveMark({ points: 7 });
    await work.teacher.put(`${work.path}/marks/${work.classmate.id}`, { points: 0 });
    expect(await work.returnMarks({ studentIds: [work.classmate.id] })).toEqual({
      returnedCount: 1,
    });
    expect(await work.getOwnMark()).toBeNull();
  });

  it('survives a repeated return', async () => {
    const { saveMark, returnMarks, getOwnMark } = await createSubmittedWork();
    await saveMark({ points: 7 });
    await returnMarks();
    await saveMark({ points: 7 });
    expect(await returnMarks()).toEqual({ returnedCount: 0 });
    expect((await getOwnMark()).points).toBe(7);
  });

  it('is withdrawn by returning a blank one', async () => {
    const { saveMark, returnMarks, getOwnMark } = await createSubmittedWork();
    await saveMark({ points: 7 });
    await returnMarks();
    await saveMark({ points: '' });
    await returnMarks();
    expect(await getOwnMark()).toBeNull();
  });
});

describe('marking', () => {
  it('is needed again after a resubmission', async () => {
    const { id, student, saveMark, getUnmarkedCount } = await createSubmittedWork();
    await saveMark({ points: 7 });
    expect(await getUnmarkedCount()).toBe(0);
    await student.submit(id);
    expect(await getUnmarkedCount()).toBe(1);
  });

  it('is refused in an archived room', async () => {
    const { room, saveMark } = await createSubmittedWork();
    await server.query('update rooms set archived = true where id = $1', [room.id]);
    await expect(saveMark({ points: 7 })).rejects.toThrow('read_only');
  });

  it("is the owner's alone, like every other class-wide action", async () => {
    const { student, room, path } = await createSubmittedWork();
    const requests = [
      ['PUT', `${path}/marks/${student.id}`, { points: 10 }],
      ['POST', `${path}/marks/return`, {}],
      ['PUT', `${path}/extensions/${student.id}`, { deadline: '2999-01-01T00:00:00Z' }],
      ['DELETE', `${path}/extensions/${student.id}`],
      ['POST', `${path}/reminders`],
      ['GET', `${path}/roster`],
      ['GET', `${path}/gradebook.csv`],
      ['GET', `/rooms/${room.id}/gradebook.csv`],
      ['DELETE', path],
    ];
    const results = await Promise.all(requests.map(request => student.request(...request)));
    expect(results.map(result => result.code)).toEqual(requests.map(() => 'forbidden'));
  });
});
