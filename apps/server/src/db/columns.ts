/** Column types that most tables use. */
import type { HasDefault, HasRuntimeDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  timestamp,
  uuid,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { v7 as createUuidV7 } from 'uuid';

type IdColumn = HasRuntimeDefault<HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>>>;

/** A time-ordered UUID primary key. */
export function defineIdColumn(): IdColumn {
  return uuid()
    .primaryKey()
    .$defaultFn(() => createUuidV7());
}

export function defineInstantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}
