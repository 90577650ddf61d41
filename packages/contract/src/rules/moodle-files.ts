/** Checks files against a Moodle assignment's limits, which Moodle itself enforces silently. */
import type { Attachment } from '../attachments';
import type { MoodleFileLimits } from '../moodle-assignments';

export interface MoodleFileProblem {
  reason: 'too_many_files' | 'file_too_large' | 'file_type';
  fileName: string;
}

export function findMoodleFileProblems(
  { maxFileCount, maxFileBytes, extensions }: MoodleFileLimits,
  files: Pick<Attachment, 'fileName' | 'sizeBytes'>[]
): MoodleFileProblem[] {
  return files.flatMap(({ fileName, sizeBytes }, index): MoodleFileProblem[] => {
    const hasListedType = extensions.some(extension => fileName.toLowerCase().endsWith(extension));
    if (extensions.length > 0 && !hasListedType) return [{ reason: 'file_type', fileName }];
    if (sizeBytes > (maxFileBytes ?? Infinity)) return [{ reason: 'file_too_large', fileName }];
    return index < (maxFileCount ?? Infinity) ? [] : [{ reason: 'too_many_files', fileName }];
  });
}
