const { join, relative } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { resolveEntryPoint } = require('tsx/cjs/api').require('../entry-points.ts', __filename);

const config = getDefaultConfig(__dirname);

// The address is inlined into cached modules, so another address must not reuse them.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`;

function getBundlePathname(entryPath) {
  const path = relative(config.server.unstable_serverRoot, entryPath);
  return `/${path.replaceAll('\\', '/').replace(/\.ts$/, '.bundle')}`;
}

// A debug build requests the bundle of package.json's `main`. Serve the chosen entry point's.
const mainPathname = getBundlePathname(join(__dirname, require('./package.json').main));
const chosenPathname = getBundlePathname(resolveEntryPoint('phone', 'development'));
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = url =>
  rewriteRequestUrl(url).replace(mainPathname, chosenPathname);

module.exports = config;
