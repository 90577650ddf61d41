/** Bundles the server and its command line with the workspace packages, and copies the migrations. */
import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import moodleManifest from '../../../packages/moodle/package.json';
import manifest from '../package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  charset: 'utf8',
  external: Object.keys({ ...manifest.dependencies, ...moodleManifest.dependencies }).filter(
    name => !name.startsWith('@halaqa/')
  ),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
