/** Converts transport failures into `ApiError`, and tells a fault from a refusal. */
import { isAxiosError } from 'axios';
import { ApiError, ErrorResponseSchema, hasErrorCode, type ApiErrorCode } from '@halaqa/contract';

/** A HEAD response has no body to carry the code. */
const ERROR_CODE_BY_HEAD_STATUS: Record<number, ApiErrorCode> = {
  400: 'invalid_input',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  409: 'no_submissions',
  410: 'room_deleted',
  500: 'internal_error',
};

/** No response, a timeout, or a response that is not the API's all become `unavailable`. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  const payload = ErrorResponseSchema.safeParse(response?.data).data?.error;
  if (payload) return new ApiError(payload.code, payload);
  if (response?.status === 413) return new ApiError('too_large');
  const code = response?.config.method === 'head' && ERROR_CODE_BY_HEAD_STATUS[response.status];
  return new ApiError(code || 'unavailable', { message: String(error) });
}

/** Whether repeating the same request later may succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'unavailable', 'internal_error', 'rate_limited', 'unauthorized');
}
