/** A room's details and members. */
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { isCurrentMember, type Member } from '@halaqa/contract';
import type { RouteProps } from '../../navigation/routes';
import {
  Avatar,
  Column,
  createStyles,
  Screen,
  Section,
  SectionTitle,
  Tag,
  UserText,
} from '../../ui';
import { MemberRow } from '../members/member-row';
import { CourseLinkRow } from '../rooms/course-link-row';
import { RoomGate, useRoom, useRoomContent } from '../rooms/room-gate';
import { JoinCodeCard } from './join-code-card';

function compareMembers(first: Member, second: Member): number {
  return Number(second.isOwner) - Number(first.isOwner) || (first.alias < second.alias ? -1 : 1);
}

function RoomOverview({ memberCount }: { memberCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const room = useRoom();
  return (
    <Column gap="lg" style={styles.overview}>
      <Column gap="sm" style={styles.identity}>
        <Avatar id={room.id} name={room.title} size="huge" />
        <UserText text={room.title} variant="title" align="center" />
        <Tag label={t(`rooms.visibility.${room.visibility}`)} tone="secondaryText" />
        {room.description !== '' && (
          <UserText text={room.description} color="secondaryText" align="center" />
        )}
      </Column>
      {room.joinCode ? <JoinCodeCard code={room.joinCode} /> : null}
      {room.courseLink !== null && (
        <Section>
          <CourseLinkRow url={room.courseLink} />
        </Section>
      )}
      <SectionTitle>{t('members.count', { count: memberCount })}</SectionTitle>
    </Column>
  );
}

function RoomInfo(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const membersById = useRoomContent(content => content.membersById);
  const members = useMemo(
    () =>
      Object.values(membersById)
        .filter(member => isCurrentMember(member.status))
        .sort(compareMembers),
    [membersById]
  );
  return (
    <Screen title={t('rooms.info')}>
      <FlatList
        data={members}
        keyExtractor={member => member.userId}
        renderItem={({ item }) => <MemberRow member={item} />}
        ListHeaderComponent={<RoomOverview memberCount={members.length} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

export function RoomInfoScreen({ route }: RouteProps<'RoomInfo'>): ReactNode {
  return (
    <RoomGate roomId={route.params.roomId}>
      <RoomInfo />
    </RoomGate>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  content: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  overview: { padding: spacing.lg, paddingBottom: spacing.xs },
  identity: { alignItems: 'center' },
}));
