/** Hands a cached file to the browser's downloads, or to the system's share sheet. */
import type { CachedFile } from '@halaqa/screens';

export function saveFile({ uri, fileName }: CachedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}

/** Browsers that can share at all accept only some file types. */
export function canShareFile({ fileName, mimeType: type }: Omit<CachedFile, 'uri'>): boolean {
  return (
    'canShare' in navigator && navigator.canShare({ files: [new File([], fileName, { type })] })
  );
}

export async function shareFile({ uri, fileName, mimeType: type }: CachedFile): Promise<void> {
  const blob = await (await fetch(uri)).blob();
  try {
    await navigator.share({ files: [new File([blob], fileName, { type })] });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}
