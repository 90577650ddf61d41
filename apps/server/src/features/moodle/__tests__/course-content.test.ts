import { describe, expect, it } from 'vitest';
import { startMoodleClassForFile } from '@halaqa/test/moodle';
import {
  addAnnouncement,
  addModule,
  addSection,
  buildFile,
  getUnixTime,
} from '@halaqa/test/moodle-stand-in';

const { site, teacher, student, classmate, createCourse } = await startMoodleClassForFile();
const listMessages = async roomPath => (await student.get(`${roomPath}/messages`)).items;
const listTitles = async roomPath =>
  (await listMessages(roomPath)).map(item => item.systemParams?.title);

describe('announcements', () => {
  it("arrive once, without their author's real name", async () => {
    const { course, roomPath, sync } = await createCourse();
    const { fullName } = teacher;
    addAnnouncement(site, course, {
      subject: 'Q&A',
      message: `<p>At noon.</p><p>${fullName}</p>`,
      userfullname: fullName,
    });
    await sync();
    await sync();

    const messages = await listMessages(roomPath);
    expect(messages).toMatchObject([
      {
        systemKey: 'moodle_announcement',
        text: 'At noon.\n\nTeacher',
        systemParams: { title: 'Q&A' },
      },
    ]);
    expect(JSON.stringify(messages)).not.toContain(fullName);
  });

  it('from before the link are limited to the newest three', async () => {
    const { course, roomPath, sync } = await createCourse();
    for (const subject of ['1', '2', '3', '4', '5']) addAnnouncement(site, course, { subject });
    await sync();
    await sync();
    expect(await listTitles(roomPath)).toEqual(['3', '4', '5']);
  });

  it('are skipped if future, expired or for one group', async () => {
    const { course, roomPath, sync } = await createCourse();
    addAnnouncement(site, course, { timestart: getUnixTime(1) });
    addAnnouncement(site, course, { timeend: getUnixTime(-1) });
    addAnnouncement(site, course, { groupid: 4 });
    addAnnouncement(site, course, { subject: 'For all' });
    await sync();
    expect(await listTitles(roomPath)).toEqual(['For all']);
  });

  it('are skipped if their forum is hidden', async () => {
    const { course, roomPath, sync } = await createCourse();
    addAnnouncement(site, course);
    course.modules[0].visible = 0;
    expect((await sync()).problem).toBeNull();
    expect(await listMessages(roomPath)).toEqual([]);
  });

  it('arrive when their time starts, even if written before newer ones', async () => {
    const { course, roomPath, sync } = await createCourse();
    const timed = addAnnouncement(site, course, {
      subject: 'Timed',
      created: getUnixTime(-30),
      timestart: getUnixTime(1),
    });
    addAnnouncement(site, course, { subject: 'Newer' });
    await sync();
    timed.timestart = getUnixTime(-1);
    await sync();
    expect(await listTitles(roomPath)).toEqual(['Newer', 'Timed']);
  });

  it('follow an edit and a removal in Moodle', async () => {
    const { course, roomPath, sync } = await createCourse();
    const edited = addAnnouncement(site, course);
    addAnnouncement(site, course);
    await sync();
    edited.message = 'Room B12';
    course.discussions.pop();
    await sync();
    expect(await listMessages(roomPath)).toMatchObject([
      { text: 'Room B12' },
      { state: 'deleted', text: null },
    ]);
  });
});

describe('materials', () => {
  const fetchFile = (user, roomPath, { id, files }) =>
    user.fetchResponse(
      `${roomPath}/moodle/file?moduleId=${id}&path=/${encodeURIComponent(files[0].filename)}`
    );

  it("list only what the reader's own token may open", async () => {
    const { course, roomPath, sync } = await createCourse();
    addModule(site, course, { name: 'Hidden', visible: 0 });
    addModule(site, course, { name: 'Greyed', availability: '{"op":"&","c":[{"type":"group"}]}' });
    addModule(site, course, { name: 'Stealth', visibleoncoursepage: 0 });
    addModule(site, course, {
      name: 'Group notes',
      section: addSection(site, course, { groupMembers: [classmate.moodle] }),
    });
    await sync();

    const listNames = async user =>
      (await user.get(`${roomPath}/moodle/materials`)).items.flatMap(({ modules }) =>
        modules.map(({ name }) => name)
      );
    expect(await listNames(student)).toEqual(['Announcements']);
    expect(await listNames(classmate)).toEqual(['Announcements', 'Group notes']);
  });

  it('download only for a reader who may open them', async () => {
    const { course, roomPath, sync } = await createCourse();
    const section = addSection(site, course, { groupMembers: [classmate.moodle] });
    const item = addModule(site, course, {
      section,
      files: [buildFile('خطة & جدول.txt', 'week 1')],
    });
    await sync();
    expect(await (await fetchFile(classmate, roomPath, item)).text()).toBe('week 1');
    expect((await fetchFile(student, roomPath, item)).status).toBe(404);
  });
});
