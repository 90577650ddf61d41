import { randomUUID } from 'node:crypto';
import {
  MEMBERS,
  NOBODY,
  OWNER,
  SIGNED_IN,
  UNSUSPENDED_MEMBERS,
  UNSUSPENDED_NON_OWNERS,
} from './access-rules';
import { createQuestion, createRoom, uploadFile } from './fixture';

async function findSuspensionNotice({ users, roomId }) {
  const { messages } = await users.suspended.get(`/rooms/${roomId}/changes`);
  return { messageId: messages.find(({ systemKey }) => systemKey === 'suspended').id };
}

async function createRoomWith(fixture, update) {
  const room = await createRoom(fixture);
  await fixture.users.owner.patch(`/rooms/${room.roomId}`, update);
  return room;
}

const buildText = ({ roomId }) => ({
  body: { roomId, clientId: randomUUID(), type: 'text', text: 'Hello' },
});
const buildAnswer = ({ replyId }) => ({ body: { answerId: replyId } });

/** Unless a row says otherwise, `:messageId` is the classmate's question. */
export const MESSAGE_OPERATIONS = [
  { route: 'EMIT message:send', access: UNSUSPENDED_MEMBERS, isSingleUse: true, build: buildText },
  {
    route: 'EMIT message:send',
    variant: 'reply with a file',
    access: UNSUSPENDED_MEMBERS,
    isSingleUse: true,
    foreignIds: { replyToId: 'invalid_input', attachmentId: 'not_found' },
    build: async ({ roomId, messageId }, user) => ({
      body: {
        roomId,
        clientId: randomUUID(),
        type: 'file',
        replyToId: messageId,
        attachmentId: await uploadFile(user),
      },
    }),
  },
  {
    route: 'EMIT message:send',
    variant: 'teacher-only room',
    access: { ...UNSUSPENDED_MEMBERS, member: 'read_only', visitingTeacher: 'read_only' },
    prepare: fixture => createRoomWith(fixture, { teacherOnly: true }),
    build: buildText,
  },
  {
    route: 'GET /rooms/:roomId/messages',
    access: MEMBERS,
    build: () => ({ query: { before: 1000, after: 0, limit: 100 } }),
  },
  {
    route: 'GET /rooms/:roomId/messages/search',
    access: MEMBERS,
    build: () => ({ query: { q: 'hello', cursor: 1000 } }),
  },
  {
    route: 'GET /rooms/:roomId/messages/files',
    access: MEMBERS,
    build: () => ({ query: { kind: 'photos', cursor: 1000 } }),
  },
  { route: 'POST /rooms/:roomId/read', access: MEMBERS, build: () => ({ body: { seq: 10 } }) },
  {
    route: 'EMIT room:mark-read',
    access: MEMBERS,
    build: ({ roomId }) => ({ body: { roomId, seq: 10 } }),
  },
  {
    route: 'POST /rooms/:roomId/alerts',
    access: OWNER,
    isSingleUse: true,
    build: () => ({ body: { clientId: randomUUID(), preset: 'quiet_please', note: 'Thank you' } }),
  },
  { route: 'GET /messages/:messageId', access: MEMBERS },
  {
    route: 'GET /messages/:messageId',
    variant: 'suspension notice',
    access: { ...NOBODY, suspended: 'ok' },
    prepare: findSuspensionNotice,
  },
  {
    route: 'PUT /messages/:messageId/pin',
    access: OWNER,
    foreignIds: { replaceId: 'ok' },
    prepare: async ({ users, replyId }) => ({
      pinnedId: (await users.owner.put(`/messages/${replyId}/pin`)).id,
    }),
    build: ({ pinnedId }) => ({ body: { replaceId: pinnedId } }),
  },
  { route: 'DELETE /messages/:messageId/pin', access: OWNER },
  { route: 'DELETE /messages/:messageId', access: OWNER, prepare: createQuestion },
  {
    route: 'DELETE /messages/:messageId',
    variant: 'own message',
    access: MEMBERS,
    build: ({ deletableMessageIds }, user) => ({
      params: { messageId: deletableMessageIds.get(user) },
    }),
  },
  { route: 'GET /rooms/:roomId/questions', access: MEMBERS },
  { route: 'GET /rooms/:roomId/questions/my-votes', access: MEMBERS },
  { route: 'GET /questions/open-counts', access: SIGNED_IN },
  { route: 'PUT /messages/:messageId/question', access: { ...OWNER, owner: 'forbidden' } },
  {
    route: 'PUT /messages/:messageId/question',
    variant: 'own message',
    access: UNSUSPENDED_NON_OWNERS,
    build: ({ ownMessageIds }, user) => ({ params: { messageId: ownMessageIds.get(user) } }),
  },
  { route: 'DELETE /messages/:messageId/question', access: OWNER, prepare: createQuestion },
  { route: 'PUT /messages/:messageId/question/vote', access: UNSUSPENDED_NON_OWNERS },
  { route: 'DELETE /messages/:messageId/question/vote', access: UNSUSPENDED_NON_OWNERS },
  {
    route: 'PUT /messages/:messageId/question/answer',
    access: OWNER,
    foreignIds: { answerId: 'invalid_input' },
    build: buildAnswer,
  },
  {
    route: 'PUT /messages/:messageId/question/answer',
    variant: "member's question",
    access: { ...OWNER, member: 'ok' },
    prepare: fixture => createQuestion(fixture, fixture.users.member),
    build: buildAnswer,
  },
  { route: 'DELETE /messages/:messageId/question/answer', access: OWNER },
  { route: 'POST /messages/:messageId/reports', access: { ...MEMBERS, owner: 'forbidden' } },
  { route: 'GET /rooms/:roomId/reports', access: OWNER },
  { route: 'DELETE /messages/:messageId/reports', access: OWNER },
];
