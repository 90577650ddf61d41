/** A student's side of an assignment: the receipt, what is being sent, or the form. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSubmissionEntry } from '@halaqa/client';
import {
  findSubmittingRestriction,
  LIMITS,
  type Assignment,
  type Submission,
} from '@halaqa/contract';
import { useAccountSelector } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import { Button, IconAvatar, ListRow, Notice, Section } from '../../ui';
import { useIsPastDeadline } from '../assignments/assignment-status';
import { useFileSelection } from '../assignments/use-file-selection';
import { AttachmentRow } from '../files/file-rows';
import { MarkSummary, ResubmissionNotice } from '../marks/mark-summary';
import { HandInCard } from '../moodle/hand-in-card';
import { useParticipation } from '../rooms/room-gate';
import { QueuedSubmission } from './queued-submission';
import { SubmissionForm } from './submission-form';

function Receipt({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline } = useFormatters();
  const { submittedAt, version, attachments } = submission;
  return (
    <Section title={t('submissions.receipt')}>
      <ListRow
        leading={<IconAvatar icon={CircleCheck} tone="success" />}
        title={t('submissions.received')}
        description={t('submissions.timeAndVersion', {
          time: formatDeadline(submittedAt),
          version,
        })}
      />
      {attachments.map(attachment => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </Section>
  );
}

function SubmissionControls({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const entry = useAccountSelector(state => selectSubmissionEntry(state, assignment.id));
  const restriction = findSubmittingRestriction(useParticipation());
  const isPastDeadline = useIsPastDeadline(assignment);
  const [isResubmitting, setIsResubmitting] = useState(false);
  // Held here, so that chosen files outlast a submission from another tab or device.
  const selection = useFileSelection(
    assignment.mySubmission?.attachments ?? [],
    LIMITS.maxSubmissionFiles
  );
  const hasUnsentFiles = selection.files.some(file => 'uri' in file);

  function closeForm(): void {
    setIsResubmitting(false);
    selection.discardChanges();
  }

  if (entry) return <QueuedSubmission assignment={assignment} entry={entry} />;
  if (restriction) {
    return (
      <Notice
        tone="warning"
        text={t('submissions.blocked', { reason: t(`restrictions.${restriction}`) })}
      />
    );
  }
  if (assignment.mySubmission && isPastDeadline) {
    return <Notice text={t('errors.resubmission_closed')} />;
  }
  if (!assignment.mySubmission || isResubmitting || hasUnsentFiles) {
    return <SubmissionForm assignment={assignment} selection={selection} onClose={closeForm} />;
  }
  return (
    <Button
      variant="secondary"
      label={t('submissions.resubmit')}
      onPress={() => setIsResubmitting(true)}
    />
  );
}

export function StudentSubmission({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { mySubmission, myMark, maxPoints } = assignment;
  return (
    <>
      <HandInCard assignment={assignment} />
      {myMark && <MarkSummary title={t('marks.feedback')} mark={myMark} maxPoints={maxPoints} />}
      <ResubmissionNotice mark={myMark} latest={mySubmission} />
      {mySubmission && <Receipt submission={mySubmission} />}
      <SubmissionControls assignment={assignment} />
    </>
  );
}
