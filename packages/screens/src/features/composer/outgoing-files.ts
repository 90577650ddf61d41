/** Decides how a chosen file is sent. */
import type { LocalFile, MessageEntry } from '@halaqa/client';

export type QueueFile = (
  message: Pick<MessageEntry, 'type' | 'text'>,
  file: LocalFile
) => Promise<void>;

/** Only an image that the photo picker decoded has dimensions. */
export function isPicture(file: LocalFile): boolean {
  return file.width !== undefined;
}

export function getMessageType(file: LocalFile): MessageEntry['type'] {
  if (isPicture(file)) return file.mimeType === 'image/gif' ? 'gif' : 'image';
  return file.mimeType.startsWith('audio/') ? 'audio' : 'file';
}

/** Restores the extension if `typedName` lacks it, because other devices open a file by it. */
export function renameFile(file: LocalFile, typedName: string): LocalFile {
  const extension = /\.\w+$/.exec(file.fileName)?.[0] ?? '';
  const hasExtension = typedName.toLowerCase().endsWith(extension.toLowerCase());
  return { ...file, fileName: hasExtension ? typedName : typedName.replace(/\.$/, '') + extension };
}
