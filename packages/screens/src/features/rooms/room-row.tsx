/** One of the user's rooms: title, teacher, last message, its time, and the unread count. */
import { memo, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CachedRoom } from '@halaqa/client';
import { useFormatters } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { OpenRoomIdContext } from '../../navigation/side-pane-routes';
import {
  AppText,
  Avatar,
  Column,
  CountBadge,
  createStyles,
  getWashColor,
  Row,
  Tag,
  Touchable,
  UserText,
} from '../../ui';
import { summarizeMessage } from '../chat/message-summary';
import { OpenQuestionsTag } from '../questions/open-questions-tag';

export const RoomRow = memo(function RoomRow({
  room: { summary, content },
}: {
  room: CachedRoom;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatRecency } = useFormatters();
  const { id, title, ownerAlias, joinCode, unreadCount, lastMessageAt } = summary;
  const lastMessage = content?.messages.at(-1);
  const emptyPreview = lastMessageAt ? '…' : t('chat.empty');
  const isOpen = useContext(OpenRoomIdContext) === id;
  return (
    <Touchable
      aria-current={isOpen ? 'page' : undefined}
      onPress={() => navigation.navigate('RoomChat', { roomId: id })}
      style={[styles.row, isOpen && styles.openRow]}
    >
      <Avatar id={id} name={title} size="large" />
      <Column fill>
        <Row>
          <UserText text={title} variant="bodyStrong" numberOfLines={1} style={styles.fill} />
          {lastMessageAt !== null && (
            <AppText variant="caption" color={unreadCount > 0 ? 'primary' : 'secondaryText'}>
              {formatRecency(lastMessageAt)}
            </AppText>
          )}
        </Row>
        <Row>
          <UserText text={ownerAlias} variant="detail" numberOfLines={1} style={styles.shrink} />
          {joinCode ? <Tag label={joinCode} tone="secondaryText" /> : null}
        </Row>
        <Row>
          <UserText
            text={lastMessage ? summarizeMessage(t, lastMessage) : emptyPreview}
            variant="detail"
            color="secondaryText"
            numberOfLines={1}
            style={styles.fill}
          />
          <OpenQuestionsTag roomId={id} />
          {unreadCount > 0 && (
            <CountBadge
              count={unreadCount}
              label={t('rooms.unreadCount', { count: unreadCount })}
            />
          )}
        </Row>
      </Column>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  openRow: { backgroundColor: getWashColor(colors.primary) },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
}));
