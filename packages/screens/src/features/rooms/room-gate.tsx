/** Shows its children once the room is cached, and otherwise says why it cannot. */
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  getParticipation,
  selectRoom,
  selectRoomContent,
  selectUnavailableReason,
  selectUser,
  useLoadQuery,
  type RoomContent,
  type RoomSummary,
} from '@halaqa/client';
import type { Participation } from '@halaqa/contract';
import { useAccount, useAccountSelector, useRequiredContext } from '../../app/contexts';
import { EmptyState, ErrorState, LoadingState, Screen } from '../../ui';
import { BackToRoomsButton } from './back-to-rooms-button';

const RoomIdContext = createContext<string | null>(null);

/** This and the other `useRoom` hooks work below a `RoomGate`. */
export function useRoomId(): string {
  return useRequiredContext(RoomIdContext, 'RoomIdContext');
}

/** A selector that throws makes react-redux render again, and by then the gate has closed. */
function requireCached<Value>(value: Value | null | undefined): Value {
  if (!value) throw new Error('The room is not cached');
  return value;
}

/** Changes with every message. Inside a list row, prefer `useRoomSelector`. */
export function useRoom(): RoomSummary {
  return useRoomSelector(room => room);
}

export function useRoomSelector<Value>(select: (room: RoomSummary) => Value): Value {
  const roomId = useRoomId();
  return useAccountSelector(state => select(requireCached(selectRoom(state, roomId))));
}

export function useRoomContent<Value>(select: (content: RoomContent) => Value): Value {
  const roomId = useRoomId();
  return useAccountSelector(state => select(requireCached(selectRoomContent(state, roomId))));
}

export function useParticipation(): Participation {
  const roomId = useRoomId();
  return useAccountSelector(
    state => getParticipation(requireCached(selectRoom(state, roomId)), selectUser(state).id),
    shallowEqual
  );
}

function RoomPlaceholder({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const { rooms } = useAccount();
  const reason = useAccountSelector(state => selectUnavailableReason(state, roomId));
  const query = useLoadQuery({
    cacheKey: `room:${roomId}`,
    tags: [],
    load: () => rooms.catchUp(roomId).then(() => true),
  });
  if (reason) {
    return (
      <EmptyState
        icon={DoorClosed}
        title={reason === 'removed' ? t('errors.removed') : t('errors.room_deleted')}
        description={reason === 'removed' ? t('rooms.removedHint') : undefined}
      >
        <BackToRoomsButton />
      </EmptyState>
    );
  }
  if (query.isFetching || !query.isError) return <LoadingState />;
  return <ErrorState text={t('errors.unavailable')} onRetry={() => void query.refetch()} />;
}

export function RoomGate({ roomId, children }: { roomId: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const title = useAccountSelector(state => selectRoom(state, roomId)?.title);
  const isCached = useAccountSelector(state => selectRoomContent(state, roomId) !== null);
  if (isCached) {
    return (
      <RoomIdContext key={roomId} value={roomId}>
        {children}
      </RoomIdContext>
    );
  }
  return (
    <Screen title={title ?? t('rooms.room')}>
      <RoomPlaceholder roomId={roomId} />
    </Screen>
  );
}
