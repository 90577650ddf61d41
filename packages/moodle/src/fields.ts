/** Field types that many of Moodle's responses share. */
import * as z from 'zod';

export const FlagSchema = z.union([z.boolean(), z.number()]).transform(Boolean);

/** Converts Unix seconds to milliseconds. Moodle sends 0 for an absent date. */
export const TimestampSchema = z.number().transform(seconds => (seconds ? seconds * 1000 : null));

export const FileSchema = z
  .object({
    filename: z.string(),
    filepath: z.string().nullish(),
    filesize: z.number(),
    fileurl: z.string(),
    mimetype: z.string().nullish(),
    timemodified: TimestampSchema.nullish(),
  })
  .transform(file => ({
    fileName: file.filename,
    /** Unique within the file's module or submission. */
    path: (file.filepath ?? '/') + file.filename,
    sizeBytes: file.filesize,
    url: file.fileurl,
    mimeType: file.mimetype ?? 'application/octet-stream',
    modifiedAtMs: file.timemodified ?? null,
  }));
export type MoodleFile = z.infer<typeof FileSchema>;
