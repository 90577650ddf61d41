import { describe, expect, it } from 'vitest';
import { startMoodleClassForFile } from '@halaqa/test/moodle';
import {
  addAssignment,
  addModule,
  addSection,
  addUser,
  buildFile,
  getUnixTime,
} from '@halaqa/test/moodle-stand-in';

const { site, server, teacher, student, createCourse } = await startMoodleClassForFile();
const toInstant = unixTime => new Date(unixTime * 1000).toISOString();
const readHandout = async (user, { id }) => (await user.fetchResponse(`/attachments/${id}`)).text();
const buildRestriction = condition => JSON.stringify({ op: '&', c: [condition], showc: [false] });

describe('the first import', () => {
  it('reaches only the owner, unpublished and without a chat message', async () => {
    const { course, roomPath, sync, listAssignments } = await createCourse();
    const files = [buildFile('ورقة.txt', 'questions')];
    const source = addAssignment(site, course, {
      name: 'Q&A',
      intro: '<p>Show a &lt; b.</p>',
      grade: 20,
      files,
    });
    await sync();

    const [assignment] = await listAssignments();
    expect(assignment).toMatchObject({
      title: 'Q&A',
      instructions: 'Show a < b.',
      deadline: toInstant(source.duedate),
      maxPoints: 20,
      courseLink: `${site.url}/mod/assign/view.php?id=${source.id}`,
      published: false,
    });
    expect(await readHandout(teacher, assignment.handouts[0])).toBe('questions');
    expect(await readHandout(student, assignment.handouts[0])).toContain('not_found');
    expect(await listAssignments(student)).toEqual([]);
    expect((await student.get(`${roomPath}/messages`)).items).toEqual([]);
  });

  it('skips what is hidden, restricted or not yet open', async () => {
    const { course, sync, listAssignments } = await createCourse();
    const buildSectionFields = values => ({ section: addSection(site, course, values) });
    const buildSubsectionFields = values =>
      buildSectionFields({ parent: addModule(site, course, { modname: 'subsection', ...values }) });
    const future = buildRestriction({ type: 'date', d: '>=', t: getUnixTime(1) });
    const teacherOverride = new Map([
      [teacher.moodle, { allowsubmissionsfromdate: getUnixTime(-1) }],
    ]);
    for (const [name, values] of Object.entries({
      open: {},
      'open in a subsection': buildSubsectionFields({}),
      hidden: { visible: 0 },
      stealth: { visibleoncoursepage: 0 },
      'future date': { availability: future },
      'one group': { availability: buildRestriction({ type: 'group', id: 1 }) },
      'not open': { allowsubmissionsfromdate: getUnixTime(1) },
      "open only for the teacher's group": {
        allowsubmissionsfromdate: getUnixTime(1),
        overrides: teacherOverride,
      },
      'hidden section': buildSectionFields({ visible: 0 }),
      'greyed section': buildSectionFields({ availabilityinfo: 'Available later' }),
      'section for one group': buildSectionFields({ groupMembers: [student.moodle] }),
      'restricted subsection': buildSubsectionFields({ availability: future }),
      'subsection of a hidden section': buildSubsectionFields(buildSectionFields({ visible: 0 })),
    })) {
      addAssignment(site, course, { name, ...values });
    }
    await sync();
    expect((await listAssignments()).map(({ title }) => title)).toEqual([
      'open',
      'open in a subsection',
    ]);
  });

  it("takes the students' due date, not that of the teacher's override", async () => {
    const { publishAssignment } = await createCourse();
    const overrides = new Map([[teacher.moodle, { duedate: getUnixTime(2) }]]);
    const { source, path } = await publishAssignment({ overrides });
    expect((await student.get(path)).deadline).toBe(toInstant(source.duedate));
  });

  it('works for a non-editing teacher whose roster holds a suspended student', async () => {
    const { course, sync, listAssignments } = await createCourse('teacher');
    course.roles.set(addUser(site), 'suspended');
    addAssignment(site, course);
    await sync();
    expect(await listAssignments()).toHaveLength(1);
  });

  it.each([
    ['past the cut-off', { cutoffdate: getUnixTime(-1) }],
    ['with a time limit', { timelimit: 3600 }],
  ])('withholds the files and instructions of an activity %s', async (_name, values) => {
    const { publishAssignment } = await createCourse();
    const activity = {
      submissionattachments: 1,
      files: [buildFile('exam.txt')],
      activity: 'Answer question 3.',
    };
    const { path } = await publishAssignment({ ...activity, ...values });
    expect(await student.get(path)).toMatchObject({ handouts: [], instructions: '' });
  });

  it('says that a handout which could not be copied is only in Moodle', async () => {
    const { publishAssignment } = await createCourse();
    const { path } = await publishAssignment({
      files: [{ ...buildFile('a.txt'), redirectUrl: site.url }],
    });
    expect((await student.get(`${path}/moodle`)).assignment.hasOmittedHandouts).toBe(true);
  });

  it('holds an assignment without a due date until the teacher gives one', async () => {
    const { course, roomPath, sync, listAssignments } = await createCourse();
    addAssignment(site, course, { duedate: 0, files: [buildFile('log.txt')] });
    const [{ id }] = (await sync()).undatedImports;
    expect(await listAssignments()).toEqual([]);
    expect((await student.get(`${roomPath}/moodle`)).link.undatedImports).toEqual([]);

    const deadline = toInstant(getUnixTime(3));
    await teacher.post(`${roomPath}/moodle/imports/${id}/publish`, { deadline });
    await server.waitForDueJobs();
    expect(await listAssignments(student)).toMatchObject([
      { deadline, handouts: [{ fileName: 'log.txt' }] },
    ]);
  });
});

