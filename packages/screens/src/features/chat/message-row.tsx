/** One row of the chat: its separators if any, then a banner or a sender's message. */
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Message } from '@halaqa/contract';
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
import { MessageMenuButton, RowHoverArea } from './message-menu-button';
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
      <Column
        gap="xxs"
        style={[styles.message, isWide && styles.wideMessage, isOwn && styles.ownMessage]}
      >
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
      </Column>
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

export const MessageRow = memo(
  function MessageRow({ item }: { item: ChatItem }): ReactNode {
    const styles = useStyles();
    const { formatDay } = useFormatters();
    return (
      <View testID="message-row">
        {item.startsDay && (
          <View style={styles.separator}>
            <Tag label={formatDay(item.createdAt)} tone="secondaryText" />
          </View>
        )}
        {item.startsUnread && <UnreadLine />}
        <RowHoverArea
          style={[
            styles.body,
            (item.startsRun || isBanner(item)) && styles.runStart,
            item.isHighlighted && styles.highlighted,
          ]}
        >
          <MessageGestures message={item.message}>
            {item.message && isBanner(item) ? (
              <BannerMessage message={item.message} />
            ) : (
              <SenderMessage item={item} />
            )}
          </MessageGestures>
        </RowHoverArea>
      </View>
    );
  },
  (previous, next) => shallowEqual(previous.item, next.item)
);

const useStyles = createStyles(({ colors, radii, spacing, sizes }) => ({
  separator: { alignItems: 'center', paddingHorizontal: spacing.md, paddingTop: spacing.md },
  rule: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.primary },
  body: { paddingVertical: spacing.xxs },
  runStart: { marginTop: spacing.sm },
  // A tinted background would lower the contrast of the tags in the row.
  highlighted: {
    borderRadius: radii.card,
    outlineWidth: 2,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineColor: colors.primary,
  },
  banner: { paddingStart: spacing.md, paddingEnd: spacing.md },
  bannerWithMenu: { paddingEnd: 0 },
  line: { flexDirection: 'row' },
  ownLine: { flexDirection: 'row-reverse' },
  avatar: { width: AVATAR_SIZES.small, marginStart: spacing.md, marginEnd: spacing.sm },
  name: { maxWidth: '100%' },
  message: { flexShrink: 1, maxWidth: sizes.messageWidth, alignItems: 'flex-start' },
  wideMessage: { maxWidth: sizes.dialogWidth },
  ownMessage: { alignItems: 'flex-end', marginEnd: spacing.md },
}));
