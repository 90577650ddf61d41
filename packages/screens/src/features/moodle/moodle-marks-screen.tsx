/** Previews what sending the returned marks would change in Moodle's gradebook, and sends them. */
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { queryTags } from '@halaqa/client';
import { moodleAssignmentEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import type { RouteProps } from '../../navigation/routes';
import {
  Button,
  createStyles,
  EmptyState,
  Notice,
  QueryPlaceholder,
  Screen,
  useContentStyle,
} from '../../ui';
import { AssignmentGate } from '../assignments/assignment-gate';
import { OwnerGate } from '../rooms/owner-gate';
import { isSendable, MarkPreviewRow } from './mark-preview-row';
import { MoodleAccountGate } from './moodle-account-gate';
import { useMoodleAssignment } from './moodle-queries';
import { OpenInMoodleButton } from './open-in-moodle-button';

/** The preview reads the gradebook once per student. */
const PREVIEW_TIMEOUT_MS = 110_000;

function MarkPreviewList({ assignmentId }: { assignmentId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { api } = useAccount();
  const url = useMoodleAssignment(assignmentId).data?.assignment?.url;
  const params = { assignmentId };
  const query = useEndpointQuery(
    moodleAssignmentEndpoints.previewMarks,
    { params },
    { tags: [queryTags.moodleMarks(assignmentId)], timeoutMs: PREVIEW_TIMEOUT_MS }
  );
  const items = query.data?.items.filter(isSendable) ?? [];
  const send = useAction(async () => {
    await api.call(moodleAssignmentEndpoints.sendMarks, { params, body: { items } });
    query.refetch();
  });

  if (!query.data || query.error) return <QueryPlaceholder query={query} />;
  if (query.data.obstacle) {
    return (
      <EmptyState
        icon={GraduationCap}
        title={t('moodleMarks.markedInMoodle')}
        description={t(`moodleMarks.obstacles.${query.data.obstacle}`)}
      >
        {url !== undefined && <OpenInMoodleButton url={url} />}
      </EmptyState>
    );
  }
  return (
    <>
      <FlatList
        data={query.data.items}
        keyExtractor={item => item.studentId}
        renderItem={({ item }) => <MarkPreviewRow item={item} />}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={
          query.data.acceptsComments ? null : (
            <Notice tone="warning" text={t('moodleMarks.commentsOff')} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={GraduationCap}
            title={t('moodleMarks.empty')}
            description={t('moodleMarks.emptyHint')}
          />
        }
      />
      {items.length > 0 && (
        <View style={[contentStyle, styles.footer]}>
          <Button
            label={t('moodleMarks.send', { count: items.length })}
            isPending={send.isPending || query.isFetching}
            onPress={send.run}
          />
        </View>
      )}
    </>
  );
}

export function MoodleMarksScreen({ route }: RouteProps<'MoodleMarks'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerGate roomId={route.params.roomId}>
      <AssignmentGate {...route.params}>
        {assignment => (
          <Screen title={t('moodleMarks.title')} subtitle={assignment.title}>
            <MoodleAccountGate explanation={t('moodleMarks.needsAccount')}>
              <MarkPreviewList assignmentId={assignment.id} />
            </MoodleAccountGate>
          </Screen>
        )}
      </AssignmentGate>
    </OwnerGate>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
  footer: { flexGrow: 0 },
}));
