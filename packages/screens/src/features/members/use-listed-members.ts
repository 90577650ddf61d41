import { useMemo } from 'react';
import { selectUser } from '@halaqa/client';
import type { Member } from '@halaqa/contract';
import { useAccountSelector } from '../../app/contexts';
import { useLanguage } from '../../i18n/language';
import { useRoomContent } from '../rooms/room-gate';

function getSortRank(member: Member, userId: string): number {
  if (member.isOwner) return 0;
  if (member.userId === userId || member.status === 'suspended') return 1;
  return member.status === 'removed' ? 3 : 2;
}

/** The room's members in display order. Only the owner's list includes the removed ones. */
export function useListedMembers(): Member[] {
  const language = useLanguage();
  const userId = useAccountSelector(state => selectUser(state).id);
  const membersById = useRoomContent(content => content.membersById);
  return useMemo(() => {
    const collator = new Intl.Collator(language, { numeric: true });
    return Object.values(membersById)
      .filter(member => member.status !== 'left')
      .sort(
        (first, second) =>
          getSortRank(first, userId) - getSortRank(second, userId) ||
          collator.compare(first.alias, second.alias)
      );
  }, [language, membersById, userId]);
}
