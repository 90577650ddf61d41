import { assignmentEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { requireMember } from '../rooms/room-access';
import { requireAssignment } from './assignment-access';
import { deleteAssignment } from './assignment-deletion';
import { getAssignment, listAssignments, listRoomAssignments } from './assignment-queries';
import { createAssignment, updateAssignment } from './assignment-service';

export const assignmentsFeature: Feature = {
  routes: [
    defineRoute(assignmentEndpoints.listMyAssignments, async ({ db }, { caller }) => ({
      items: await listAssignments(db, caller.id),
    })),
    defineRoute(assignmentEndpoints.listRoomAssignments, async ({ db }, { caller, params }) => {
      const access = await requireMember(db, caller.id, params.roomId);
      return { items: await listRoomAssignments(db, access) };
    }),
    defineRoute(assignmentEndpoints.createAssignment, (context, { caller, params, body }) =>
      createAssignment(context, caller.id, params.roomId, body)
    ),
    defineRoute(assignmentEndpoints.getAssignment, async ({ db }, { caller, params }) => {
      const { assignment } = await requireAssignment(db, caller.id, params.assignmentId);
      return getAssignment(db, caller.id, assignment.id);
    }),
    defineRoute(assignmentEndpoints.updateAssignment, (context, { caller, params, body }) =>
      updateAssignment(context, caller.id, params.assignmentId, body)
    ),
    defineRoute(assignmentEndpoints.deleteAssignment, (context, { caller, params }) =>
      deleteAssignment(context, caller.id, params.assignmentId)
    ),
    defineRoute(assignmentEndpoints.getServerTime, ({ clock }) =>
      Promise.resolve({ now: clock.now().toISOString() })
    ),
  ],
};
