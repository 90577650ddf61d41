/** An assignment's deadline and progress: a student's own status, or the teacher's count. */
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isLate, type Assignment, type Submission } from '@halaqa/contract';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useFormatters } from '../../i18n/formatters';
import { AppText, Column, Icon, ProgressBar, Row, Tag } from '../../ui';

/** By the device's clock, so only a hint: the server decides what is late. */
export function useIsPastDeadline(assignment: Assignment): boolean {
  return isLate(useCurrentTime(), new Date(assignment.deadline));
}

export function SubmissionTag({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation();
  if (submission.late) return <Tag label={t('submissions.late')} tone="warning" />;
  return <Tag label={t('submissions.submitted')} tone="success" />;
}

function StudentStatusTag({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const isPastDeadline = useIsPastDeadline(assignment);
  if (assignment.mySubmission) return <SubmissionTag submission={assignment.mySubmission} />;
  return (
    <Tag label={t('submissions.notSubmitted')} tone={isPastDeadline ? 'danger' : 'secondaryText'} />
  );
}

export function AssignmentStatus({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline } = useFormatters();
  const { submittedCount = 0, studentCount } = assignment;
  const progressLabel = t('submissions.progress', { submittedCount, studentCount });
  return (
    <Column gap="sm">
      <Row>
        <Icon source={CalendarClock} color="secondaryText" />
        <Column fill>
          <AppText variant="detail" color="secondaryText">
            {t('assignments.due', { deadline: formatDeadline(assignment.deadline) })}
          </AppText>
        </Column>
      </Row>
      {assignment.mySubmission !== undefined && (
        <Row>
          <StudentStatusTag assignment={assignment} />
        </Row>
      )}
      {studentCount !== undefined && (
        <Column gap="xs">
          <AppText variant="label">{progressLabel}</AppText>
          <ProgressBar
            fraction={submittedCount / Math.max(1, studentCount)}
            label={progressLabel}
          />
        </Column>
      )}
    </Column>
  );
}
