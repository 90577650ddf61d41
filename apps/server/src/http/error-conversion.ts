/** Converts a thrown value into the error that a caller receives. */
import type { Logger } from 'pino';
import { ApiError } from '@halaqa/contract';
import { unwrapQueryError } from '../log';

/** SQLSTATE classes for connection, rollback, resource and shutdown faults, and their Node peers. */
const TRANSIENT_ERROR_CODE = /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT|ENOSPC|EDQUOT|EMFILE)/;
/** pg reports these faults without a code. */
const TRANSIENT_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded|Client .* not queryable)/;

function isTransientFault(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return TRANSIENT_ERROR_CODE.test(code) || TRANSIENT_ERROR_MESSAGE.test(message);
}

/** Logs anything that is not an `ApiError`, and hides its details from the caller. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ err: error }, 'Request failed');
  return new ApiError(isTransientFault(unwrapQueryError(error)) ? 'unavailable' : 'internal_error');
}
