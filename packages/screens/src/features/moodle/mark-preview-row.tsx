/** One student's returned mark beside what Moodle's gradebook holds. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MarkPreviewItem } from '@halaqa/contract';
import { AppText, Column, ListRow, Row, Section, Tag, UserText, type Tone } from '../../ui';

const STATE_TONES: Partial<Record<MarkPreviewItem['state'], Tone>> = {
  ready: 'primary',
  waiting: 'secondaryText',
  sent: 'success',
};

export function isSendable({ state }: MarkPreviewItem): boolean {
  return state === 'ready' || state === 'changed' || state === 'not_recorded';
}

export function MarkPreviewRow({ item }: { item: MarkPreviewItem }): ReactNode {
  const { t } = useTranslation();
  const { state, points, moodlePoints } = item;
  const isProblem = state !== 'ready' && state !== 'waiting' && state !== 'sent';
  const replacesPoints = points !== null && moodlePoints !== null && points !== moodlePoints;
  const notes = [
    isProblem && t(`moodleMarks.problems.${state}`),
    isSendable(item) && replacesPoints && t('moodleMarks.replacesPoints', { points: moodlePoints }),
    isSendable(item) && item.replacesComment && t('moodleMarks.replacesComment'),
  ].filter(Boolean);
  return (
    <Section>
      <ListRow
        title={<UserText text={item.displayName} variant="bodyStrong" />}
        trailing={points !== null && <AppText variant="heading">{points}</AppText>}
        description={
          <Column gap="xs">
            <Row>
              <Tag
                label={isProblem ? t('moodleMarks.notSent') : t(`moodleMarks.states.${state}`)}
                tone={STATE_TONES[state] ?? 'warning'}
              />
            </Row>
            {notes.length > 0 && (
              <AppText variant="detail" color="warning">
                {notes.join(' ')}
              </AppText>
            )}
          </Column>
        }
      />
    </Section>
  );
}
