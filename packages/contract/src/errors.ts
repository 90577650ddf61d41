/** The error codes of the API, and the error type that server and client share. */
import * as z from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  wrong_code: 400,
  moodle_refused: 400,
  moodle_forbidden: 403,
  moodle_account_taken: 409,
  moodle_disconnected: 409,
  moodle_unavailable: 503,
  moodle_service_disabled: 503,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  suspended: 403,
  removed: 403,
  read_only: 403,
  not_found: 404,
  code_not_found: 404,
  pin_limit: 409,
  resubmission_closed: 409,
  no_submissions: 409,
  room_deleted: 410,
  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  file_missing: 500,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** Repeats an error's code, because the response to a HEAD request has no body. */
export const ERROR_CODE_HEADER = 'x-error-code';

const DEFAULT_MESSAGES: Record<ApiErrorCode, string> = {
  invalid_input: 'Invalid input',
  wrong_code: 'The code is wrong or has expired',
  moodle_refused: 'Moodle refused the request',
  moodle_forbidden: 'The Moodle account has no access to this',
  moodle_account_taken: 'The Moodle account is connected to another account',
  moodle_disconnected: 'No valid Moodle token is stored',
  moodle_unavailable: 'Moodle is unavailable',
  moodle_service_disabled: "Moodle's mobile web service is disabled",
  unauthorized: 'A valid token is required',
  wrong_credentials: 'Wrong e-mail address or password',
  forbidden: 'This account may not perform this action',
  suspended: 'Your participation is suspended',
  removed: 'You were removed from this room',
  read_only: 'This room is read-only',
  not_found: 'Not found',
  code_not_found: 'Code not found',
  pin_limit: 'The room already has the maximum number of pinned messages',
  resubmission_closed: 'Resubmission is closed after the deadline',
  no_submissions: 'The assignment has no submissions',
  room_deleted: 'Room deleted',
  too_large: 'The request body is too large',
  rate_limited: 'Too many requests',
  internal_error: 'Internal server error',
  file_missing: 'A stored file is missing or incomplete',
  unavailable: 'The service is unavailable',
};

export const ApiErrorCodeSchema = z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ApiErrorCode[]);

export const FieldErrorSchema = z.object({
  reason: z.enum([
    'required',
    'invalid',
    'too_short',
    'too_long',
    'invalid_email',
    'invalid_url',
    'invalid_code',
    'invalid_number',
    'out_of_range',
    'not_positive',
    'below_given_mark',
    'not_after_deadline',
    'empty_file',
    'invalid_image',
    'domain_not_allowed',
    'teacher_domain_not_allowed',
  ]),
  limit: z.number().optional(),
});
export type FieldError = z.infer<typeof FieldErrorSchema>;
export type FieldErrors = Record<string, FieldError>;

export const ErrorPayloadSchema = z.object({
  code: ApiErrorCodeSchema,
  message: z.string(),
  fields: z.record(z.string(), FieldErrorSchema).optional(),
  retryAfterSec: z.number().optional(),
});
export type ErrorPayload = z.infer<typeof ErrorPayloadSchema>;

export const ErrorResponseSchema = z.object({ error: ErrorPayloadSchema });

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly fields?: FieldErrors;
  readonly retryAfterSec?: number;

  constructor(code: ApiErrorCode, details: Partial<Omit<ErrorPayload, 'code'>> = {}) {
    super(details.message ?? DEFAULT_MESSAGES[code]);
    this.code = code;
    this.fields = details.fields;
    this.retryAfterSec = details.retryAfterSec;
  }

  toPayload(): ErrorPayload {
    const { code, message, fields, retryAfterSec } = this;
    return { code, message, fields, retryAfterSec };
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function createInvalidInputError(fields: FieldErrors): ApiError {
  const descriptions = Object.entries(fields).map(([name, { reason, limit }]) =>
    limit === undefined ? `${name} (${reason})` : `${name} (${reason}, limit ${limit})`
  );
  return new ApiError('invalid_input', {
    message: `Invalid input: ${descriptions.join(', ')}`,
    fields,
  });
}
