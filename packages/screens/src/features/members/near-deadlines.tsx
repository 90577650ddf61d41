/** The deadlines that a suspension could make a student miss. */
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useFormatters } from '../../i18n/formatters';
import { ListRow, Section } from '../../ui';
import { useRoomContent } from '../rooms/room-gate';

const NEAR_DEADLINE_MS = 7 * 24 * 3_600_000;

export function NearDeadlines(): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline } = useFormatters();
  const nowMs = useCurrentTime().getTime();
  const assignments = useRoomContent(content => content.assignments).filter(assignment => {
    const remainingMs = Date.parse(assignment.deadline) - nowMs;
    return assignment.published && remainingMs > 0 && remainingMs <= NEAR_DEADLINE_MS;
  });
  if (assignments.length === 0) return null;
  return (
    <Section title={t('members.nearDeadlines')}>
      {assignments.map(({ id, title, deadline }) => (
        <ListRow
          key={id}
          icon={CalendarClock}
          title={title}
          description={formatDeadline(deadline)}
        />
      ))}
    </Section>
  );
}
