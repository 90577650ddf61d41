/** Opens the browser's file chooser. */
import type { LocalFile } from '@halaqa/client';
import { describeBrowserFile } from './files';

export function pickDocuments({ multiple }: { multiple: boolean }): Promise<LocalFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = multiple;
  input.hidden = true;
  // Safari does not report the choice of an input that is outside the document.
  document.body.append(input);
  return new Promise(resolve => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? [], describeBrowserFile));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
