/** What has been shared in the chat, by kind. A row leads to its message. */
import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import Image from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHARED_FILE_KINDS, type Message, type SharedFileKind } from '@halaqa/contract';
import { useFormatters } from '../../i18n/formatters';
import type { RouteProps } from '../../navigation/routes';
import {
  AppText,
  EmptyState,
  IconAvatar,
  ListRow,
  Screen,
  ScreenScroll,
  SegmentedControl,
  UserText,
} from '../../ui';
import { useShowInChat } from '../chat/message-hooks';
import { getSharedFileName, summarizeMessage } from '../chat/message-summary';
import { useMemberAlias } from '../members/member-name';
import { RoomGate, useRoomSelector } from '../rooms/room-gate';
import { PhotoThumbnail } from './photo-thumbnail';
import { ResultPages } from './result-pages';

const KIND_ICONS = { documents: FileText, photos: Image, audio: Headphones };

function SharedFileRow({ message, kind }: { message: Message; kind: SharedFileKind }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatRecency } = useFormatters();
  const showInChat = useShowInChat();
  const name = useMemberAlias(message.senderId);
  const title = getSharedFileName(message) ?? summarizeMessage(t, message);
  const size = formatBytes(message.attachment?.sizeBytes ?? 0);
  return (
    <ListRow
      hasChevron
      leading={
        kind === 'photos' ? (
          <PhotoThumbnail message={message} />
        ) : (
          <IconAvatar icon={KIND_ICONS[kind]} />
        )
      }
      title={<UserText text={title} variant="label" numberOfLines={2} />}
      description={
        <AppText variant="caption" color="secondaryText">
          {t('sharedFiles.details', { name, size, time: formatRecency(message.createdAt) })}
        </AppText>
      }
      onPress={() => showInChat(message)}
    />
  );
}

function SharedFiles(): ReactNode {
  const { t } = useTranslation();
  const roomTitle = useRoomSelector(room => room.title);
  const [kind, setKind] = useState<SharedFileKind>('documents');
  return (
    <Screen title={t('sharedFiles.title')} subtitle={roomTitle}>
      <ScreenScroll>
        <SegmentedControl
          label={t('sharedFiles.title')}
          choices={SHARED_FILE_KINDS.map(value => ({
            value,
            label: t(`sharedFiles.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
        <ResultPages
          key={kind}
          filter={{ kind }}
          renderMessage={message => <SharedFileRow message={message} kind={kind} />}
          emptyState={
            <EmptyState
              icon={KIND_ICONS[kind]}
              title={t('sharedFiles.empty')}
              description={t('sharedFiles.emptyHint')}
            />
          }
        />
      </ScreenScroll>
    </Screen>
  );
}

export function SharedFilesScreen({ route }: RouteProps<'SharedFiles'>): ReactNode {
  return (
    <RoomGate roomId={route.params.roomId}>
      <SharedFiles />
    </RoomGate>
  );
}
