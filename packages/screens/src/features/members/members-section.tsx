/** The first members of a room, and the way to all of them. */
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoadQuery } from '@halaqa/client';
import { isCurrentMember, type Member } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow, Section } from '../../ui';
import { useParticipation, useRoomId } from '../rooms/room-gate';
import { MemberRow } from './member-row';
import { ModerationSheet } from './moderation-sheet';
import { useListedMembers } from './use-listed-members';

const MAX_PREVIEW_ROWS = 6;

/** A suspension changes no `rev`, so a catch-up misses one made on the owner's other device. */
function useMemberRefresh(): void {
  const roomId = useRoomId();
  const { rooms } = useAccount();
  const loadMembers = (): Promise<boolean> => rooms.refreshMembers(roomId).then(() => true);
  useLoadQuery(
    { cacheKey: `members:${roomId}`, tags: [], load: loadMembers },
    { skip: !useParticipation().isOwner }
  );
}

export function MembersSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const roomId = useRoomId();
  const members = useListedMembers();
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  useMemberRefresh();
  const memberCount = members.filter(member => isCurrentMember(member.status)).length;
  return (
    <>
      <Section title={t('members.count', { count: memberCount })}>
        {members.slice(0, MAX_PREVIEW_ROWS).map(member => (
          <MemberRow key={member.userId} member={member} onModerate={setSelectedMember} />
        ))}
        {members.length > MAX_PREVIEW_ROWS && (
          <ListRow
            hasChevron
            icon={UsersRound}
            title={t('members.showAll')}
            onPress={() => navigation.navigate('Members', { roomId })}
          />
        )}
      </Section>
      {selectedMember && (
        <ModerationSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </>
  );
}
