/** Input field schemas and their error reporting, shared by the forms and the server. */
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import {
  createInvalidInputError,
  FieldErrorSchema,
  type FieldError,
  type FieldErrors,
} from './errors';
import { isBlank, normalizeName, normalizeText } from './text/normalize';

interface LengthRange {
  min: number;
  max: number;
}

/** The longest emoji sequences have 15 code units. This bounds stacks of combining marks. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
const MAX_INT32 = 2 ** 31 - 1;

/** Builds the options of a zod refinement that reports `fieldError`. */
export function reportFieldError(fieldError: FieldError): { params: FieldError } {
  return { params: fieldError };
}

function fitsLength(text: string, max: number): boolean {
  if (text.length <= max) return true;
  return text.length <= max * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= max;
}

function hasMinLength(text: string, min: number): boolean {
  return countGraphemes(text.slice(0, min * MAX_CODE_UNITS_PER_GRAPHEME)) >= min;
}

export function limitLength(schema: z.ZodString, { min, max }: LengthRange): z.ZodString {
  return schema
    .refine(text => min === 0 || text !== '', reportFieldError({ reason: 'required' }))
    .refine(text => hasMinLength(text, min), reportFieldError({ reason: 'too_short', limit: min }))
    .refine(text => fitsLength(text, max), reportFieldError({ reason: 'too_long', limit: max }));
}

function clearBlankText(text: string): string {
  return isBlank(text) ? '' : text;
}

/** A single line such as a name or a title. */
export function createNameSchema(range: LengthRange): z.ZodString {
  return limitLength(z.string().overwrite(normalizeName).overwrite(clearBlankText), range);
}

/** Free text that may span several lines. */
export function createTextSchema(range: LengthRange): z.ZodString {
  return limitLength(z.string().overwrite(normalizeText).overwrite(clearBlankText), range);
}

export const IdSchema = z.guid().toLowerCase();

/** A `seq` or `rev` value. */
export const CounterSchema = z.int().min(0).max(MAX_INT32);

/** A `seq` or `rev` bound in a query string. Values beyond the column's range are clamped. */
export const CounterQuerySchema = z.coerce
  .number<number>()
  .int()
  .min(0)
  .overwrite(value => Math.min(value, MAX_INT32));

export const InstantSchema = z.iso
  .datetime({ offset: true })
  .refine(text => text >= '1971' && text < '3000', reportFieldError({ reason: 'invalid' }));

function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const TimeZoneSchema = z
  .string()
  .refine(isTimeZoneName, reportFieldError({ reason: 'invalid' }));

const HttpUrlSchema = z.url({ protocol: /^https?$/ }).regex(/^https?:\/\//i);

export function isHttpUrl(text: string): boolean {
  return HttpUrlSchema.safeParse(text).success;
}

function describeIssue(issue: z.core.$ZodIssue): FieldError {
  if (issue.code === 'custom') {
    return FieldErrorSchema.safeParse(issue.params).data ?? { reason: 'invalid' };
  }
  const isMissing = issue.input === undefined || issue.input === null || issue.input === '';
  return { reason: isMissing ? 'required' : 'invalid' };
}

/** Parses `input`, or throws an `invalid_input` error with the first problem of each field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const fields: FieldErrors = {};
  for (const issue of result.error.issues) {
    fields[String(issue.path[0] ?? 'body')] ??= describeIssue(issue);
  }
  throw createInvalidInputError(fields);
}
