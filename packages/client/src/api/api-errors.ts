/** Converts transport failures into `ApiError`, and tells a fault from a refusal. */
import { isAxiosError } from 'axios';
import {
  ApiError,
  ApiErrorCodeSchema,
  ERROR_CODE_HEADER,
  ErrorResponseSchema,
  hasErrorCode,
} from '@halaqa/contract';

/** No response, a timeout, or a response that is not the API's all become `unavailable`. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  const payload = ErrorResponseSchema.safeParse(response?.data).data?.error;
  if (payload) return new ApiError(payload.code, payload);
  if (response?.status === 413) return new ApiError('too_large');
  const code = ApiErrorCodeSchema.safeParse(response?.headers[ERROR_CODE_HEADER]).data;
  return new ApiError(code ?? 'unavailable', { message: String(error) });
}

/** Whether repeating the same request later may succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'unavailable', 'internal_error', 'rate_limited', 'unauthorized');
}
