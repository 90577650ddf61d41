/** One row of the chat: a day separator if needed, then a banner or a sender's message. */
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useFormatters } from '../../i18n/formatters';
import {
  Avatar,
  AVATAR_SIZES,
  Column,
  createStyles,
  getIdentityTone,
  Tag,
  useIsWideLayout,
} from '../../ui';
import { MemberName, useMemberAlias } from '../members/member-name';
import { isBanner, type ChatItem } from './chat-items';
import { FailedEntryActions } from './failed-entry-actions';
import { MessageCard } from './message-card';
import { SystemMessage } from './system-message';

function SenderAvatar({ userId }: { userId: string }): ReactNode {
  return <Avatar id={userId} name={useMemberAlias(userId)} size="small" />;
}

function SenderMessage({ item }: { item: ChatItem }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { senderId, isOwn, startsRun, entry } = item;
  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      {!isOwn && (
        <View style={styles.avatar}>{startsRun && <SenderAvatar userId={senderId} />}</View>
      )}
      <Column
        gap="xxs"
        style={[styles.message, isWide && styles.wideMessage, isOwn && styles.ownMessage]}
      >
        {!isOwn && startsRun && (
          <MemberName userId={senderId} variant="label" color={getIdentityTone(senderId)} />
        )}
        <MessageCard item={item} />
        {entry?.error && <FailedEntryActions clientId={entry.clientId} error={entry.error} />}
      </Column>
    </View>
  );
}

export const MessageRow = memo(
  function MessageRow({ item }: { item: ChatItem }): ReactNode {
    const styles = useStyles();
    const { formatDay } = useFormatters();
    return (
      <View
        testID="message-row"
        style={[styles.row, (item.startsRun || isBanner(item)) && styles.runStart]}
      >
        {item.startsDay && (
          <View style={styles.day}>
            <Tag label={formatDay(item.createdAt)} tone="secondaryText" />
          </View>
        )}
        {item.message && isBanner(item) ? (
          <SystemMessage message={item.message} />
        ) : (
          <SenderMessage item={item} />
        )}
      </View>
    );
  },
  (previous, next) => shallowEqual(previous.item, next.item)
);

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  runStart: { paddingTop: spacing.md },
  day: { alignItems: 'center', paddingBottom: spacing.md },
  line: { flexDirection: 'row', gap: spacing.sm },
  ownLine: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZES.small },
  message: { flexShrink: 1, maxWidth: sizes.messageWidth, alignItems: 'flex-start' },
  wideMessage: { maxWidth: sizes.dialogWidth },
  ownMessage: { alignItems: 'flex-end' },
}));
