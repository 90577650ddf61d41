/** What the user may do with one message, and the prompts that some of those actions need. */
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS, messageEndpoints, type Message } from '@halaqa/contract';
import { useAccount, useDevice } from '../../app/contexts';
import { useToast } from '../../ui';
import { useMemberAlias } from '../members/member-name';
import { ReplacePinSheet } from '../pins/replace-pin-sheet';
import { usePinnedMessages } from '../pins/use-pinned-messages';
import { useQuestionActions } from '../questions/use-question-actions';
import { ReportSheet } from '../reports/report-sheet';
import { ActionMenu, type MenuAction } from './action-menu';
import { useChatCommands } from './chat-commands';
import { DeleteMessageSheet } from './delete-message-sheet';
import { useActionCheck } from './message-hooks';
import { summarizeMessage } from './message-summary';

export interface MessageSheetProps {
  message: Message;
  onClose: () => void;
}

const PROMPTS = { replacePin: ReplacePinSheet, report: ReportSheet, delete: DeleteMessageSheet };

export function MessageMenu({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const device = useDevice();
  const { api, rooms } = useAccount();
  const { startReply } = useChatCommands();
  const isAllowed = useActionCheck(message);
  const senderAlias = useMemberAlias(message.senderId);
  const questionActions = useQuestionActions(message);
  const isAtPinLimit = usePinnedMessages().length >= LIMITS.maxPinnedMessages;
  const [promptName, setPromptName] = useState<keyof typeof PROMPTS>();

  if (promptName) {
    const Prompt = PROMPTS[promptName];
    return <Prompt message={message} onClose={onClose} />;
  }

  const params = { messageId: message.id };
  const pinAction: MenuAction = {
    icon: Pin,
    title: t('pins.pin'),
    perform: async () =>
      rooms.receiveMessage(await api.call(messageEndpoints.pinMessage, { params, body: {} })),
    ...(isAtPinLimit && { onPress: () => setPromptName('replacePin') }),
  };
  const unpinAction: MenuAction = {
    icon: PinOff,
    title: t('pins.unpin'),
    perform: async () =>
      rooms.receiveMessage(await api.call(messageEndpoints.unpinMessage, { params })),
  };

  return (
    <ActionMenu
      title={senderAlias}
      description={summarizeMessage(t, message)}
      onClose={onClose}
      actions={[
        isAllowed('reply') && {
          icon: Reply,
          isIconDirectional: true,
          title: t('chat.reply'),
          onPress: () => startReply(message.id),
        },
        message.text !== null && {
          icon: Copy,
          title: t('chat.copyText'),
          async perform() {
            await device.copyText(message.text ?? '');
            showToast({ text: t('common.copied') });
          },
        },
        ...questionActions,
        isAllowed('pin') && (message.pinned ? unpinAction : pinAction),
        isAllowed('report') && {
          icon: Flag,
          title: t('reports.report'),
          onPress: () => setPromptName('report'),
        },
        isAllowed('delete') && {
          icon: Trash,
          title: t('chat.delete'),
          isDestructive: true,
          onPress: () => setPromptName('delete'),
        },
      ]}
    />
  );
}
