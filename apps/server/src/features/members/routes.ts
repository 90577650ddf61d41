import { memberEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { requireMember } from '../rooms/room-access';
import { leaveRoom } from './enrollment';
import { listMembers } from './member-views';
import { updateMember } from './moderation';

export const membersFeature: Feature = {
  routes: [
    defineRoute(memberEndpoints.listMembers, async ({ db }, { caller, params }) => ({
      items: await listMembers(db, await requireMember(db, caller.id, params.roomId)),
    })),
    defineRoute(memberEndpoints.updateMember, (context, { caller, params, body }) =>
      updateMember(context, caller.id, params, body)
    ),
    defineRoute(memberEndpoints.leaveRoom, (context, { caller, params }) =>
      leaveRoom(context, caller, params.roomId)
    ),
  ],
};
