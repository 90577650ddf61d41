import { randomUUID } from 'node:crypto';
import { MEMBERS, NOBODY, OWNER, SIGNED_IN, UNSUSPENDED_STUDENTS } from './access-rules';
import { buildDeadline, createAssignment, importAssignment, uploadFile } from './fixture';

const buildTimeZoneQuery = () => ({ query: { tz: 'Asia/Riyadh' } });

async function buildAssignmentBody(_fixture, user) {
  return {
    body: {
      title: 'Exercise 2',
      instructions: 'Solve every problem.',
      deadline: buildDeadline(),
      courseLink: 'https://moodle.university.test/course',
      maxPoints: 20,
      handoutIds: [await uploadFile(user)],
    },
  };
}

async function createEmptyAssignment({ users, roomId }) {
  const fields = { title: 'Exercise 3', deadline: buildDeadline() };
  return { assignmentId: (await users.owner.post(`/rooms/${roomId}/assignments`, fields)).id };
}

export const ASSIGNMENT_OPERATIONS = [
  { route: 'GET /assignments', access: SIGNED_IN },
  { route: 'GET /rooms/:roomId/assignments', access: MEMBERS },
  { route: 'GET /rooms/:roomId/gradebook.csv', access: OWNER, build: buildTimeZoneQuery },
  { route: 'GET /assignments/:assignmentId', access: MEMBERS },
  {
    route: 'GET /assignments/:assignmentId',
    variant: 'unpublished',
    access: { ...NOBODY, owner: 'ok' },
    prepare: importAssignment,
  },
  {
    route: 'POST /rooms/:roomId/assignments',
    access: OWNER,
    isSingleUse: true,
    foreignIds: { handoutIds: 'not_found' },
    build: buildAssignmentBody,
  },
  {
    route: 'PATCH /assignments/:assignmentId',
    access: OWNER,
    isSingleUse: true,
    foreignIds: { handoutIds: 'not_found' },
    prepare: createEmptyAssignment,
    build: buildAssignmentBody,
  },
  {
    route: 'DELETE /assignments/:assignmentId',
    access: OWNER,
    isSingleUse: true,
    prepare: createAssignment,
  },
  {
    route: 'POST /assignments/:assignmentId/submissions',
    access: UNSUSPENDED_STUDENTS,
    isSingleUse: true,
    foreignIds: { attachmentIds: 'not_found' },
    build: async (_fixture, user) => ({
      body: { clientId: randomUUID(), attachmentIds: [await uploadFile(user)] },
    }),
  },
  { route: 'GET /assignments/:assignmentId/submissions', access: OWNER },
  {
    route: 'GET /assignments/:assignmentId/submissions.zip',
    access: OWNER,
    build: buildTimeZoneQuery,
  },
  {
    route: 'GET /assignments/:assignmentId/gradebook.csv',
    access: OWNER,
    build: buildTimeZoneQuery,
  },
  { route: 'GET /assignments/:assignmentId/roster', access: OWNER },
  { route: 'POST /assignments/:assignmentId/reminders', access: OWNER },
  {
    route: 'PUT /assignments/:assignmentId/extensions/:studentId',
    access: OWNER,
    foreignIds: { studentId: 'not_found' },
    build: () => ({ body: { deadline: buildDeadline(14) } }),
  },
  {
    route: 'DELETE /assignments/:assignmentId/extensions/:studentId',
    access: OWNER,
    foreignIds: { studentId: 'not_found' },
  },
  {
    route: 'PUT /assignments/:assignmentId/marks/:studentId',
    access: OWNER,
    isSingleUse: true,
    foreignIds: { studentId: 'not_found', attachmentId: 'not_found' },
    build: async (_fixture, user) => ({
      body: {
        points: 9.5,
        comment: 'Good',
        submissionVersion: 1,
        attachmentId: await uploadFile(user),
      },
    }),
  },
  {
    route: 'POST /assignments/:assignmentId/marks/return',
    access: OWNER,
    foreignIds: { studentIds: 'ok' },
    prepare: createAssignment,
    build: ({ studentId }) => ({ body: { studentIds: [studentId] } }),
  },
];
