/** The rounded body of a message: its quote, its content, its time and its send state. */
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { AppText, createStyles, Icon } from '../../ui';
import { MessageAttachment } from '../media/message-attachment';
import type { ChatItem } from './chat-items';
import { LinkedText } from './lazy-linked-text';
import { ReplyQuote } from './reply-quote';

const SEND_STATE_ICONS = { pending: Clock, failed: CircleAlert, sent: Check };

function getSendState({ entry }: ChatItem): keyof typeof SEND_STATE_ICONS {
  if (!entry || entry.acknowledgedSeq !== undefined) return 'sent';
  return entry.error ? 'failed' : 'pending';
}

/** Without a caption, the status lies on a picture, or in the free corner of a file's row. */
function getStatusPlacement({ message, entry }: ChatItem): 'afterText' | 'onPicture' | 'inCorner' {
  if ((message ?? entry).text || message?.attachment?.mimeType.startsWith('video/'))
    return 'afterText';
  const isPicture =
    Boolean(message?.attachment?.width) || entry?.files[0]?.purpose === 'chat_image';
  return isPicture ? 'onPicture' : 'inCorner';
}

function UnsentLabel({ sendState }: { sendState: 'pending' | 'failed' }): ReactNode {
  const { t } = useTranslation();
  return t(`chat.sendStates.${sendState}`);
}

function MessageStatus({ item }: { item: ChatItem }): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const sendState = getSendState(item);
  const placement = getStatusPlacement(item);
  const colorOnCard = item.isOwn ? 'onPrimary' : 'secondaryText';
  const color = placement === 'onPicture' ? 'onMedia' : colorOnCard;
  return (
    <View style={[styles.status, styles[placement]]}>
      {item.message?.pinned && <Icon source={Pin} size="small" color={color} />}
      <AppText variant="caption" color={color}>
        {sendState === 'sent' ? formatTime(item.createdAt) : <UnsentLabel sendState={sendState} />}
      </AppText>
      {item.isOwn && <Icon source={SEND_STATE_ICONS[sendState]} size="small" color={color} />}
    </View>
  );
}

function RemovedCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.removed]}>
      <AppText variant="detail" color="secondaryText">
        {t('chat.removed')}
      </AppText>
    </View>
  );
}

export function MessageCard({ item }: { item: ChatItem }): ReactNode {
  const styles = useStyles();
  if (item.message?.state === 'deleted') return <RemovedCard />;
  const { type, text, replyToId } = item.message ?? item.entry;
  return (
    <View style={[styles.card, item.isOwn ? styles.own : styles.other]}>
      {replyToId ? <ReplyQuote originalId={replyToId} reply={item} /> : null}
      {type !== 'text' && <MessageAttachment item={item} />}
      {/* The status shares a short text's line, and wraps below a long one. */}
      <View style={getStatusPlacement(item) === 'afterText' && styles.textAndStatus}>
        {text ? (
          <LinkedText text={text} color={item.isOwn ? 'onPrimary' : 'text'} style={styles.text} />
        ) : null}
        <MessageStatus item={item} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: { maxWidth: '100%', padding: spacing.xs, borderRadius: radii.card },
  own: { backgroundColor: colors.primary },
  other: { backgroundColor: colors.mutedSurface },
  removed: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  textAndStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  text: { maxWidth: '100%', marginEnd: 'auto' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  afterText: { marginBottom: -spacing.xs },
  inCorner: {
    alignSelf: 'flex-end',
    marginTop: -spacing.sm,
    marginBottom: spacing.xxs,
    marginEnd: spacing.md,
    pointerEvents: 'none',
  },
  onPicture: {
    position: 'absolute',
    end: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
