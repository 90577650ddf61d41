/** Warns, before submitting, about chosen files that Moodle would not take. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findMoodleFileProblems, type Attachment } from '@halaqa/contract';
import { useFormatters } from '../../i18n/formatters';
import { Notice } from '../../ui';
import { useMoodleAssignment } from './moodle-queries';

interface MoodleFileCheckProps {
  assignmentId: string;
  files: Pick<Attachment, 'fileName' | 'sizeBytes'>[];
}

export function MoodleFileCheck({ assignmentId, files }: MoodleFileCheckProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const limits = useMoodleAssignment(assignmentId).data?.assignment?.fileLimits;
  if (!limits) return null;
  const limitByReason = {
    too_many_files: limits.maxFileCount,
    file_too_large: formatBytes(limits.maxFileBytes ?? 0),
    file_type: limits.extensions.map(extension => extension.slice(1).toUpperCase()).join(', '),
  };
  const lines = findMoodleFileProblems(limits, files).map(({ reason, fileName }) =>
    t(`moodleHandIn.fileProblems.${reason}`, { name: fileName, limit: limitByReason[reason] })
  );
  if (lines.length === 0) return null;
  return (
    <Notice tone="warning" text={[...lines, t('moodleHandIn.fileProblemResult')].join('\n')} />
  );
}
