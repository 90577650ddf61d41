/** The file of a message. */
import type { ReactNode } from 'react';
import { Section } from '../../ui';
import type { ChatItem } from '../chat/chat-items';
import { AttachmentRow, UploadRow } from '../files/file-rows';

export function MessageAttachment({ item: { message, entry } }: { item: ChatItem }): ReactNode {
  return (
    <Section>
      {message?.attachment && <AttachmentRow attachment={message.attachment} />}
      {entry?.files.map(file => (
        <UploadRow key={file.uri} file={file} />
      ))}
    </Section>
  );
}
