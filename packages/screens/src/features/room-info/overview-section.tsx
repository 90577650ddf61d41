/** A room's title, state, description and course link. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, Row, Section, Tag, UserText } from '../../ui';
import { CourseLinkRow } from '../rooms/course-link-row';
import { useRoom } from '../rooms/room-gate';

const CENTERED = { alignItems: 'center' } as const;

export function OverviewSection(): ReactNode {
  const { t } = useTranslation();
  const room = useRoom();
  return (
    <>
      <Column gap="sm" style={CENTERED}>
        <Avatar id={room.id} name={room.title} size="huge" />
        <UserText text={room.title} variant="title" align="center" />
        <Row>
          <Tag label={t(`rooms.visibility.${room.visibility}`)} tone="secondaryText" />
          {room.archived && <Tag label={t('rooms.archived')} tone="warning" />}
        </Row>
        {room.description !== '' && (
          <UserText selectable text={room.description} color="secondaryText" align="center" />
        )}
      </Column>
      {room.courseLink !== null && (
        <Section>
          <CourseLinkRow url={room.courseLink} />
        </Section>
      )}
    </>
  );
}
