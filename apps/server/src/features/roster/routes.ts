import { rosterEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import { requireAssignment } from '../assignments/assignment-access';
import type { Feature } from '../feature';
import { assertOwner } from '../rooms/room-access';
import { setExtension } from './extensions';
import { remindMissingStudents } from './reminders';
import { listRoomStudents } from './room-students';
import { listRoster } from './roster-queries';

export const rosterFeature: Feature = {
  routes: [
    defineRoute(rosterEndpoints.getRoster, async ({ db }, { caller, params }) => {
      const access = await requireAssignment(db, caller.id, params.assignmentId);
      assertOwner(access);
      const students = await listRoomStudents(db, access.room.id);
      return { items: await listRoster(db, access.assignment, students) };
    }),
    defineRoute(rosterEndpoints.remindMissingStudents, async (context, { caller, params }) => ({
      remindedCount: await remindMissingStudents(context, caller.id, params.assignmentId),
    })),
    defineRoute(rosterEndpoints.grantExtension, (context, { caller, params, body }) =>
      setExtension(context, caller.id, params, body.deadline)
    ),
    defineRoute(rosterEndpoints.removeExtension, (context, { caller, params }) =>
      setExtension(context, caller.id, params, null)
    ),
  ],
};
