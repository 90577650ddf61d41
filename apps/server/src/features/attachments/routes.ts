import { attachmentEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { requireReadableAttachment } from './attachment-access';
import { deleteFilesJob, sweepUploadsJob } from './attachment-lifecycle';
import { serveAttachment, serveThumbnail } from './download';
import { receiveUpload } from './upload';

export const attachmentsFeature: Feature = {
  jobs: [deleteFilesJob, sweepUploadsJob],
  routes: [
    defineRoute(attachmentEndpoints.uploadAttachment, (context, { caller, http }) =>
      receiveUpload(context, caller.id, http.env.incoming)
    ),
    defineRoute(
      attachmentEndpoints.downloadAttachment,
      async (context, { caller, params, query, http }) => {
        const attachment = await requireReadableAttachment(
          context.db,
          caller.id,
          params.attachmentId,
          query.tz ?? caller.timeZone
        );
        return serveAttachment(context, http, attachment);
      }
    ),
    defineRoute(
      attachmentEndpoints.downloadThumbnail,
      async (context, { caller, params, http }) => {
        const attachment = await requireReadableAttachment(
          context.db,
          caller.id,
          params.attachmentId,
          caller.timeZone
        );
        return serveThumbnail(context, http, attachment);
      }
    ),
  ],
};
