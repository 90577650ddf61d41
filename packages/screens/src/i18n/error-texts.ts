/** Translates the API's errors. */
import { toApiError } from '@halaqa/client';
import type { ErrorPayload, FieldError } from '@halaqa/contract';
import type { Translator } from '@halaqa/locales';

export function translateFieldError(t: Translator, { reason, limit }: FieldError): string {
  return t(`fieldErrors.${reason}`, { count: limit ?? 0 });
}

export function translateErrorPayload(t: Translator, error: ErrorPayload): string {
  const [fieldError] = error.code === 'invalid_input' ? Object.values(error.fields ?? {}) : [];
  return fieldError ? translateFieldError(t, fieldError) : t(`errors.${error.code}`);
}

export function translateError(t: Translator, error: unknown): string {
  const isDeviceError = error instanceof Error && error.name !== 'ApiError';
  return isDeviceError ? t('errors.device') : translateErrorPayload(t, toApiError(error));
}
