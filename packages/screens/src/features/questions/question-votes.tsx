/** An open question's "Me too" button, or only the count for those who cannot vote. */
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@halaqa/contract';
import { AppText, createStyles, Icon, Row, Touchable } from '../../ui';
import { useActionCheck } from '../chat/message-hooks';
import { useMyVote } from './my-votes';

export function QuestionVotes({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAllowed = useActionCheck(message);
  const { hasVoted, toggleVote } = useMyVote(message);
  const count = message.question?.voteCount ?? 0;

  if (!isAllowed('vote')) {
    if (count === 0) return null;
    return (
      <AppText variant="caption" color="secondaryText">
        {t('questions.voteCount', { count })}
      </AppText>
    );
  }
  const color = hasVoted ? 'onPrimary' : 'primary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={hasVoted}
      aria-busy={toggleVote.isPending}
      onPress={() => toggleVote.run()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.capsule, hasVoted && styles.voted]}>
        <Icon source={Hand} size="small" color={color} />
        <AppText variant="label" color={color}>
          {count > 0 ? `${t('questions.meToo')} · ${count}` : t('questions.meToo')}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  capsule: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  voted: { backgroundColor: colors.primary },
}));
