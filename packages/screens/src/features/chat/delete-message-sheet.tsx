import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { ConfirmSheet } from '../../ui';
import type { MessageSheetProps } from './message-menu';

export function DeleteMessageSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api, rooms } = useAccount();

  async function deleteMessage(): Promise<void> {
    const params = { messageId: message.id };
    rooms.receiveMessage(await api.call(messageEndpoints.deleteMessage, { params }));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('chat.deleteTitle')}
      message={message.attachment ? t('chat.deleteWithFileWarning') : t('chat.deleteWarning')}
      confirmLabel={t('chat.deleteForEveryone')}
      onConfirm={deleteMessage}
      onClose={onClose}
    />
  );
}
