/** The JSON log. Errors are reduced to fields that hold no user data. */
import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** A Drizzle error's message lists the query's parameters, so only its cause may be reported. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  const { name, message, code, stack } = cause as NodeJS.ErrnoException;
  return { name, message, code, stack };
}

export function openLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
