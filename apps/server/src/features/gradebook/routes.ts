import { Readable } from 'node:stream';
import { and, eq, exists, or } from 'drizzle-orm';
import { buildGradebookName, markEndpoints } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { sendFile } from '../../http/file-response';
import { defineRoute, type HttpContext } from '../../http/route';
import { requireAssignment } from '../assignments/assignment-access';
import { assignments, type AssignmentRow } from '../assignments/tables';
import type { Feature } from '../feature';
import { assertOwner, requireOwner } from '../rooms/room-access';
import { submissions } from '../submissions/tables';
import { buildGradebookCsv } from './gradebook-csv';

/** An unpublished assignment counts only if it collected work while it was published. */
function listGradedAssignments(executor: Executor, roomId: string): Promise<AssignmentRow[]> {
  const hasSubmissions = exists(
    executor.select().from(submissions).where(eq(submissions.assignmentId, assignments.id))
  );
  return executor
    .select()
    .from(assignments)
    .where(
      and(eq(assignments.roomId, roomId), or(eq(assignments.status, 'published'), hasSubmissions))
    )
    .orderBy(assignments.deadline, assignments.id);
}

function sendGradebook(http: HttpContext, title: string, csv: Buffer): Promise<Response> {
  return sendFile(http, {
    fileName: buildGradebookName(title),
    mimeType: 'text/csv; charset=utf-8',
    contentLength: csv.length,
    openContent: () => Promise.resolve(Readable.from(csv)),
  });
}

export const gradebookFeature: Feature = {
  routes: [
    defineRoute(
      markEndpoints.downloadAssignmentGradebook,
      async ({ db }, { caller, params, query, http }) => {
        const access = await requireAssignment(db, caller.id, params.assignmentId);
        assertOwner(access);
        const { room, assignment } = access;
        const format = { language: caller.language, timeZone: query.tz ?? caller.timeZone };
        const csv = await buildGradebookCsv(db, room.id, [assignment], format);
        return sendGradebook(http, assignment.title, csv);
      }
    ),
    defineRoute(
      markEndpoints.downloadRoomGradebook,
      async ({ db }, { caller, params, query, http }) => {
        const { room } = await requireOwner(db, caller.id, params.roomId);
        const format = { language: caller.language, timeZone: query.tz ?? caller.timeZone };
        const gradedAssignments = await listGradedAssignments(db, room.id);
        const csv = await buildGradebookCsv(db, room.id, gradedAssignments, format);
        return sendGradebook(http, room.title, csv);
      }
    ),
  ],
};
