/** Makes the release bundles as Gradle and Xcode do, checks their contents and compiles them. */
import assert from 'node:assert/strict';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  findPackageDirectory,
  OUTPUT_DIRECTORY,
  runPackageScript,
  runProgram,
  type PhonePlatform,
} from './build-tools.mts';

const HERMESC_BY_HOST: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface Bundle {
  path: string;
  /** Paths from the repository's root, with a leading slash. */
  sources: Set<string>;
}

async function buildBundle(platform: PhonePlatform, pushService: string): Promise<Bundle> {
  const directory = join(OUTPUT_DIRECTORY, platform, pushService);
  const path = join(directory, 'main.jsbundle');
  await mkdir(directory, { recursive: true });
  const variables = { PUSH_SERVICE: pushService };
  const entryPoint = await runProgram(
    process.execPath,
    ['--import', 'tsx', 'scripts/print-entry-point.mts'],
    variables
  );
  const options = [
    `--platform=${platform}`,
    `--entry-file=${entryPoint.trim()}`,
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
    `--assets-dest=${directory}`,
    '--dev=false',
    '--minify=false',
  ];
  await runPackageScript('expo', 'bin/cli', ['export:embed', ...options], variables);
  const { sources } = JSON.parse(await readFile(`${path}.map`, 'utf8')) as { sources: string[] };
  return { path, sources: new Set(sources) };
}

function checkPlainSources({ path, sources }: Bundle): void {
  assert(sources.has('/apps/mobile/src/main.ts'), `${path} lacks the plain entry point`);
  const forbidden = [...sources].filter(source =>
    /^\/(dev|test)\/|^\/(apps|packages)\/.*__tests__/.test(source)
  );
  assert(forbidden.length === 0, `${path} contains ${forbidden.join(', ')}`);
}

/** Libraries are exempt, because only the added files of dev/push can have imported them. */
function checkAddedSources({ path, sources }: Bundle, plainBundle: Bundle): void {
  assert(sources.has('/dev/push/phone-main.ts'), `${path} lacks the local entry point`);
  const forbidden = [...sources].filter(
    source => !plainBundle.sources.has(source) && !/^\/dev\/push\/|\/node_modules\//.test(source)
  );
  assert(forbidden.length === 0, `PUSH_SERVICE=local adds ${forbidden.join(', ')} to ${path}`);
}

async function compileBundle({ path }: Bundle): Promise<void> {
  const hermescPath = join(
    findPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_BY_HOST[process.platform] ?? 'linux64-bin/hermesc'
  );
  await runProgram(hermescPath, ['-w', '-O', '-emit-binary', '-out', `${path}.hbc`, path]);
}

export async function checkBundles(platform: PhonePlatform): Promise<void> {
  // In sequence, so that the second build finds the first one's modules in Metro's cache.
  const plainBundle = await buildBundle(platform, 'none');
  const localBundle = await buildBundle(platform, 'local');
  checkPlainSources(plainBundle);
  checkAddedSources(localBundle, plainBundle);
  // The local bundle holds every module of the plain one but its entry point.
  await compileBundle(localBundle);
  console.log(
    `${platform}: ${localBundle.sources.size} modules are bundled and compile to bytecode`
  );
}
