/** Receives the files that are pasted into the page or dropped on it. */
import type { IncomingFileListener } from '@halaqa/screens';
import { preparePhotos } from './photo-picker';

function hasFiles({ dataTransfer }: DragEvent): boolean {
  return dataTransfer?.types.includes('Files') ?? false;
}

/** Word and Excel put a picture of the copied text beside the text itself. */
function hasRichText({ clipboardData }: ClipboardEvent): boolean {
  return ['text/plain', 'text/html'].every(type => clipboardData?.types.includes(type));
}

export function subscribeToIncomingFiles({
  onFiles,
  onDragChange,
}: IncomingFileListener): () => void {
  const subscription = new AbortController();
  const options = { signal: subscription.signal };
  /** Each element under the pointer reports its own `dragenter` and `dragleave`. */
  let dragDepth = 0;

  function setDragDepth(event: DragEvent, depth: number): void {
    if (!hasFiles(event)) return;
    dragDepth = Math.max(0, depth);
    onDragChange(dragDepth > 0);
  }

  function receiveFiles(event: Event, transfer: DataTransfer | null): void {
    if (!transfer?.files.length) return;
    event.preventDefault();
    void preparePhotos(Array.from(transfer.files)).then(onFiles);
  }

  function handleDrop(event: DragEvent): void {
    setDragDepth(event, 0);
    receiveFiles(event, event.dataTransfer);
  }

  function handlePaste(event: ClipboardEvent): void {
    if (!hasRichText(event)) receiveFiles(event, event.clipboardData);
  }

  addEventListener('dragenter', event => setDragDepth(event, dragDepth + 1), options);
  addEventListener('dragleave', event => setDragDepth(event, dragDepth - 1), options);
  addEventListener('dragover', event => hasFiles(event) && event.preventDefault(), options);
  addEventListener('drop', handleDrop, options);
  addEventListener('paste', handlePaste, options);
  return () => subscription.abort();
}
