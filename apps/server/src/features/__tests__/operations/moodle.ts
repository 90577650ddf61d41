import { getToken } from '@halaqa/test/moodle-stand-in';
import {
  expectForSignedIn,
  MEMBERS,
  OWNER,
  SIGNED_IN,
  TEACHERS,
  UNSUSPENDED_STUDENTS,
} from './access-rules';
import { buildDeadline, createRoom, createUsers, importAssignment } from './fixture';

const selectImported = ({ importedAssignmentId }) => ({ assignmentId: importedAssignmentId });
const buildCourseReference = ({ course }) => ({ body: { courseId: String(course.id) } });

export const MOODLE_OPERATIONS = [
  { route: 'GET /me/moodle', access: SIGNED_IN },
  {
    route: 'PUT /me/moodle',
    access: SIGNED_IN,
    build: (_fixture, { moodle }) => ({
      body: { username: moodle.username, password: moodle.password },
    }),
  },
  {
    route: 'PUT /me/moodle',
    variant: 'token',
    access: SIGNED_IN,
    build: (_fixture, { moodle }) => ({ body: { token: getToken(moodle) } }),
  },
  {
    route: 'PUT /me/moodle',
    variant: 'unsigned callback URL',
    access: expectForSignedIn('moodle_refused'),
    build: (_fixture, { moodle }) => ({
      body: { callbackUrl: `halaqa://token=${btoa(`unsigned:::${getToken(moodle)}`)}` },
    }),
  },
  { route: 'DELETE /me/moodle', access: SIGNED_IN, prepare: createUsers },
  { route: 'GET /moodle/launch', access: SIGNED_IN },
  { route: 'GET /moodle/courses', access: SIGNED_IN },
  { route: 'GET /moodle/rooms', access: SIGNED_IN },
  {
    route: 'POST /moodle/rooms',
    access: TEACHERS,
    foreignIds: { courseId: 'forbidden' },
    build: buildCourseReference,
  },
  { route: 'GET /rooms/:roomId/moodle', access: MEMBERS },
  {
    route: 'PUT /rooms/:roomId/moodle',
    access: OWNER,
    foreignIds: { courseId: 'forbidden' },
    prepare: createRoom,
    build: buildCourseReference,
  },
  { route: 'DELETE /rooms/:roomId/moodle', access: OWNER, prepare: createRoom },
  { route: 'POST /rooms/:roomId/moodle/sync', access: OWNER },
  { route: 'GET /rooms/:roomId/moodle/materials', access: MEMBERS },
  {
    route: 'GET /rooms/:roomId/moodle/file',
    access: MEMBERS,
    foreignIds: { moduleId: 'not_found' },
    build: ({ moduleId }) => ({ query: { moduleId, path: '/notes.txt' } }),
  },
  {
    route: 'POST /rooms/:roomId/moodle/publish',
    access: OWNER,
    foreignIds: { assignmentIds: 'ok' },
    prepare: importAssignment,
    build: ({ assignmentId }) => ({ body: { assignmentIds: [assignmentId] } }),
  },
  {
    route: 'POST /rooms/:roomId/moodle/imports/:importId/publish',
    access: OWNER,
    isSingleUse: true,
    foreignIds: { importId: 'not_found' },
    prepare: fixture => importAssignment(fixture, { duedate: 0 }),
    build: () => ({ body: { deadline: buildDeadline() } }),
  },
  { route: 'GET /assignments/:assignmentId/moodle', access: MEMBERS, prepare: selectImported },
  {
    route: 'POST /assignments/:assignmentId/moodle/hand-in',
    access: UNSUSPENDED_STUDENTS,
    prepare: selectImported,
    build: () => ({ body: { action: 'finalize', version: 1 } }),
  },
  { route: 'GET /assignments/:assignmentId/moodle/marks', access: OWNER, prepare: selectImported },
  {
    route: 'POST /assignments/:assignmentId/moodle/marks',
    access: OWNER,
    foreignIds: { items: 'ok' },
    prepare: selectImported,
    build: ({ studentId }) => ({
      body: { items: [{ studentId, points: 80, moodlePoints: null }] },
    }),
  },
];
