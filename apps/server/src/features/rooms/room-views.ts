/** The parts of a room that are the same for every reader. */
import type { RoomDetails, RoomListing } from '@halaqa/contract';
import type { RoomRow } from './tables';

export function presentRoomListing(room: RoomRow, ownerAlias: string): RoomListing {
  const { id, title, description, visibility, courseLink, ownerId } = room;
  return {
    id,
    title,
    description,
    visibility,
    courseLink,
    ownerId,
    ownerAlias,
    lastMessageAt: room.lastMessageAt?.toISOString() ?? null,
    createdAt: room.createdAt.toISOString(),
  };
}

export function presentRoomDetails(room: RoomRow, ownerAlias: string): RoomDetails {
  const { rev, teacherOnly, archived } = room;
  return { ...presentRoomListing(room, ownerAlias), rev, teacherOnly, archived };
}
