import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { CounterQuerySchema, findPostingRestriction, isCurrentMember } from '@halaqa/contract';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { IconButton, Screen } from '../../ui';
import { Composer } from '../composer/composer';
import { PinnedBar } from '../pins/pinned-bar';
import { MyVotesProvider } from '../questions/my-votes';
import {
  RoomGate,
  useParticipation,
  useRoomContent,
  useRoomId,
  useRoomSelector,
} from '../rooms/room-gate';
import { ChatCommandsContext, type ChatCommands } from './chat-commands';
import { ChatHistory } from './chat-history';
import { MessageMenu } from './message-menu';
import { ReplyBar } from './reply-bar';
import { RoomMenu } from './room-menu';
import { TeacherOnlyBar } from './teacher-only';

function useMemberCount(): number {
  const membersById = useRoomContent(content => content.membersById);
  return useMemo(
    () => Object.values(membersById).filter(member => isCurrentMember(member.status)).length,
    [membersById]
  );
}

function RoomChat({ targetSeq }: { targetSeq: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const roomId = useRoomId();
  const title = useRoomSelector(room => room.title);
  const memberCount = useMemberCount();
  const canPost = !findPostingRestriction(useParticipation());

  const [menuMessageId, setMenuMessageId] = useState<string>();
  // The menu closes if its message is deleted meanwhile.
  const menuMessage = useRoomContent(({ messages }) =>
    menuMessageId
      ? messages.find(({ id, state }) => id === menuMessageId && state === 'sent')
      : undefined
  );

  const inputRef = useRef<TextInput>(null);
  const [reply, setReply] = useState<{ originalId: string }>();
  const endReply = useCallback(() => setReply(undefined), []);
  useEffect(() => {
    if (reply) inputRef.current?.focus();
  }, [reply]);

  const commands = useMemo<ChatCommands>(
    () => ({
      openMenu(messageId) {
        Keyboard.dismiss();
        setMenuMessageId(messageId);
      },
      startReply(originalId) {
        setMenuMessageId(undefined);
        setReply({ originalId });
      },
      jumpTo: seq => navigation.setParams({ seq }),
    }),
    [navigation]
  );

  return (
    <Screen
      title={title}
      subtitle={t('members.count', { count: memberCount })}
      onPressTitle={() => navigation.navigate('RoomInfo', { roomId })}
      actions={
        <>
          <IconButton
            icon={ClipboardList}
            label={t('assignments.title')}
            onPress={() => navigation.navigate('Assignments', { roomId })}
          />
          <RoomMenu />
        </>
      }
    >
      <ChatCommandsContext value={commands}>
        <PinnedBar />
        <MyVotesProvider>
          <ChatHistory targetSeq={targetSeq} />
        </MyVotesProvider>
        {menuMessage && (
          <MessageMenu message={menuMessage} onClose={() => setMenuMessageId(undefined)} />
        )}
      </ChatCommandsContext>
      <TeacherOnlyBar />
      {reply && canPost && <ReplyBar originalId={reply.originalId} onCancel={endReply} />}
      <Composer inputRef={inputRef} replyToId={reply?.originalId} onQueued={endReply} />
    </Screen>
  );
}

export function RoomChatScreen({ route }: RouteProps<'RoomChat'>): ReactNode {
  return (
    <RoomGate roomId={route.params.roomId}>
      {/* A parameter that comes from a link is a string. */}
      <RoomChat targetSeq={CounterQuerySchema.safeParse(route.params.seq).data} />
    </RoomGate>
  );
}
