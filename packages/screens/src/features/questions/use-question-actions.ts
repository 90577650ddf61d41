/** The entries of a message's menu that concern questions and answers. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { questionEndpoints, type Message } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import type { MenuAction } from '../chat/action-menu';
import { useActionCheck } from '../chat/message-hooks';
import { useRoomContent } from '../rooms/room-gate';

export function useQuestionActions(message: Message): (MenuAction | false)[] {
  const { t } = useTranslation();
  const { api, rooms } = useAccount();
  const original = useRoomContent(({ messages }) =>
    messages.find(({ id }) => id === message.replyToId)
  );
  const isAllowed = useActionCheck(message);
  const isAllowedOnOriginal = useActionCheck(original ?? message);
  const applyUpdate = async (update: Promise<Message>): Promise<void> =>
    rooms.receiveMessage(await update);

  function buildQuestionAction(): MenuAction | false {
    const params = { messageId: message.id };
    if (message.question) {
      return (
        isAllowed('resolve') && {
          icon: CircleOff,
          title: t('questions.unmark'),
          perform: () => applyUpdate(api.call(questionEndpoints.unmarkQuestion, { params })),
        }
      );
    }
    return (
      isAllowed('ask') && {
        icon: CircleQuestionMark,
        title: t('questions.mark'),
        perform: () => applyUpdate(api.call(questionEndpoints.markQuestion, { params })),
      }
    );
  }

  function buildAnswerAction(): MenuAction | false {
    if (!original?.question || !isAllowedOnOriginal('resolve')) return false;
    const params = { messageId: original.id };
    if (original.question.answerId === message.id) {
      return {
        icon: RotateCcw,
        title: t('questions.reopen'),
        perform: () => applyUpdate(api.call(questionEndpoints.unmarkAnswer, { params })),
      };
    }
    const body = { answerId: message.id };
    return {
      icon: CircleCheck,
      title: t('questions.markAnswer'),
      perform: () => applyUpdate(api.call(questionEndpoints.markAnswer, { params, body })),
    };
  }

  return [buildAnswerAction(), buildQuestionAction()];
}
