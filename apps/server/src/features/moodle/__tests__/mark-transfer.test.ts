import { describe, expect, it } from 'vitest';
import { createUser } from '@halaqa/test/builders';
import { connectMoodle, startMoodleClassForFile } from '@halaqa/test/moodle';
import { addUser } from '@halaqa/test/moodle-stand-in';

const { site, server, teacher, student, classmate, createCourse } = await startMoodleClassForFile();

async function createAssignment(values = {}, teacherRole = undefined) {
  const { course, roomPath, publishAssignment, sync } = await createCourse(teacherRole);
  const { source, path } = await publishAssignment(values);
  const previewMarks = () => teacher.get(`${path}/moodle/marks`);
  return {
    course,
    roomPath,
    source,
    path,
    sync,
    preview: previewMarks,
    async returnMark(user, mark) {
      await teacher.put(`${path}/marks/${user.id}`, mark);
      await teacher.post(`${path}/marks/return`, { studentIds: [user.id] });
    },
    /** Sends every row of `approved`, or of a fresh preview, and resolves with the states. */
    async send(approved = undefined) {
      await teacher.post(`${path}/moodle/marks`, approved ?? (await previewMarks()));
      await server.waitForDueJobs();
      return (await previewMarks()).items.map(item => item.state);
    },
  };
}

describe('the preview', () => {
  it('lists returned marks with what they would replace, and writes nothing', async () => {
    const { source, path, returnMark, preview } = await createAssignment();
    source.grades.set(student.moodle, { points: 60, comment: 'Earlier' });
    await returnMark(student, { points: 87.5, comment: 'Good' });
    await teacher.put(`${path}/marks/${classmate.id}`, { points: 10 });

    expect((await preview()).items).toMatchObject([
      {
        studentId: student.id,
        points: 87.5,
        moodlePoints: 60,
        replacesComment: true,
        state: 'ready',
      },
    ]);
    expect(source.grades.get(student.moodle).points).toBe(60);
  });

  it.each([
    ['scale', { grade: -3 }],
    ['rubric', { hasRubric: true }],
    ['blind', { blindmarking: 1 }],
    ['workflow', { markingworkflow: 1 }],
    ['ungraded', { grade: 0 }],
    ['points_differ', { grade: 10 }],
  ])('names the obstacle %s, and nothing can be sent', async (obstacle, values) => {
    const { source, returnMark, preview, send } = await createAssignment();
    await returnMark(student, { points: 2 });
    const approved = await preview();
    Object.assign(source, values);
    await send(approved);
    expect(await preview()).toMatchObject({ obstacle, items: [] });
    expect(source.grades.size).toBe(0);
  });
});

describe('sending', () => {
  it('puts the points and the comment, as text, in the gradebook', async () => {
    const { source, returnMark, send } = await createAssignment();
    await returnMark(student, { points: 87.5, comment: 'أحسنت\na <b> c' });
    await returnMark(classmate, { points: 0 });
    expect(await send()).toEqual(['sent', 'sent']);
    expect([...source.grades.values()]).toEqual([
      { points: 87.5, comment: '<p dir="auto">أحسنت<br>a &lt;b&gt; c</p>' },
      { points: 0, comment: '' },
    ]);
  });

  it.each([
    [{ points: 70 }, { points: 70, comment: '<p>Earlier</p>' }],
    [{ comment: 'New' }, { points: 60, comment: '<p dir="auto">New</p>' }],
  ])('keeps the part of a grade that the mark %j lacks', async (mark, expected) => {
    const { source, returnMark, send } = await createAssignment();
    source.grades.set(student.moodle, { points: 60, comment: '<p>Earlier</p>' });
    await returnMark(student, mark);
    await send();
    expect(source.grades.get(student.moodle)).toEqual(expected);
  });

  it('sends only the points if feedback comments are off, and says so', async () => {
    const { returnMark, preview, send } = await createAssignment({ acceptsComments: false });
    await returnMark(student, { points: 70, comment: 'Good' });
    expect((await preview()).acceptsComments).toBe(false);
    expect(await send()).toEqual(['sent']);
  });

  it('leaves locked and overridden grades, and their comments, alone', async () => {
    const { source, returnMark, send } = await createAssignment();
    source.grades.set(student.moodle, { points: 50, comment: 'Kept', isLocked: true });
    source.grades.set(classmate.moodle, { points: 50, comment: 'Kept', isOverridden: true });
    for (const user of [student, classmate]) await returnMark(user, { points: 70, comment: 'New' });
    expect(await send()).toEqual(['locked', 'overridden']);
    expect([...source.grades.values()].map(grade => grade.comment)).toEqual(['Kept', 'Kept']);
  });

  it("skips a mark above Moodle's lowered maximum", async () => {
    const { source, sync, returnMark, send } = await createAssignment();
    await returnMark(student, { points: 70 });
    source.grade = 50;
    await sync();
    expect(await send()).toEqual(['out_of_range']);
  });

  it('skips a grade that changed in Moodle after the preview', async () => {
    const { source, returnMark, preview, send } = await createAssignment();
    await returnMark(student, { points: 70 });
    const approved = await preview();
    source.grades.set(student.moodle, { points: 95, comment: '' });
    expect(await send(approved)).toEqual(['changed']);
    expect(source.grades.get(student.moodle).points).toBe(95);
  });

  it('reports a grade that Moodle ignored for a rubric that the teacher cannot see', async () => {
    const { returnMark, send } = await createAssignment({ hasRubric: true }, 'teacher');
    await returnMark(student, { points: 70 });
    expect(await send()).toEqual(['not_recorded']);
  });

  it('resumes when the teacher reconnects after the token expired', async () => {
    const { source, path, returnMark, preview } = await createAssignment();
    await returnMark(student, { points: 70 });
    const approved = await preview();
    teacher.moodle.isTokenExpired = true;
    await teacher.post(`${path}/moodle/marks`, approved);
    await server.waitForDueJobs();
    expect((await teacher.get(`${path}/moodle`)).assignment.waitingMarkCount).toBe(1);

    await connectMoodle(teacher);
    await server.waitForDueJobs();
    expect(source.grades.get(student.moodle).points).toBe(70);
  });
});

describe('matching', () => {
  it.each([
    ['an address in another case', ({ email }) => [{ email: email.toUpperCase() }], 'sent'],
    ['only the same name', ({ fullName }) => [{ fullname: fullName }], 'unmatched'],
    ['an address that two users share', ({ email }) => [{ email }, { email }], 'unmatched'],
  ])('decides on an unconnected student with %s', async (_name, describeUsers, expected) => {
    const { course, roomPath, returnMark, send } = await createAssignment();
    const user = await createUser(server);
    await user.post(`${roomPath}/join`);
    for (const values of describeUsers(user)) course.roles.set(addUser(site, values), 'student');
    await returnMark(user, { points: 70 });
    expect(await send()).toEqual([expected]);
  });

  it("lists a student outside the teacher's separate group as unmatched", async () => {
    const { course, returnMark, send } = await createAssignment();
    course.teacherGroup = [];
    await returnMark(student, { points: 70 });
    expect(await send()).toEqual(['unmatched']);
  });

  it('never grades a connected student who is not enrolled in the course', async () => {
    const { course, source, returnMark, send } = await createAssignment();
    course.roles.delete(student.moodle);
    await returnMark(student, { points: 70 });
    expect(await send()).toEqual(['unmatched']);
    expect(source.grades.size).toBe(0);
  });
});
