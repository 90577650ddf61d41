/** Under a question in the chat: its state, then its votes or the way to its answer. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@halaqa/contract';
import { AppText, createStyles, Row, Tag, Touchable } from '../../ui';
import { useChatCommands } from '../chat/chat-commands';
import { useMessage } from '../chat/message-hooks';
import { QuestionVotes } from './question-votes';

function AnswerLink({ answerId }: { answerId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { jumpTo } = useChatCommands();
  const answer = useMessage(answerId);
  return (
    <Touchable disabled={!answer} onPress={() => answer && jumpTo(answer.seq)} style={styles.link}>
      <AppText variant="label" color="primary">
        {t('questions.seeAnswer')}
      </AppText>
    </Touchable>
  );
}

export function QuestionFooter({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const answerId = message.question?.answerId;
  return (
    <Row wrap style={styles.footer}>
      <Tag
        tone={answerId ? 'success' : 'warning'}
        label={answerId ? t('questions.answered') : t('questions.question')}
      />
      {answerId ? <AnswerLink answerId={answerId} /> : <QuestionVotes message={message} />}
    </Row>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  footer: { minHeight: spacing.xxl, alignContent: 'center', rowGap: 0 },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
