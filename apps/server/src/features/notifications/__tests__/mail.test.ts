import { describe, expect, it } from 'vitest';
import { createClass, DAY_MS, MINUTE_MS } from '@halaqa/test/builders';
import { releaseDelayedMails, sendAlert } from '@halaqa/test/notifications';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

const removeIsolates = text => text.replace(/[\u2068\u2069]/g, '');
const getHeader = (mail, key) => mail.headers.find(header => header.key === key).value;
const getUnsubscribeUrl = mail => getHeader(mail, 'list-unsubscribe').slice(1, -1);

async function createMailedClass(studentOverrides = {}) {
  const group = await createClass(server, { students: [studentOverrides] });
  async function listMails() {
    await releaseDelayedMails(server);
    return server.mailbox.listMails(group.student.email);
  }
  const listSubjects = async () => (await listMails()).map(mail => removeIsolates(mail.subject));
  return { ...group, listMails, listSubjects };
}

describe('notification mail', () => {
  it("names the room and the assignment, in the reader's language and time zone", async () => {
    const group = await createMailedClass({ language: 'ar', timeZone: 'Asia/Riyadh' });
    const { id } = await group.createAssignment({ deadline: '2020-03-05T07:15:00Z' });
    const [mail] = await group.listMails();
    expect(removeIsolates(mail.subject)).toBe('واجب جديد: Exercise 1 – Statistics');
    expect(mail.text).toMatch(/5 مارس 2020.*10:15/);
    expect(mail.text).toContain(`${server.url}/app/rooms/${group.room.id}/assignments/${id}`);
  });

  it("keeps a teacher's text as text", async () => {
    const { teacher, room, listMails } = await createMailedClass();
    await sendAlert(teacher, room.id, { note: '<img src=x> $t(common.appName)' });
    expect((await listMails())[0].html).toContain('&lt;img src=x&gt; $t(common.appName)');
  });

  it('covers two alert presets, and no chat', async () => {
    const { teacher, room, listSubjects } = await createMailedClass();
    await teacher.sendMessage(room.id);
    for (const preset of ['quiet_please', 'deadline_reminder', 'session_starting']) {
      await sendAlert(teacher, room.id, { preset });
    }
    expect((await listSubjects()).sort()).toEqual([
      'Deadline reminder – Statistics',
      'Session starting – Statistics',
    ]);
  });

  it.each([
    ['is mailed', false, 1],
    ['is not mailed once the student submits', true, 0],
  ])('a reminder %s', async (_name, hasSubmitted, expectedCount) => {
    const { student, createAssignment, listSubjects } = await createMailedClass();
    const deadline = new Date(Date.now() + DAY_MS + 3 * MINUTE_MS).toISOString();
    const { id } = await createAssignment({ deadline });
    server.clock.advance(3 * MINUTE_MS);
    await server.runJob('send_deadline_reminders');
    if (hasSubmitted) await student.submit(id);
    const subjects = (await listSubjects()).filter(subject => subject.startsWith('Due within'));
    expect(subjects).toHaveLength(expectedCount);
  });

  it.each([
    ['reads it', ({ student, room }, { seq }) => student.post(`/rooms/${room.id}/read`, { seq })],
    [
      'sees its notice',
      ({ student, room }) => student.post(`/rooms/${room.id}/notifications/seen`, {}),
    ],
    ['turns notifications off', ({ student }) => student.patch('/me', { pushEnabled: false })],
    ['turns mail off', ({ student }) => student.put('/me/notification-mail', { enabled: false })],
    ['is removed', ({ student, setMemberStatus }) => setMemberStatus(student, 'removed')],
    ['can no longer read it', ({ teacher }, { id }) => teacher.delete(`/messages/${id}`)],
  ])('omits an alert if the student %s', async (_name, act) => {
    const group = await createMailedClass();
    await act(group, await sendAlert(group.teacher, group.room.id));
    expect(await group.listMails()).toEqual([]);
  });

  it('omits only the assignment that was seen', async () => {
    const { student, room, createAssignment, listSubjects } = await createMailedClass();
    const { id } = await createAssignment({ title: 'Seen' });
    await createAssignment({ title: 'Unseen' });
    await student.post(`/rooms/${room.id}/notifications/seen`, { assignmentId: id });
    expect(await listSubjects()).toEqual(['New assignment: Unseen – Statistics']);
  });
});

describe('the unsubscribe link', () => {
  async function receiveMail() {
    const { student, createAssignment, listMails } = await createMailedClass();
    await createAssignment();
    const [mail] = await listMails();
    return { mail, isEnabled: async () => (await student.get('/me/notification-mail')).enabled };
  }

  it('turns mail off with a one-click request', async () => {
    const { mail, isEnabled } = await receiveMail();
    const body = new URLSearchParams(getHeader(mail, 'list-unsubscribe-post'));
    await fetch(getUnsubscribeUrl(mail), { method: 'POST', body });
    expect(await isEnabled()).toBe(false);
  });

  it('only asks when it is opened', async () => {
    const { mail, isEnabled } = await receiveMail();
    expect(await (await fetch(getUnsubscribeUrl(mail))).text()).toContain('<form method="post">');
    expect(await isEnabled()).toBe(true);
  });

  it('refuses a truncated token', async () => {
    const { mail } = await receiveMail();
    const response = await fetch(getUnsubscribeUrl(mail).slice(0, -1), { method: 'POST' });
    expect(response.status).toBe(404);
  });
});
