import { roomEndpoints, type EndpointInput } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useRoomId } from './room-gate';

type RoomUpdateInput = EndpointInput<typeof roomEndpoints.updateRoom>['body'];

/** Returns the function that saves changes to the current room. */
export function useRoomUpdate(): (body: RoomUpdateInput) => Promise<void> {
  const params = { roomId: useRoomId() };
  const { api, rooms } = useAccount();
  return async body =>
    rooms.receiveRoom(await api.call(roomEndpoints.updateRoom, { params, body }));
}