describe('a later sync', () => {
  it('changes nothing if Moodle has not changed, even after linking again', async () => {
    const { roomPath, publishAssignment, sync, listAssignments } = await createCourse();
    await publishAssignment({ files: [buildFile('a.txt')] });
    const before = await listAssignments();
    await teacher.delete(`${roomPath}/moodle`);
    await sync();
    expect(await listAssignments()).toEqual(before);
  });

  it("runs on schedule, applies Moodle's changes and keeps the teacher's other edits", async () => {
    const { publishAssignment } = await createCourse();
    const { source, path } = await publishAssignment({ files: [buildFile('a.txt', 'old')] });
    await teacher.patch(path, { title: 'My own title' });
    Object.assign(source, { duedate: getUnixTime(9), files: [buildFile('a.txt', 'corrected')] });
    await server.runJob('moodle_scheduled_work');

    const assignment = await student.get(path);
    expect(assignment).toMatchObject({
      title: 'My own title',
      deadline: toInstant(source.duedate),
      handouts: [{}],
    });
    expect(await readHandout(student, assignment.handouts[0])).toBe('corrected');
  });

  it.each([
    ['hidden', (_course, source) => (source.visible = 0)],
    ['removed', course => course.modules.pop()],
    ['in a hidden course', course => (course.visible = 0)],
  ])(
    'unpublishes an assignment that is now %s, and keeps its submissions',
    async (_name, withdraw) => {
      const { course, roomPath, publishAssignment, sync, listAssignments } = await createCourse();
      const { source, id, path } = await publishAssignment();
      await student.submit(id);
      withdraw(course, source);
      await sync();

      expect(await listAssignments(student)).toEqual([]);
      expect((await teacher.get(`${path}/submissions`)).items).toHaveLength(1);
      await expect(
        teacher.post(`${roomPath}/moodle/publish`, { assignmentIds: [id] })
      ).rejects.toThrow('not_found');
    }
  );

  it('does not bring back an assignment that the teacher deleted', async () => {
    const { publishAssignment, sync, listAssignments } = await createCourse();
    const { source, path } = await publishAssignment();
    await teacher.delete(path);
    source.name = 'Renamed';
    await sync();
    expect(await listAssignments()).toEqual([]);
  });

  it('reports an outage, keeps what was imported, and recovers', async () => {
    const { publishAssignment, sync, listAssignments } = await createCourse();
    await publishAssignment();
    site.outage = 'maintenance_page';
    expect(await sync()).toMatchObject({ problem: 'maintenance', isSyncing: false });
    expect(await listAssignments(student)).toHaveLength(1);
    site.outage = null;
    expect((await sync()).problem).toBeNull();
  });
});

describe('a student', () => {
  it('is told when the course is unlinked', async () => {
    const { roomPath } = await createCourse();
    const { listPayloads, flushEvents } = await student.connect();
    await teacher.delete(`${roomPath}/moodle`);
    await flushEvents();
    expect(listPayloads('moodle:updated')).toHaveLength(1);
  });

  it('cannot link, unlink, sync, publish or see marks', async () => {
    const { course, roomPath, publishAssignment } = await createCourse();
    const { id, path } = await publishAssignment();
    const responses = await Promise.all([
      student.request('PUT', `${roomPath}/moodle`, { courseId: course.id }),
      student.request('DELETE', `${roomPath}/moodle`),
      student.request('POST', `${roomPath}/moodle/sync`),
      student.request('POST', `${roomPath}/moodle/publish`, { assignmentIds: [id] }),
      student.request('GET', `${path}/moodle/marks`),
      student.request('POST', `${path}/moodle/marks`, { items: [] }),
    ]);
    expect(responses.map(({ code }) => code)).toEqual(Array(6).fill('forbidden'));
  });
});
