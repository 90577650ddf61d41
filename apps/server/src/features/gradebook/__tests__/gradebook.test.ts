import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

async function downloadLines(user, path) {
  const bytes = await (await user.fetchResponse(path)).arrayBuffer();
  return Buffer.from(bytes).toString().split('\r\n').slice(0, -1);
}

describe('the gradebook', () => {
  it("has a row per student, with times in the teacher's zone", async () => {
    server.clock.freezeAt('2027-03-10T20:58:10Z');
    const { teacher, student, classmate, createAssignment } = await createClass(server, {
      teacher: { timeZone: 'Asia/Riyadh' },
      students: [{ fullName: 'أمل حسن' }, { fullName: 'بدر علي' }],
    });
    const { id } = await createAssignment({ deadline: '2027-03-10T20:00:00Z', maxPoints: 10 });
    await student.submit(id);
    const mark = { points: '8,5', comment: 'Good, "but"\nshort' };
    await teacher.put(`/assignments/${id}/marks/${student.id}`, mark);
    expect((await downloadLines(teacher, `/assignments/${id}/gradebook.csv`)).slice(1)).toEqual([
      `"أمل حسن","${student.email}","Exercise 1","Submitted","2027-03-10 23:58:10","Yes",8.5,10,"Draft","Good, ""but""\nshort"`,
      `"بدر علي","${classmate.email}","Exercise 1","Missing",,,,10,,`,
    ]);
  });

  it("starts with a byte order mark and headings in the teacher's language", async () => {
    const { teacher, room } = await createClass(server, {
      teacher: { language: 'ar' },
      students: [],
    });
    const [header] = await downloadLines(teacher, `/rooms/${room.id}/gradebook.csv`);
    expect(header).toMatch(/^\uFEFF"الاسم",/);
  });

  it.each(['=1+1', '+1', '-1', '@A1'])('keeps the name and comment %s as text', async text => {
    const { teacher, student, createAssignment } = await createClass(server, {
      students: [{ fullName: text }],
    });
    const { id } = await createAssignment();
    await teacher.put(`/assignments/${id}/marks/${student.id}`, { comment: text });
    const cells = (await downloadLines(teacher, `/assignments/${id}/gradebook.csv`))[1].split(',');
    expect([cells[0], cells.at(-1)]).toEqual([`"'${text}"`, `"'${text}"`]);
  });

  it("covers all of a room's assignments except deleted ones", async () => {
    const { teacher, room, createAssignment } = await createClass(server, { students: [{}] });
    await createAssignment({ title: 'First' });
    await createAssignment({ title: 'Second' });
    await teacher.delete(`/assignments/${(await createAssignment()).id}`);
    const lines = await downloadLines(teacher, `/rooms/${room.id}/gradebook.csv`);
    expect(lines.map(line => line.split(',')[2])).toEqual(['"Assignment"', '"First"', '"Second"']);
  });
});
