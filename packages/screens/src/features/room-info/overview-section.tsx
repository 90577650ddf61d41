/** A room's title, state, description and course link. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Tag } from '../../ui';
import { CourseLinkRow } from '../rooms/course-link-row';
import { useRoom } from '../rooms/room-gate';
import { RoomHeading } from '../rooms/room-heading';

export function OverviewSection(): ReactNode {
  const { t } = useTranslation();
  const room = useRoom();
  return (
    <>
      <RoomHeading room={room}>
        <Tag label={t(`rooms.visibility.${room.visibility}`)} tone="secondaryText" />
        {room.archived && <Tag label={t('rooms.archived')} tone="warning" />}
      </RoomHeading>
      {room.courseLink !== null && (
        <Section>
          <CourseLinkRow url={room.courseLink} />
        </Section>
      )}
    </>
  );
}
