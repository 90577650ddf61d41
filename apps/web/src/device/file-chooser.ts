/** Opens the browser's file chooser. */

interface FileChooserOptions {
  multiple: boolean;
  accept?: string;
  capture?: 'environment';
}

/** Resolves with no files if the user cancels. */
export function chooseFiles({
  multiple,
  accept = '',
  capture,
}: FileChooserOptions): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = multiple;
  input.accept = accept;
  input.hidden = true;
  if (capture) input.setAttribute('capture', capture);
  // Safari does not report the choice of an input that is outside the document.
  document.body.append(input);
  return new Promise(resolve => {
    const resolveSelection = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}
