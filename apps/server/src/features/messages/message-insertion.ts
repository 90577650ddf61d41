/** Inserts a batch of messages and advances the room's counter, in one prepared statement. */
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import { foldForSearch } from '@halaqa/contract';
import { definePreparedQuery, type Executor } from '../../db/database';
import type { AttachmentRow } from '../attachments/tables';
import { rooms, type RoomRow } from '../rooms/tables';
import { addressMessage, type AddressedMessage } from './message-queries';
import { messages, type MessageRow } from './tables';

type OptionalColumn =
  'clientId' | 'text' | 'alertPreset' | 'systemKey' | 'systemParams' | 'visibleTo' | 'replyToId';

export interface MessageDraft
  extends Pick<MessageRow, 'senderId' | 'type'>, Partial<Pick<MessageRow, OptionalColumn>> {
  attachment?: AttachmentRow;
}

/**
 * The rows arrive as JSON, each with its `seq` as an offset from the advanced counter. Nothing is
 * inserted unless the room's `accessVersion` still has the given value once its lock is held.
 */
const getInsertStatement = definePreparedQuery('insert_messages', executor => {
  const counter = executor.$with('counter').as(
    executor
      .update(rooms)
      .set({
        rev: sql`${rooms.rev} + ${sql.placeholder('rowCount')}`,
        lastMessageAt: sql`coalesce(${sql.placeholder('lastMessageAt')}, ${rooms.lastMessageAt})`,
      })
      .where(
        and(
          eq(rooms.id, sql.placeholder('roomId')),
          eq(rooms.accessVersion, sql.placeholder('accessVersion'))
        )
      )
      .returning({ rev: rooms.rev })
  );
  const columns = Object.entries(getTableColumns(messages));
  const definitions = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  const values = columns.map(([key]) =>
    key === 'seq' || key === 'rev' ? 'counter.rev + draft.seq' : `draft."${key}"`
  );
  return executor
    .with(counter)
    .insert(messages)
    .select(
      sql`select ${sql.raw(values.join())}
        from counter, json_to_recordset(${sql.placeholder('rows')}) draft(${sql.raw(definitions.join())})`
    )
    .returning({ seq: messages.seq });
});

function buildRow(roomId: string, draft: MessageDraft, seq: number, createdAt: Date): MessageRow {
  // Images and voice notes have generated names that nobody searches for.
  const fileName =
    draft.type === 'file' || draft.type === 'audio' ? draft.attachment?.fileName : '';
  const id = createUuidV7();
  return {
    id,
    roomId,
    seq,
    rev: seq,
    clientId: draft.clientId ?? id,
    senderId: draft.senderId,
    type: draft.type,
    text: draft.text || null,
    searchText: foldForSearch(`${draft.text ?? ''} ${fileName ?? ''}`) || null,
    alertPreset: draft.alertPreset ?? null,
    systemKey: draft.systemKey ?? null,
    systemParams: draft.systemParams ?? null,
    visibleTo: draft.visibleTo ?? null,
    attachmentId: draft.attachment?.id ?? null,
    replyToId: draft.replyToId ?? null,
    voteCount: null,
    answerId: null,
    pinned: false,
    state: 'sent',
    createdAt,
  };
}

/** Returns one result per draft, in order, or none if `room.accessVersion` is out of date. */
export async function insertMessages(
  executor: Executor,
  room: RoomRow,
  drafts: MessageDraft[],
  createdAt: Date
): Promise<AddressedMessage[]> {
  const rows = drafts.map((draft, index) =>
    buildRow(room.id, draft, index + 1 - drafts.length, createdAt)
  );
  const inserted = await getInsertStatement(executor).execute({
    roomId: room.id,
    accessVersion: room.accessVersion,
    rowCount: rows.length,
    rows: JSON.stringify(rows),
    // A private message must not move the time that the other members see.
    lastMessageAt: rows.some(row => !row.visibleTo) ? createdAt : null,
  });
  if (inserted.length === 0) return [];
  const counter = Math.max(...inserted.map(({ seq }) => seq));
  return rows.map((row, index) => {
    const seq = counter + row.seq;
    return addressMessage({ ...row, seq, rev: seq }, drafts[index]?.attachment ?? null);
  });
}
