import { invitationEndpoints, roomEndpoints, RoomReferenceSchema } from '@halaqa/contract';
import { readSnapshot } from '../../db/database';
import { defineRoute } from '../../http/route';
import { audiences, isSubscribed } from '../../realtime/audiences';
import { defineSocketRoute } from '../../realtime/socket-route';
import type { Feature } from '../feature';
import { joinByCode, joinOpenRoom, previewInvitation } from '../members/joining';
import { requireMember } from './room-access';
import { deleteRoom, purgeRoomJob } from './room-deletion';
import { getMemberRoom, listMemberRooms } from './member-rooms';
import { listOpenRooms } from './open-rooms';
import { createRoom, regenerateJoinCode, updateRoom } from './room-service';

export const roomsFeature: Feature = {
  jobs: [purgeRoomJob],
  routes: [
    defineRoute(roomEndpoints.listMyRooms, async ({ db }, { caller }) => ({
      items: await listMemberRooms(db, caller.id),
    })),
    defineRoute(roomEndpoints.listOpenRooms, ({ db }, { caller, query }) =>
      listOpenRooms(db, caller.id, query)
    ),
    defineRoute(roomEndpoints.createRoom, (context, { caller, body }) =>
      createRoom(context, caller, body)
    ),
    defineRoute(roomEndpoints.getRoom, ({ db }, { caller, params }) =>
      readSnapshot(db, async tx => {
        await requireMember(tx, caller.id, params.roomId);
        return getMemberRoom(tx, caller.id, params.roomId);
      })
    ),
    defineRoute(roomEndpoints.updateRoom, (context, { caller, params, body }) =>
      updateRoom(context, caller.id, params.roomId, body)
    ),
    defineRoute(roomEndpoints.deleteRoom, (context, { caller, params }) =>
      deleteRoom(context, caller.id, params.roomId)
    ),
    defineRoute(roomEndpoints.regenerateJoinCode, (context, { caller, params }) =>
      regenerateJoinCode(context, caller.id, params.roomId)
    ),
    defineRoute(invitationEndpoints.previewInvitation, (context, { caller, query }) =>
      previewInvitation(context, caller.id, query.key)
    ),
    defineRoute(roomEndpoints.joinByCode, (context, { caller, body }) =>
      joinByCode(context, caller, body.code)
    ),
    defineRoute(roomEndpoints.joinOpenRoom, (context, { caller, params }) =>
      joinOpenRoom(context, caller, params.roomId)
    ),
  ],
  createSocketRoutes: ({ db }) => [
    defineSocketRoute('room:join', RoomReferenceSchema, async (socket, { roomId }) => {
      // A subscribed socket needs no query, which keeps a join and a following leave in order.
      if (!isSubscribed(socket, roomId)) await requireMember(db, socket.data.userId, roomId);
      await socket.join(audiences.viewers(roomId));
      return {};
    }),
    defineSocketRoute('room:leave', RoomReferenceSchema, async (socket, { roomId }) => {
      await socket.leave(audiences.viewers(roomId));
      return {};
    }),
  ],
};
