/** Asks which pin gives way when the room already has the maximum. */
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { UserText } from '../../ui';
import { ActionMenu } from '../chat/action-menu';
import type { MessageSheetProps } from '../chat/message-menu';
import { summarizeMessage } from '../chat/message-summary';
import { usePinnedMessages } from './use-pinned-messages';

export function ReplacePinSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api, rooms } = useAccount();
  const pins = usePinnedMessages();

  async function replacePin(replaceId: string): Promise<void> {
    const input = { params: { messageId: message.id }, body: { replaceId } };
    rooms.receiveMessage(await api.call(messageEndpoints.pinMessage, input));
  }

  return (
    <ActionMenu
      title={t('pins.replaceTitle')}
      description={t('pins.replaceHint')}
      onClose={onClose}
      actions={pins.map(pin => ({
        icon: PinOff,
        title: <UserText text={summarizeMessage(t, pin)} numberOfLines={2} />,
        perform: () => replacePin(pin.id),
      }))}
    />
  );
}
