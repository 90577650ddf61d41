import { messageEndpoints, MessageSendSchema, ReadPositionSchema } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import { isSubscribed } from '../../realtime/audiences';
import { defineSocketRoute } from '../../realtime/socket-route';
import type { Feature } from '../feature';
import { requireMember } from '../rooms/room-access';
import { requireReadableMessage } from './message-change';
import { deleteMessage, pinMessage, unpinMessage } from './message-editing';
import { sendAlert } from './message-posting';
import { listHistory } from './message-queries';
import { toMessageRequest } from './message-request';
import { advanceReadPosition, createReadPositionBatcher } from './read-position';
import { createSendQueue } from './send-queue';

export const messagesFeature: Feature = {
  routes: [
    defineRoute(messageEndpoints.listMessages, async ({ db }, { caller, params, query }) => ({
      items: await listHistory(db, await requireMember(db, caller.id, params.roomId), query),
    })),
    defineRoute(messageEndpoints.markRead, async (context, { caller, params, body }) => {
      const { userId, room } = await requireMember(context.db, caller.id, params.roomId);
      await advanceReadPosition(context, { userId, roomId: room.id, seq: body.seq });
    }),
    defineRoute(messageEndpoints.sendAlert, (context, { caller, params, body }) =>
      sendAlert(context, caller.id, params.roomId, body)
    ),
    defineRoute(messageEndpoints.getMessage, ({ db }, request) =>
      requireReadableMessage(db, toMessageRequest(request))
    ),
    defineRoute(messageEndpoints.pinMessage, (context, request) =>
      pinMessage(context, toMessageRequest(request), request.body.replaceId)
    ),
    defineRoute(messageEndpoints.unpinMessage, (context, request) =>
      unpinMessage(context, toMessageRequest(request))
    ),
    defineRoute(messageEndpoints.deleteMessage, (context, request) =>
      deleteMessage(context, toMessageRequest(request))
    ),
  ],
  createSocketRoutes(context) {
    const sendQueue = createSendQueue(context);
    const advanceInBatch = createReadPositionBatcher(context);
    return [
      defineSocketRoute('room:mark-read', ReadPositionSchema, async (socket, { roomId, seq }) => {
        const { userId } = socket.data;
        if (!isSubscribed(socket, roomId)) await requireMember(context.db, userId, roomId);
        await advanceInBatch({ userId, roomId, seq }, socket.id);
        return {};
      }),
      defineSocketRoute('message:send', MessageSendSchema, async (socket, send) => {
        const senderId = socket.data.userId;
        await context.rateLimits.consume('messagesPerUser', senderId);
        return { message: await sendQueue.enqueue({ ...send, senderId }) };
      }),
    ];
  },
};
