/** Reads attachment records. */
import { sql } from 'drizzle-orm';
import type { Attachment } from '@halaqa/contract';
import { bindArray, definePreparedQuery, type Executor } from '../../db/database';
import { attachments, type AttachmentRow } from './tables';

export function presentAttachment(row: AttachmentRow): Attachment {
  const { id, fileName, mimeType, sizeBytes, durationSec, width, height } = row;
  return { id, fileName, mimeType, sizeBytes, durationSec, width, height };
}

const getAttachmentsQuery = definePreparedQuery('attachments_by_ids', executor =>
  executor
    .select()
    .from(attachments)
    .where(sql`${attachments.id} = any(${bindArray('ids', 'uuid')})`)
);

/** Loads `ids` in one query. The returned lookup throws for an id that has no row. */
export async function loadAttachmentLookup(
  executor: Executor,
  ids: string[]
): Promise<(id: string) => AttachmentRow> {
  const rows = ids.length === 0 ? [] : await getAttachmentsQuery(executor).execute({ ids });
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return id => {
    const row = rowsById.get(id);
    if (!row) throw new Error(`Attachment ${id} is referenced but has no row`);
    return row;
  };
}
