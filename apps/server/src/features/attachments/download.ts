/** Serves a stored file, whole or as a byte range. */
import parseRange from 'range-parser';
import { ApiError } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { sendFile } from '../../http/file-response';
import type { HttpContext } from '../../http/route';
import { THUMBNAIL_MIME_TYPE } from './image-conversion';
import { getServedMimeType, isInlineMimeType } from './media-types';
import type { AttachmentRow } from './tables';

const RANGE_UNSATISFIABLE = -1;

export async function serveAttachment(
  context: ServerContext,
  http: HttpContext,
  { storageKey, fileName, mimeType, sizeBytes }: AttachmentRow
): Promise<Response> {
  const ranges = parseRange(sizeBytes, http.req.header('Range') ?? '', { combine: true });
  if (ranges === RANGE_UNSATISFIABLE) {
    return http.body(null, 416, { 'Content-Range': `bytes */${sizeBytes}` });
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;

  return sendFile(http, {
    fileName,
    mimeType: getServedMimeType(mimeType),
    inline: isInlineMimeType(mimeType),
    status: range ? 206 : 200,
    contentLength: range ? range.end - range.start + 1 : sizeBytes,
    headers: {
      'Accept-Ranges': 'bytes',
      ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${sizeBytes}` }),
    },
    openContent: () => context.fileStore.read(storageKey, range),
  });
}

export async function serveThumbnail(
  context: ServerContext,
  http: HttpContext,
  { thumbnailKey }: AttachmentRow
): Promise<Response> {
  const contentLength = thumbnailKey && (await context.fileStore.getSize(thumbnailKey));
  if (!contentLength) throw new ApiError('not_found');
  return sendFile(http, {
    fileName: 'thumbnail.webp',
    mimeType: THUMBNAIL_MIME_TYPE,
    inline: true,
    contentLength,
    openContent: () => context.fileStore.read(thumbnailKey),
  });
}
