/** The file of a message. Its card follows the type that the server found in the bytes. */
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { MediaFile, OutboxFile } from '@halaqa/client';
import { useDevice } from '../../app/contexts';
import type { ChatItem } from '../chat/chat-items';
import { AudioCard } from './audio-card';
import { CARD_COLORS } from './card-layout';
import { FileCard } from './file-card';
import { ImageCard } from './image-card';
import { UploadCard } from './upload-card';
import { VideoCard } from './video-card';

/** Keeps its value after the upload has left the outbox. */
function usePreviewUri(upload: OutboxFile | undefined): string | null {
  const { files } = useDevice();
  const [previewUri, setPreviewUri] = useState<string | null>(null);
  const copyUri = upload?.purpose === 'chat_image' ? upload.uri : null;
  useEffect(() => {
    // An unreadable copy also fails its upload, which reports it.
    if (copyUri) files.resolveCopyUri(copyUri).then(setPreviewUri, () => undefined);
  }, [files, copyUri]);
  return previewUri;
}

function AttachmentCard({ item: { message, entry, isOwn } }: { item: ChatItem }): ReactNode {
  const upload = entry?.files[0];
  const previewUri = usePreviewUri(upload);
  const file = useMemo((): MediaFile | null => {
    if (!message?.attachment) return null;
    const { roomId, seq, attachment } = message;
    return { roomId, seq, attachment, variant: 'original' };
  }, [message]);
  if (entry && upload) return <UploadCard entry={entry} file={upload} previewUri={previewUri} />;
  if (!file) return null;

  const colors = isOwn ? CARD_COLORS.own : CARD_COLORS.other;
  const { mimeType, width } = file.attachment;
  if (width !== null) return <ImageCard file={file} colors={colors} previewUri={previewUri} />;
  if (mimeType.startsWith('audio/')) {
    return <AudioCard file={file} colors={colors} isVoice={message?.type === 'voice'} />;
  }
  if (mimeType.startsWith('video/')) return <VideoCard file={file} />;
  return <FileCard file={file} colors={colors} />;
}

export function MessageAttachment({ item }: { item: ChatItem }): ReactNode {
  // The key resets the loaded files when a list reuses the row for another message.
  return <AttachmentCard key={item.key} item={item} />;
}
