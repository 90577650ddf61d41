/** What the release checks share. */
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export type PhonePlatform = 'android' | 'ios';

export const WORKSPACE_DIRECTORY = join(import.meta.dirname, '..');
export const OUTPUT_DIRECTORY = join(WORKSPACE_DIRECTORY, 'dist');

const MAX_OUTPUT_BYTES = 2 ** 26;

/** Also works for a package that does not export its package.json. */
export function findPackageDirectory(packageName: string): string {
  const searchPaths = createRequire(import.meta.url).resolve.paths(packageName) ?? [];
  const directory = searchPaths.map(path => join(path, packageName)).find(existsSync);
  if (!directory) throw new Error(`Package ${packageName} is not installed`);
  return directory;
}

/** Resolves with the standard output. */
export async function runProgram(
  path: string,
  programArguments: string[],
  variables: Record<string, string> = {}
): Promise<string> {
  const { stdout } = await promisify(execFile)(path, programArguments, {
    cwd: WORKSPACE_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runPackageScript(
  packageName: string,
  scriptPath: string,
  scriptArguments: string[],
  variables?: Record<string, string>
): Promise<string> {
  const path = join(findPackageDirectory(packageName), scriptPath);
  return runProgram(process.execPath, [path, ...scriptArguments], variables);
}
