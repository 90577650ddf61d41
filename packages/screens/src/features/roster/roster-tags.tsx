/** The tags that sum up one student's row. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getCurrentMark,
  getMarkingStatus,
  getSubmissionStatus,
  type MarkingStatus,
  type RosterEntry,
  type SubmissionStatus,
} from '@halaqa/contract';
import { AppText, Row, Tag, type Tone } from '../../ui';
import { formatPoints } from '../marks/format-points';

const SUBMISSION_TONES: Record<SubmissionStatus, Tone> = {
  on_time: 'success',
  late: 'warning',
  missing: 'danger',
};

const MARKING_TONES: Record<MarkingStatus, Tone> = {
  unmarked: 'secondaryText',
  resubmitted: 'warning',
  draft: 'primary',
  returned: 'success',
};

export function SubmissionTags({
  entry,
  children,
}: {
  entry: RosterEntry;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const status = getSubmissionStatus(entry);
  return (
    <Row wrap gap="xs">
      <Tag label={t(`roster.statuses.${status}`)} tone={SUBMISSION_TONES[status]} />
      {entry.extendedDeadline !== null && <Tag label={t('roster.extended')} tone="secondaryText" />}
      {entry.memberStatus !== 'active' && (
        <Tag
          label={t(`roster.memberStatuses.${entry.memberStatus}`)}
          tone={entry.memberStatus === 'suspended' ? 'danger' : 'secondaryText'}
        />
      )}
      {children}
    </Row>
  );
}

export function MarkTags({
  entry,
  maxPoints,
}: {
  entry: RosterEntry;
  maxPoints: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const status = getMarkingStatus(entry);
  if (!status) return null;
  const points = formatPoints(t, getCurrentMark(entry), maxPoints);
  return (
    <>
      <Tag label={t(`marks.statuses.${status}`)} tone={MARKING_TONES[status]} />
      {points !== null && <AppText variant="label">{points}</AppText>}
    </>
  );
}
