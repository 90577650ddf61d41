/** The room list's segment and search text. They outlive the list, which moves on a resize. */
import { createContext, useMemo, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../../app/contexts';

type RoomListTab = 'mine' | 'open';

interface RoomListFilter {
  tab: RoomListTab;
  setTab: (tab: RoomListTab) => void;
  searchText: string;
  setSearchText: (searchText: string) => void;
}

const RoomListFilterContext = createContext<RoomListFilter | null>(null);

export function useRoomListFilter(): RoomListFilter {
  return useRequiredContext(RoomListFilterContext, 'RoomListFilterContext');
}

export function RoomListFilterProvider({ children }: { children: ReactNode }): ReactNode {
  const [tab, setTab] = useState<RoomListTab>('mine');
  const [searchText, setSearchText] = useState('');
  const filter = useMemo(() => ({ tab, setTab, searchText, setSearchText }), [tab, searchText]);
  return <RoomListFilterContext value={filter}>{children}</RoomListFilterContext>;
}
