/** Uploaded files. */
import * as z from 'zod';
import { defineEndpoints } from './endpoint';
import { createNameSchema, TimeZoneSchema } from './fields';
import { LIMITS } from './limits';

export const UPLOAD_PURPOSES = ['file', 'chat_image'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

const MAX_DURATION_SEC = 24 * 60 * 60;

export const AttachmentSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  durationSec: z.number().nullable(),
  /** Pixel dimensions, for chat images. */
  width: z.number().nullable(),
  height: z.number().nullable(),
});
export type Attachment = z.infer<typeof AttachmentSchema>;

export const FileNameSchema = createNameSchema(LIMITS.fileNameLength);

/** The multipart fields that precede the `file` part. */
export const UploadFieldsSchema = z.object({
  purpose: z.enum(UPLOAD_PURPOSES).default('file'),
  fileName: FileNameSchema,
  durationSec: z.coerce.number().min(0).max(MAX_DURATION_SEC).overwrite(Math.round).optional(),
});
export type UploadFields = z.infer<typeof UploadFieldsSchema>;

export const DownloadQuerySchema = z.object({ tz: TimeZoneSchema.optional() });

export const attachmentEndpoints = defineEndpoints({
  uploadAttachment: {
    method: 'POST',
    path: '/attachments',
    summary: 'Upload one file as multipart/form-data',
    response: AttachmentSchema,
  },
  downloadAttachment: {
    method: 'GET',
    path: '/attachments/:attachmentId',
    summary: 'Download a file, whole or as a byte range',
    auth: 'download',
    query: DownloadQuerySchema,
  },
  downloadThumbnail: {
    method: 'GET',
    path: '/attachments/:attachmentId/thumbnail',
    summary: "Download a chat image's WebP thumbnail",
    auth: 'download',
  },
});
