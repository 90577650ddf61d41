/** Converts a thrown value into the error that a caller receives. */
import pg from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '@halaqa/contract';
import { unwrapQueryError } from '../log';
import { FileStoreUnavailableError } from '../storage/file-store';

/** SQLSTATE classes for connection, rollback, resource and shutdown faults, and their Node peers. */
const TRANSIENT_ERROR_CODE = /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT|ENOSPC|EDQUOT|EMFILE)/;
/** pg reports these faults without a code. */
const TRANSIENT_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

function isTransientFault(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof FileStoreUnavailableError) return true;
  if (error instanceof pg.DatabaseError && error.severity === 'FATAL') return true;
  const { code = '', message, syscall } = error as NodeJS.ErrnoException;
  if (syscall === 'connect' || syscall === 'getaddrinfo') return true;
  return TRANSIENT_ERROR_CODE.test(code) || TRANSIENT_ERROR_MESSAGE.test(message);
}

/** Logs anything that is not an `ApiError`, and hides its details from the caller. */
export function convertToApiError(error: unknown, logger: Logger, logFields = {}): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ ...logFields, err: error }, 'Request failed');
  return new ApiError(isTransientFault(unwrapQueryError(error)) ? 'unavailable' : 'internal_error');
}
