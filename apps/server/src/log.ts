/** The JSON log. Errors are reduced to fields that hold no user data. */
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

const DATA_EXCEPTION_CLASS = '22';

export interface SerializedError {
  name?: string;
  message: string;
  code?: string;
  stack?: string;
}

/** A Drizzle error's message lists the query's parameters, so only its cause may be reported. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** PostgreSQL's data exceptions and JSON syntax errors quote the input that they rejected. */
function quotesInput(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return !!error.code?.startsWith(DATA_EXCEPTION_CLASS);
  return error instanceof SyntaxError;
}

export function serializeError(error: unknown): SerializedError {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  const { name, code } = cause as NodeJS.ErrnoException;
  const message = quotesInput(cause) ? cause.message.replace(/".*/s, '[redacted]') : cause.message;
  return { name, message, code, stack: cause.stack?.replace(cause.message, () => message) };
}

export function openLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
