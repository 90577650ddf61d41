import { MEMBERS, NOBODY, OWNER, SIGNED_IN, TEACHERS } from './access-rules';
import { createRoom } from './fixture';

const ALL_BUT_REMOVED = { ...SIGNED_IN, removed: 'removed' };
const ROOM_FIELDS = {
  title: 'Algebra',
  description: 'Second year',
  visibility: 'closed',
  courseLink: 'https://moodle.university.test/course',
};

const createOpenRoom = fixture => createRoom(fixture, 'open');
const buildRoomReference = ({ roomId }) => ({ body: { roomId } });

export const ROOM_OPERATIONS = [
  { route: 'GET /rooms', access: SIGNED_IN },
  {
    route: 'GET /rooms/open',
    access: SIGNED_IN,
    prepare: createOpenRoom,
    build: () => ({ query: { q: 'statistics', cursor: 'ffffffff-ffff-ffff-ffff-ffffffffffff' } }),
  },
  { route: 'POST /rooms', access: TEACHERS, build: () => ({ body: ROOM_FIELDS }) },
  { route: 'GET /rooms/:roomId', access: MEMBERS },
  { route: 'GET /rooms/:roomId', variant: 'open room', access: MEMBERS, prepare: createOpenRoom },
  {
    route: 'PATCH /rooms/:roomId',
    access: OWNER,
    prepare: createRoom,
    build: () => ({ body: { ...ROOM_FIELDS, teacherOnly: true, archived: false } }),
  },
  { route: 'DELETE /rooms/:roomId', access: OWNER, prepare: createRoom, isSingleUse: true },
  { route: 'POST /rooms/:roomId/code/regenerate', access: OWNER, prepare: createRoom },
  {
    route: 'POST /rooms/join',
    access: ALL_BUT_REMOVED,
    prepare: createRoom,
    build: ({ joinCode }) => ({ body: { code: joinCode } }),
  },
  { route: 'POST /rooms/:roomId/join', access: ALL_BUT_REMOVED, prepare: createOpenRoom },
  { route: 'POST /rooms/:roomId/join', variant: 'closed room', access: NOBODY },
  {
    route: 'GET /invitation',
    access: ALL_BUT_REMOVED,
    build: ({ joinCode }) => ({ query: { key: joinCode } }),
  },
  {
    route: 'GET /invitation',
    variant: "closed room's id",
    access: NOBODY,
    build: ({ roomId }) => ({ query: { key: roomId } }),
  },
  {
    route: 'POST /rooms/:roomId/leave',
    access: { ...MEMBERS, owner: 'forbidden' },
    prepare: createRoom,
    isSingleUse: true,
  },
  { route: 'GET /rooms/:roomId/members', access: MEMBERS },
  {
    route: 'PATCH /rooms/:roomId/members/:userId',
    access: OWNER,
    prepare: createRoom,
    foreignIds: { userId: 'not_found' },
    build: () => ({ body: { status: 'suspended' } }),
  },
  { route: 'GET /rooms/:roomId/changes', access: MEMBERS, build: () => ({ query: { since: 0 } }) },
  { route: 'PUT /rooms/:roomId/mute', access: MEMBERS, build: () => ({ body: { muted: true } }) },
  {
    route: 'POST /rooms/:roomId/notifications/seen',
    access: MEMBERS,
    foreignIds: { assignmentId: 'ok' },
    build: ({ assignmentId }) => ({ body: { assignmentId } }),
  },
  {
    route: 'EMIT account:sync',
    access: SIGNED_IN,
    build: ({ roomId }) => ({ body: { cursors: [{ roomId, cursor: 0, since: 0 }] } }),
  },
  { route: 'EMIT room:join', access: MEMBERS, build: buildRoomReference },
  { route: 'EMIT room:leave', access: SIGNED_IN, build: buildRoomReference },
];
