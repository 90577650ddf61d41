/** Fills the Moodle stand-in with accounts and courses for the sample people. */
import {
  addAnnouncement,
  addAssignment,
  addCourse,
  addModule,
  addSection,
  addUser,
  buildFile,
  startMoodleStandIn,
  type Role,
  type Site,
  type User,
} from '@halaqa/test/moodle-stand-in';
import { PEOPLE, SAMPLE_PASSWORD, type PersonName } from './people';

function getDueDate(dueInDays: number): number {
  const date = new Date();
  date.setDate(date.getDate() + dueInDays);
  return date.setHours(23, 59, 0, 0) / 1000;
}

function addDatabasesCourse(site: Site, roles: [User, Role][]): void {
  const course = addCourse(site, 'CS 340: Databases', roles);
  const section = addSection(site, course, { name: 'Week 1: The relational model' });
  const notes = buildFile('lecture-1.txt', 'A relation is a set of tuples.\n');
  addModule(site, course, { section, name: 'Lecture notes', files: [notes] });
  addAssignment(site, course, {
    section,
    name: 'Lab 1: Joins & subqueries',
    intro: '<p>Write one query for each question in the handout.</p>',
    files: [buildFile('questions.txt', '1. Which students take no course?\n')],
    duedate: getDueDate(5),
    grade: 20,
  });
  addAssignment(site, course, {
    section,
    name: 'Schema design report',
    intro: '<p>Design a schema for a library, and explain each key.</p>',
    duedate: getDueDate(14),
    filetypeslist: '.pdf',
    maxfilesubmissions: 1,
    submissiondrafts: 1,
    requiresubmissionstatement: 1,
  });
  addAssignment(site, course, {
    section,
    name: 'Team project',
    duedate: getDueDate(30),
    teamsubmission: 1,
  });
  addAssignment(site, course, { section, name: 'Reading journal', duedate: 0 });
  addAssignment(site, course, { section, name: 'Final exam', visible: 0 });
  addAnnouncement(site, course, {
    subject: 'The lab moves to room B12',
    message: '<p>From next week we meet in B12. Bring your own laptop.</p>',
  });
}

function addProbabilityCourse(site: Site, roles: [User, Role][]): void {
  const course = addCourse(
    site,
    '<span lang="en" class="multilang">Probability</span><span lang="ar" class="multilang">نظرية الاحتمالات</span>',
    roles
  );
  const section = addSection(site, course, { name: 'الأسبوع الأول: فضاء العينة' });
  const summary = buildFile('ملخص المحاضرة.txt', 'فضاء العينة هو مجموعة كل النواتج الممكنة.\n');
  addModule(site, course, { section, name: 'ملخص المحاضرة', files: [summary] });
  addAssignment(site, course, {
    section,
    name: 'تمارين الاحتمال الشرطي',
    intro: '<p>حلّ التمارين الخمسة الأولى مع توضيح الخطوات.</p>',
    duedate: getDueDate(4),
    grade: 10,
  });
  addAnnouncement(site, course, {
    subject: 'موعد الاختبار القصير',
    message: '<p>الاختبار القصير في بداية محاضرة الأربعاء، ومدته ربع ساعة.</p>',
  });
}

/** Returns the stand-in's address. Each person's username is their key in `PEOPLE`. */
export async function startSampleMoodle(port: number): Promise<string> {
  const { site } = await startMoodleStandIn(port);
  function enrollPerson(username: PersonName): [User, Role] {
    const { email, fullName: fullname, role } = PEOPLE[username];
    const user = addUser(site, { username, email, fullname, password: SAMPLE_PASSWORD });
    return [user, role === 'teacher' ? 'editingteacher' : 'student'];
  }
  const students = (['layla', 'omar', 'yusuf', 'maya'] as const).map(enrollPerson);
  addDatabasesCourse(site, [enrollPerson('daniel'), ...students]);
  addProbabilityCourse(site, [enrollPerson('sara'), ...students]);
  return site.url;
}
