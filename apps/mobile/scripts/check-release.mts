/** Checks as much of both phone releases as can run without the Android SDK and Xcode. */
import { rm } from 'node:fs/promises';
import { OUTPUT_DIRECTORY, type PhonePlatform } from './build-tools.mts';
import { checkBundles } from './bundle-checks.mts';
import { checkAutolinking, checkCodegen } from './native-module-checks.mts';

async function checkPlatform(platform: PhonePlatform): Promise<void> {
  await checkAutolinking(platform);
  await checkCodegen(platform);
  await checkBundles(platform);
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await Promise.all([checkPlatform('android'), checkPlatform('ios')]);
