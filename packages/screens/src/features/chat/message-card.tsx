/** The rounded body of a message: its content, its time and its send state. */
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { AppText, createStyles, Icon, Row, UserText } from '../../ui';
import { MessageAttachment } from '../media/message-attachment';
import type { ChatItem } from './chat-items';

const SEND_STATE_ICONS = { pending: Clock, failed: CircleAlert, sent: Check };

function getSendState({ entry }: ChatItem): keyof typeof SEND_STATE_ICONS {
  if (!entry || entry.acknowledgedSeq !== undefined) return 'sent';
  return entry.error ? 'failed' : 'pending';
}

function MessageStatus({ item }: { item: ChatItem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const sendState = getSendState(item);
  return (
    <Row gap="xs" style={styles.status}>
      <AppText variant="caption" color={item.isOwn ? 'onPrimary' : 'secondaryText'}>
        {sendState === 'sent' ? formatTime(item.createdAt) : t(`chat.sendStates.${sendState}`)}
      </AppText>
      {item.isOwn && <Icon source={SEND_STATE_ICONS[sendState]} size="small" color="onPrimary" />}
    </Row>
  );
}

export function MessageCard({ item }: { item: ChatItem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (item.message?.state === 'deleted') {
    return (
      <View style={[styles.card, styles.removed]}>
        <AppText variant="detail" color="secondaryText">
          {t('chat.removed')}
        </AppText>
      </View>
    );
  }
  const { type, text } = item.message ?? item.entry;
  return (
    <View style={[styles.card, item.isOwn ? styles.own : styles.other]}>
      {type !== 'text' && <MessageAttachment item={item} />}
      {text ? <UserText isParagraph text={text} color={item.isOwn ? 'onPrimary' : 'text'} /> : null}
      <MessageStatus item={item} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
  },
  own: { backgroundColor: colors.primary },
  other: { backgroundColor: colors.mutedSurface },
  removed: { borderWidth: 1, borderColor: colors.divider },
  status: { alignSelf: 'flex-end', marginBottom: -spacing.xs },
}));
