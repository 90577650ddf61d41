/** Shows the teacher which submissions are in Moodle, those that are not first. */
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { RouteProps } from '../../navigation/routes';
import { Card, EmptyState, QueryPlaceholder, Screen, useContentStyle } from '../../ui';
import { AssignmentGate } from '../assignments/assignment-gate';
import { HandInStatus } from './hand-in-status';
import { useMoodleAssignment } from './moodle-queries';

const STATE_ORDER = ['not_in_moodle', 'waiting', 'in_moodle'];

function HandInList({ assignmentId }: { assignmentId: string }): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const query = useMoodleAssignment(assignmentId);
  if (!query.data) return <QueryPlaceholder query={query} />;
  const handIns = query.data.assignment?.handIns ?? [];
  return (
    <FlatList
      data={STATE_ORDER.flatMap(state => handIns.filter(handIn => handIn.state === state))}
      keyExtractor={handIn => handIn.studentId}
      contentContainerStyle={contentStyle}
      renderItem={({ item }) => (
        <Card>
          <HandInStatus handIn={item} />
        </Card>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={ClipboardCheck}
          title={t('moodleHandIn.empty')}
          description={t('moodleHandIn.emptyHint')}
        />
      }
    />
  );
}

export function HandInsScreen({ route }: RouteProps<'MoodleHandIns'>): ReactNode {
  const { t } = useTranslation();
  return (
    <AssignmentGate {...route.params}>
      {assignment => (
        <Screen title={t('moodleHandIn.listTitle')} subtitle={assignment.title}>
          <HandInList assignmentId={assignment.id} />
        </Screen>
      )}
    </AssignmentGate>
  );
}
