/** Above the composer: the message that the next one replies to. */
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEscapeKey } from '../../hooks/use-escape-key';
import { AppText, Column, createStyles, Icon, IconButton, Row, UserText } from '../../ui';
import { useMemberAlias } from '../members/member-name';
import { useMessage } from './message-hooks';
import { summarizeMessage } from './message-summary';

interface ReplyBarProps {
  originalId: string;
  onCancel: () => void;
}

export function ReplyBar({ originalId, onCancel }: ReplyBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const original = useMessage(originalId);
  const name = useMemberAlias(original?.senderId ?? '');
  useEscapeKey(onCancel);
  return (
    <Row gap="md" style={styles.bar}>
      <Icon source={Reply} color="primary" isDirectional />
      <Column fill>
        {original && (
          <AppText variant="captionStrong" color="primary" numberOfLines={1}>
            {t('chat.replyingTo', { name })}
          </AppText>
        )}
        <UserText
          text={original ? summarizeMessage(t, original) : t('chat.earlierMessage')}
          variant="detail"
          color="secondaryText"
          numberOfLines={1}
        />
      </Column>
      <IconButton icon={X} color="secondaryText" label={t('chat.cancelReply')} onPress={onCancel} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
