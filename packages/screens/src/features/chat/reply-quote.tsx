/** The original of a reply. It is read from the cache, so a deletion reaches every quote. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@halaqa/contract';
import {
  AppText,
  createStyles,
  getWashColor,
  Icon,
  Row,
  Touchable,
  UserText,
  type ColorRole,
} from '../../ui';
import { useMemberAlias } from '../members/member-name';
import { useChatCommands } from './chat-commands';
import type { ChatItem } from './chat-items';
import { useMessage } from './message-hooks';
import { summarizeMessage } from './message-summary';

interface QuoteHeadingProps {
  original: Message;
  isAnswer: boolean;
  color: ColorRole;
}

function QuoteHeading({ original, isAnswer, color }: QuoteHeadingProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useMemberAlias(original.senderId);
  const textProps = { variant: 'captionStrong', color, numberOfLines: 1 } as const;
  if (!isAnswer) return <UserText text={name} {...textProps} />;
  return (
    <Row gap="xs">
      <Icon source={CircleCheck} size="small" color={color} />
      <AppText {...textProps} style={styles.shrink}>
        {t('questions.answerTo', { name })}
      </AppText>
    </Row>
  );
}

export function ReplyQuote({
  originalId,
  reply: { isOwn, message },
}: {
  originalId: string;
  reply: ChatItem;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { jumpTo } = useChatCommands();
  const original = useMessage(originalId);
  return (
    <Touchable
      testID="reply-quote"
      onPress={() => original && jumpTo(original.seq)}
      style={[styles.quote, isOwn && styles.ownQuote]}
    >
      {original && (
        <QuoteHeading
          original={original}
          isAnswer={message !== undefined && original.question?.answerId === message.id}
          color={isOwn ? 'onPrimary' : 'primary'}
        />
      )}
      <UserText
        text={original ? summarizeMessage(t, original) : t('chat.earlierMessage')}
        variant="detail"
        color={isOwn ? 'onPrimary' : 'secondaryText'}
        numberOfLines={1}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  quote: {
    minHeight: sizes.control,
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card - spacing.xs,
    borderTopStartRadius: spacing.xs,
    borderBottomStartRadius: spacing.xs,
    borderStartWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  ownQuote: { borderColor: colors.onPrimary, backgroundColor: getWashColor(colors.onPrimary) },
  shrink: { flexShrink: 1 },
}));
