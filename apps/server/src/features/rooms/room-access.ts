/** The central access checks. Everything inside a room is reached through one of them. */
import { and, eq, sql } from 'drizzle-orm';
import {
  ApiError,
  findPostingRestriction,
  findSubmittingRestriction,
  type Participation,
  type Restriction,
} from '@halaqa/contract';
import { definePreparedQuery, type Executor } from '../../db/database';
import { memberships, type MembershipRow } from '../members/tables';
import { rooms, type RoomRow } from './tables';

/** Proof that a user is a current member of an existing room. */
export interface RoomAccess {
  userId: string;
  room: RoomRow;
  membership: Pick<MembershipRow, 'role' | 'status'>;
  isOwner: boolean;
}

/** A non-member receives `not_found`, whether or not the room exists. */
export function authorizeMember(
  userId: string,
  room: RoomRow | undefined,
  membership: RoomAccess['membership'] | null | undefined
): RoomAccess {
  if (!room || !membership) throw new ApiError('not_found');
  if (room.status === 'deleted') throw new ApiError('room_deleted');
  if (membership.status === 'removed') throw new ApiError('removed');
  if (membership.status === 'left') throw new ApiError('not_found');
  return { userId, room, membership, isOwner: room.ownerId === userId };
}

const getAccessQuery = definePreparedQuery('room_access', executor =>
  executor
    .select({ room: rooms, membership: { role: memberships.role, status: memberships.status } })
    .from(rooms)
    .innerJoin(memberships, eq(memberships.roomId, rooms.id))
    .where(
      and(
        eq(rooms.id, sql.placeholder('roomId')),
        eq(memberships.userId, sql.placeholder('userId'))
      )
    )
);

export async function requireMember(
  executor: Executor,
  userId: string,
  roomId: string
): Promise<RoomAccess> {
  const [row] = await getAccessQuery(executor).execute({ userId, roomId });
  return authorizeMember(userId, row?.room, row?.membership);
}

export function assertOwner(access: RoomAccess): void {
  if (!access.isOwner) throw new ApiError('forbidden');
}

export async function requireOwner(
  executor: Executor,
  userId: string,
  roomId: string
): Promise<RoomAccess> {
  const access = await requireMember(executor, userId, roomId);
  assertOwner(access);
  return access;
}

export function describeParticipation({ room, membership, isOwner }: RoomAccess): Participation {
  const { teacherOnly, archived } = room;
  return { status: membership.status, isOwner, teacherOnly, archived };
}

function assertUnrestricted(restriction: Restriction | null): void {
  if (restriction) throw new ApiError(restriction === 'suspended' ? 'suspended' : 'read_only');
}

export function assertCanPost(access: RoomAccess): void {
  assertUnrestricted(findPostingRestriction(describeParticipation(access)));
}

/** For what only the owner adds to a room: alerts, pins, assignments. */
export function assertCanPublish(access: RoomAccess): void {
  assertOwner(access);
  assertCanPost(access);
}

export function assertCanSubmit(access: RoomAccess): void {
  if (access.membership.role !== 'student') throw new ApiError('forbidden');
  assertUnrestricted(findSubmittingRestriction(describeParticipation(access)));
}
