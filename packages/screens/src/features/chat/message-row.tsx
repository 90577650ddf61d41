/** One row of the chat: its separators if any, then a banner or a sender's message. */
import { createContext, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Message } from '@halaqa/contract';
import { useRequiredContext } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import {
  AppText,
  Avatar,
  AVATAR_SIZES,
  Column,
  createStyles,
  getIdentityTone,
  Row,
  Tag,
  useIsWideLayout,
} from '../../ui';
import { AlertBanner } from '../alerts/alert-banner';
import { MemberName, useMemberAlias } from '../members/member-name';
import { QuestionFooter } from '../questions/question-footer';
import { useParticipation } from '../rooms/room-gate';
import { isBanner, type ChatItem } from './chat-items';
import { FailedEntryActions } from './failed-entry-actions';
import { MessageCard } from './message-card';
import { MessageGestures } from './message-gestures';
import { MessageMenuButton } from './message-menu-button';
import { SystemMessage } from './system-message';

function SenderAvatar({ userId }: { userId: string }): ReactNode {
  return <Avatar id={userId} name={useMemberAlias(userId)} size="small" />;
}

function SenderMessage({ item }: { item: ChatItem }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { senderId, isOwn, startsRun, message, entry } = item;
  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      {!isOwn && (
        <View style={styles.avatar}>{startsRun && <SenderAvatar userId={senderId} />}</View>
      )}
      <View style={[styles.message, isWide && styles.wideMessage, isOwn && styles.ownMessage]}>
        {!isOwn && startsRun && (
          <View style={styles.name}>
            <MemberName userId={senderId} variant="label" color={getIdentityTone(senderId)} />
          </View>
        )}
        <MessageCard item={item} />
        {message?.question && <QuestionFooter key={item.key} message={message} />}
        {entry?.error && (
          <FailedEntryActions key={item.key} clientId={entry.clientId} error={entry.error} />
        )}
      </View>
      <MessageMenuButton message={message} />
    </View>
  );
}

function BannerMessage({ message }: { message: Message }): ReactNode {
  const styles = useStyles();
  const { isOwner } = useParticipation();
  if (message.type === 'alert') {
    return (
      <View style={styles.banner}>
        <AlertBanner message={message} trailing={<MessageMenuButton message={message} />} />
      </View>
    );
  }
  return (
    <View style={[styles.line, styles.banner, isOwner && styles.bannerWithMenu]}>
      <Column fill>
        <SystemMessage message={message} />
      </Column>
      {isOwner && <MessageMenuButton message={message} />}
    </View>
  );
}

function UnreadLine(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.separator}>
      <View style={styles.rule} />
      <AppText variant="captionStrong" color="primary">
        {t('chat.newMessages')}
      </AppText>
      <View style={styles.rule} />
    </Row>
  );
}

const RowItemContext = createContext<ChatItem | null>(null);

function RowContent(): ReactNode {
  const item = useRequiredContext(RowItemContext, 'RowItemContext');
  if (item.message && isBanner(item)) return <BannerMessage message={item.message} />;
  return <SenderMessage item={item} />;
}

/** Constant, so that a recycled row renders its content and not the gestures around it. */
const ROW_CONTENT = <RowContent />;

export const MessageRow = memo(
  function MessageRow({ item }: { item: ChatItem }): ReactNode {
    const styles = useStyles();
    const { formatDay } = useFormatters();
    return (
      <View testID="message-row" style={(item.startsRun || isBanner(item)) && styles.runStart}>
        {item.startsDay && (
          <View style={styles.separator}>
            <Tag label={formatDay(item.createdAt)} tone="secondaryText" />
          </View>
        )}
        {item.startsUnread && <UnreadLine />}
        <RowItemContext value={item}>
          <MessageGestures
            message={item.message}
            style={item.isHighlighted ? [styles.body, styles.highlighted] : styles.body}
          >
            {ROW_CONTENT}
          </MessageGestures>
        </RowItemContext>
      </View>
    );
  },
  (previous, next) => shallowEqual(previous.item, next.item)
);

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  separator: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  rule: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.primary },
  body: { paddingVertical: spacing.xxs },
  runStart: { paddingTop: spacing.sm },
  // A stronger tint would take the tags in the row below a contrast of 4.5.
  highlighted: { backgroundColor: `${colors.primary}10` },
  banner: { paddingStart: spacing.md, paddingEnd: spacing.md },
  bannerWithMenu: { paddingEnd: 0 },
  line: { flexDirection: 'row' },
  ownLine: { flexDirection: 'row-reverse' },
  avatar: { width: AVATAR_SIZES.small, marginStart: spacing.md, marginEnd: spacing.sm },
  name: { maxWidth: '100%' },
  message: {
    flexShrink: 1,
    maxWidth: sizes.messageWidth,
    alignItems: 'flex-start',
    gap: spacing.xxs,
  },
  wideMessage: { maxWidth: sizes.dialogWidth },
  ownMessage: { alignItems: 'flex-end', marginEnd: spacing.md },
}));
