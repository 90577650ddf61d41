/** Picks files of any type. */
import type { LocalFile } from '@halaqa/client';
import { chooseFiles } from './file-chooser';
import { describeBrowserFile } from './files';

export async function pickDocuments(options: { multiple: boolean }): Promise<LocalFile[]> {
  return (await chooseFiles(options)).map(describeBrowserFile);
}
