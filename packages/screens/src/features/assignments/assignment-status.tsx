/** An assignment's deadline and progress: a student's own status, or the teacher's count. */
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSubmissionEntry } from '@halaqa/client';
import { getOwnDeadline, isLate, type Assignment } from '@halaqa/contract';
import { useAccountSelector } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import { AppText, Column, Icon, ProgressBar, Row, Tag } from '../../ui';
import { formatPoints } from '../marks/format-points';
import { useServerTime } from './use-server-time';

export function useIsPastDeadline(assignment: Assignment): boolean {
  return isLate(useServerTime(), getOwnDeadline(assignment));
}

/** Rounds down, so that it never promises more time than there is. */
function TimeLeftTag({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = getOwnDeadline(assignment).getTime() - useServerTime().getTime();
  if (remainingMs < 0) {
    return (
      assignment.mySubmission === null && <Tag label={t('assignments.overdue')} tone="danger" />
    );
  }
  const minutes = Math.floor(remainingMs / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return <Tag label={t('assignments.daysLeft', { count: days })} />;
  if (hours > 0) return <Tag label={t('assignments.hoursLeft', { count: hours })} tone="warning" />;
  const label =
    minutes > 0 ? t('assignments.minutesLeft', { count: minutes }) : t('assignments.lastMinute');
  return <Tag label={label} tone="warning" />;
}

function StudentTags({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { mySubmission, myMark, myDeadline, deadline, maxPoints } = assignment;
  const entry = useAccountSelector(state => selectSubmissionEntry(state, assignment.id));
  return (
    <Row wrap>
      {!mySubmission && <Tag label={t('submissions.notSubmitted')} tone="secondaryText" />}
      {mySubmission && <Tag label={t('submissions.submitted')} tone="success" />}
      {mySubmission?.late && <Tag label={t('submissions.late')} tone="warning" />}
      {entry?.error && <Tag label={t('submissions.sendingFailed')} tone="danger" />}
      {myMark ? (
        <Tag label={formatPoints(t, myMark, maxPoints) ?? t('marks.feedbackTag')} />
      ) : (
        <TimeLeftTag assignment={assignment} />
      )}
      {myDeadline !== deadline && <Tag label={t('roster.extended')} tone="secondaryText" />}
    </Row>
  );
}

function ClassProgress({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { submittedCount = 0, studentCount = 0, unmarkedCount = 0 } = assignment;
  const label = t('submissions.progress', { submittedCount, studentCount });
  return (
    <>
      <Row wrap>
        <AppText variant="label">{label}</AppText>
        {!assignment.published && <Tag label={t('assignments.unpublished')} tone="secondaryText" />}
        <TimeLeftTag assignment={assignment} />
        {unmarkedCount > 0 && (
          <Tag label={t('assignments.toMark', { unmarkedCount })} tone="warning" />
        )}
      </Row>
      <ProgressBar fraction={submittedCount / Math.max(1, studentCount)} label={label} />
    </>
  );
}

export function AssignmentStatus({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const deadline = useFormatters().formatDeadline(getOwnDeadline(assignment).toISOString());
  return (
    <Column gap="sm">
      <Row>
        <Icon source={CalendarClock} color="secondaryText" />
        <Column fill>
          <AppText variant="detail" color="secondaryText">
            {t('assignments.due', { deadline })}
          </AppText>
        </Column>
      </Row>
      {assignment.mySubmission !== undefined && <StudentTags assignment={assignment} />}
      {assignment.studentCount !== undefined && <ClassProgress assignment={assignment} />}
    </Column>
  );
}
