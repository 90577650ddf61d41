/** Reads and validates the settings. */
import { existsSync } from 'node:fs';
import { S3SettingsSchema, SettingsSchema, type Settings } from './settings-schema';

export class SettingsError extends Error {
  override readonly name = 'SettingsError';
}

/** A blank variable counts as unset. Throws a `SettingsError` that names each invalid setting. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const values = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const usesS3 = Object.keys(SettingsSchema.shape).some(
    name => name.startsWith('S3_') && values[name]
  );
  const result = (usesS3 ? S3SettingsSchema : SettingsSchema).safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${values[name] === undefined ? 'is required' : message}`;
  });
  throw new SettingsError(`Invalid settings:\n${problems.join('\n')}`);
}

/** Reads the process environment, completed by `.env` in the working directory if it exists. */
export function readEnvironmentSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
}
