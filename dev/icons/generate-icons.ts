/** Writes every icon, launch image and native colour. Run it after changing the logo or colours. */
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { renderAndroidResources } from './android-resources';
import type { GeneratedFiles } from './artwork';
import { renderIosAssets } from './ios-assets';
import { renderWebIcons } from './web-icons';

const APPS_DIRECTORY = join(import.meta.dirname, '../../apps');

async function writeFiles(directory: string, files: GeneratedFiles): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const path = join(APPS_DIRECTORY, directory, relativePath);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content);
  }
}

await writeFiles('mobile/android/app/src/main/res', await renderAndroidResources());
await writeFiles('mobile/ios/Halaqa/Images.xcassets', await renderIosAssets());
await writeFiles('web/public', await renderWebIcons());
