import { buildZipName, submissionEndpoints } from '@halaqa/contract';
import { sendFile } from '../../http/file-response';
import { defineRoute } from '../../http/route';
import { requireAssignment } from '../assignments/assignment-access';
import type { Feature } from '../feature';
import { assertOwner } from '../rooms/room-access';
import { listNamedSubmissions, presentNamedSubmission } from './submission-files';
import { createSubmission } from './submission-service';
import { prepareSubmissionsZip } from './submissions-zip';

export const submissionsFeature: Feature = {
  routes: [
    defineRoute(submissionEndpoints.createSubmission, (context, { caller, params, body }) =>
      createSubmission(context, caller.id, params.assignmentId, body)
    ),
    defineRoute(submissionEndpoints.listSubmissions, async ({ db }, { caller, params }) => {
      const access = await requireAssignment(db, caller.id, params.assignmentId);
      assertOwner(access);
      const records = await listNamedSubmissions(db, access.assignment);
      return { items: records.map(presentNamedSubmission) };
    }),
    defineRoute(
      submissionEndpoints.downloadSubmissionsZip,
      async (context, { caller, params, query, http }) => {
        const access = await requireAssignment(context.db, caller.id, params.assignmentId);
        assertOwner(access);
        const { assignment } = access;
        const zip = await prepareSubmissionsZip(context, assignment, query.tz ?? caller.timeZone);
        return sendFile(http, {
          fileName: buildZipName(assignment.title),
          mimeType: 'application/zip',
          contentLength: zip.sizeBytes,
          openContent: () => zip.openContent(),
        });
      }
    ),
  ],
};
