/** Makes both release bundles as Gradle and Xcode do, and compiles them with hermesc. */
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { resolveEntryPoint } from '../../entry-points';

const HERMESC_BY_PLATFORM: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const hermescPath = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_BY_PLATFORM[process.platform] ?? 'linux64-bin/hermesc'
);
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

for (const platform of ['android', 'ios']) {
  const outputDirectory = resolve('dist', platform);
  const bundlePath = join(outputDirectory, 'main.jsbundle');
  mkdirSync(outputDirectory, { recursive: true });
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': resolveEntryPoint('phone', 'release'),
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': outputDirectory,
  };
  const bundleArguments = [
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...Object.entries(options).flat(),
  ];
  execFileSync(process.execPath, bundleArguments, { env, stdio: 'inherit' });
  execFileSync(hermescPath, ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
}
