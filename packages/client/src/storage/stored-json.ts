/** Validates what is read back from the device. */
import type * as z from 'zod';

/** Returns null for a missing or malformed value. */
export function parseStoredJson<Value>(
  schema: z.ZodType<Value>,
  text: string | null
): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
