/** All members of a room, searchable by alias, and for the owner also by real name. */
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { foldForSearch, type Member } from '@halaqa/contract';
import type { RouteProps } from '../../navigation/routes';
import { createStyles, EmptyState, Screen, SearchField } from '../../ui';
import { RoomGate, useRoomSelector } from '../rooms/room-gate';
import { MemberRow } from './member-row';
import { ModerationSheet } from './moderation-sheet';
import { useListedMembers } from './use-listed-members';

/** Matches every word separately, so a first and a family name find a four-part name. */
function useMatchingMembers(searchText: string): Member[] {
  const members = useListedMembers();
  const searchIndex = useMemo(
    () =>
      members.map(member => ({
        member,
        names: foldForSearch(`${member.alias} ${member.fullName ?? ''}`),
      })),
    [members]
  );
  return useMemo(() => {
    const words = foldForSearch(searchText).split(' ');
    return searchIndex
      .filter(({ names }) => words.every(word => names.includes(word)))
      .map(({ member }) => member);
  }, [searchIndex, searchText]);
}

function Members(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const roomTitle = useRoomSelector(room => room.title);
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const members = useMatchingMembers(useDeferredValue(searchText));
  return (
    <Screen title={t('members.title')} subtitle={roomTitle}>
      <View style={[styles.content, styles.search]}>
        <SearchField label={t('members.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlatList
        data={members}
        keyExtractor={member => member.userId}
        renderItem={({ item }) => <MemberRow member={item} onModerate={setSelectedMember} />}
        ListEmptyComponent={<EmptyState icon={UserRoundSearch} title={t('members.noMatches')} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.list]}
      />
      {selectedMember && (
        <ModerationSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Screen>
  );
}

export function MembersScreen({ route }: RouteProps<'Members'>): ReactNode {
  return (
    <RoomGate roomId={route.params.roomId}>
      <Members />
    </RoomGate>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  content: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  list: { flexGrow: 1 },
}));
