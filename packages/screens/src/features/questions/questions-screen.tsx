/** The open questions, most wanted first, and the answered ones as the course's FAQ. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { RouteProps } from '../../navigation/routes';
import {
  Card,
  Column,
  Divider,
  EmptyState,
  Icon,
  QueryPlaceholder,
  Row,
  Screen,
  SegmentedControl,
  useContentStyle,
} from '../../ui';
import { MessageExcerpt } from '../chat/message-excerpt';
import { RoomGate, useRoomSelector } from '../rooms/room-gate';
import { MyVotesProvider } from './my-votes';
import { QuestionVotes } from './question-votes';
import { useQuestions, type QuestionThread } from './use-questions';

const TABS = ['open', 'answered'] as const;
const MAX_LINE_COUNT = 8;

const QuestionCard = memo(function QuestionCard({ message, answer }: QuestionThread): ReactNode {
  return (
    <Card testID="question-card">
      <Column>
        <MessageExcerpt message={message} numberOfLines={MAX_LINE_COUNT} />
        <Row>{!message.question?.answerId && <QuestionVotes message={message} />}</Row>
      </Column>
      {answer && (
        <>
          <Divider />
          <Row gap="md">
            <Icon source={CircleCheck} color="success" />
            <Column fill>
              <MessageExcerpt message={answer} numberOfLines={MAX_LINE_COUNT} />
            </Column>
          </Row>
        </>
      )}
    </Card>
  );
});

function Questions(): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const roomTitle = useRoomSelector(room => room.title);
  const query = useQuestions();
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  return (
    <Screen title={t('questions.title')} subtitle={roomTitle}>
      <FlatList
        data={query.data?.filter(
          ({ message }) => Boolean(message.question?.answerId) === (tab === 'answered')
        )}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => <QuestionCard {...item} />}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <SegmentedControl
            label={t('questions.title')}
            choices={TABS.map(value => ({ value, label: t(`questions.tabs.${value}.title`) }))}
            value={tab}
            onChange={setTab}
          />
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={CircleQuestionMark}
              title={t(`questions.tabs.${tab}.empty`)}
              description={t(`questions.tabs.${tab}.emptyHint`)}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
      />
    </Screen>
  );
}

export function QuestionsScreen({ route }: RouteProps<'Questions'>): ReactNode {
  return (
    <RoomGate roomId={route.params.roomId}>
      <MyVotesProvider>
        <Questions />
      </MyVotesProvider>
    </RoomGate>
  );
}
