/** Creates and edits rooms. */
import { randomInt } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import {
  ApiError,
  createInvalidInputError,
  foldForSearch,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  type Room,
  type RoomCreate,
  type RoomUpdate,
} from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow, type Executor } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import { users, type UserRow } from '../accounts/tables';
import { lockUser } from '../accounts/user-lock';
import { enrollMember } from '../members/enrollment';
import { assertOwner } from './room-access';
import { changeRoom, runChange, takeNextRev, type Change } from './room-change';
import { getMemberRoom } from './member-rooms';
import { presentRoomDetails } from './room-views';
import { rooms, type RoomRow } from './tables';

async function createJoinCode(executor: Executor): Promise<string> {
  const code = Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length))
  ).join('');
  const isTaken = (await executor.$count(rooms, eq(rooms.joinCode, code))) > 0;
  return isTaken ? createJoinCode(executor) : code;
}

async function deriveColumns(
  executor: Executor,
  room: Pick<RoomRow, 'title' | 'description' | 'visibility' | 'joinCode'>
): Promise<Pick<RoomRow, 'searchText' | 'joinCode'>> {
  return {
    searchText: foldForSearch(`${room.title} ${room.description}`),
    joinCode:
      room.visibility === 'open' ? null : (room.joinCode ?? (await createJoinCode(executor))),
  };
}

/** Saves `values` under the next `rev` and tells the members. The room must be locked. */
export async function saveRoom(
  change: Change,
  roomId: string,
  values: Partial<RoomRow>
): Promise<void> {
  const { context, tx } = change;
  const rev = await takeNextRev(tx, roomId);
  const room = takeSingleRow(
    await tx
      .update(rooms)
      .set({ ...values, rev })
      .where(eq(rooms.id, roomId))
      .returning()
  );
  const owner = takeSingleRow(await tx.select().from(users).where(eq(users.id, room.ownerId)));
  const details = presentRoomDetails(room, owner.alias);
  change.afterCommit(() => context.io.to(audiences.members(roomId)).emit('room:updated', details));
}

export async function insertRoom(
  change: Change,
  owner: UserRow,
  input: RoomCreate
): Promise<RoomRow> {
  if (owner.role !== 'teacher') throw new ApiError('forbidden');
  const { context, tx } = change;
  const details = { ...input, description: input.description ?? '', joinCode: null };
  const values = {
    ...details,
    ...(await deriveColumns(tx, details)),
    ownerId: owner.id,
    createdAt: context.clock.now(),
  };
  const room = takeSingleRow(await tx.insert(rooms).values(values).returning());
  await enrollMember(change, room, owner);
  return room;
}

export function createRoom(
  context: ServerContext,
  owner: UserRow,
  input: RoomCreate
): Promise<Room> {
  return runChange(context, async change => {
    if (input.clientId) {
      await lockUser(change.tx, owner.id);
      const [repeated] = await change.tx
        .select({ id: rooms.id })
        .from(rooms)
        .where(and(eq(rooms.ownerId, owner.id), eq(rooms.clientId, input.clientId)));
      if (repeated) return getMemberRoom(change.tx, owner.id, repeated.id);
    }
    const room = await insertRoom(change, owner, input);
    return getMemberRoom(change.tx, owner.id, room.id);
  });
}

export function updateRoom(
  context: ServerContext,
  userId: string,
  roomId: string,
  update: RoomUpdate
): Promise<Room> {
  return changeRoom(context, userId, roomId, async (change, access) => {
    assertOwner(access);
    const derivedColumns = await deriveColumns(change.tx, { ...access.room, ...update });
    await saveRoom(change, roomId, { ...update, ...derivedColumns });
    return getMemberRoom(change.tx, userId, roomId);
  });
}

export function regenerateJoinCode(
  context: ServerContext,
  userId: string,
  roomId: string
): Promise<Room> {
  return changeRoom(context, userId, roomId, async (change, access) => {
    assertOwner(access);
    if (access.room.visibility === 'open') {
      throw createInvalidInputError({ visibility: { reason: 'invalid' } });
    }
    await saveRoom(change, roomId, { joinCode: await createJoinCode(change.tx) });
    return getMemberRoom(change.tx, userId, roomId);
  });
}
