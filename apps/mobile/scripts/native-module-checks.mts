/** Runs the steps of a native build that need no SDK: autolinking and codegen. */
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import {
  findPackageDirectory,
  OUTPUT_DIRECTORY,
  runPackageScript,
  WORKSPACE_DIRECTORY,
  type PhonePlatform,
} from './build-tools.mts';

interface PackageManifest {
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string };
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

function listNativeDependencies(): string[] {
  return Object.keys(readManifest(WORKSPACE_DIRECTORY).dependencies ?? {}).filter(name =>
    existsSync(join(findPackageDirectory(name), 'android'))
  );
}

async function runAutolinking<Result>(command: string, platform: string): Promise<Result> {
  const commandArguments = [command, '--json', '--platform', platform];
  return JSON.parse(await runPackageScript('expo', 'bin/autolinking', commandArguments)) as Result;
}

export async function checkAutolinking(platform: PhonePlatform): Promise<void> {
  const { dependencies } = await runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform
  );
  const { modules } = await runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform
  );
  const reactNativeModules = Object.keys(dependencies);
  const linked = [...reactNativeModules, ...modules.map(({ packageName }) => packageName)];
  const declared = listNativeDependencies();

  const unlinked = declared.filter(name => !linked.includes(name));
  assert(unlinked.length === 0, `Not linked on ${platform}: ${unlinked.join(', ')}`);
  const undeclared = reactNativeModules.filter(name => !declared.includes(name));
  assert(undeclared.length === 0, `Linked but not in package.json: ${undeclared.join(', ')}`);
  console.log(`${platform}: ${declared.length} native dependencies are linked`);
}

export async function checkCodegen(platform: PhonePlatform): Promise<void> {
  const directory = join(OUTPUT_DIRECTORY, platform, 'codegen');
  await runPackageScript('react-native', 'scripts/generate-codegen-artifacts.js', [
    `--path=${WORKSPACE_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${directory}`,
    '--forceOutputPath',
  ]);
  // Each specification yields a header or a directory of its name.
  const generated = readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(path =>
    basename(path, '.h')
  );
  const expected = listNativeDependencies().flatMap(
    name => readManifest(findPackageDirectory(name)).codegenConfig?.name ?? []
  );
  const missing = expected.filter(name => !generated.includes(name));
  assert(missing.length === 0, `No code was generated on ${platform} for: ${missing.join(', ')}`);
  console.log(`${platform}: codegen covers ${expected.length} specifications`);
}
