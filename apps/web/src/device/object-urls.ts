/** One object URL per stored file, so that it can be revoked when the file is deleted. */

const urlsByKey = new Map<string, string>();

export function getObjectUrl(key: string, blob: Blob): string {
  const url = urlsByKey.get(key) ?? URL.createObjectURL(blob);
  urlsByKey.set(key, url);
  return url;
}

export function revokeObjectUrl(key: string): void {
  const url = urlsByKey.get(key);
  if (url) URL.revokeObjectURL(url);
  urlsByKey.delete(key);
}

export function revokeAllObjectUrls(): void {
  for (const key of urlsByKey.keys()) revokeObjectUrl(key);
}
