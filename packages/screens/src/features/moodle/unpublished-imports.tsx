/** The assignments from Moodle that only the room's owner can see so far. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '@halaqa/contract';
import { useFormatters } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, Column, createStyles, ListRow, Row, Section, UserText } from '../../ui';
import { useParticipation, useRoomContent } from '../rooms/room-gate';
import { useMoodleLink } from './moodle-queries';
import { PublishButton } from './publish-button';
import { UndatedImportRow } from './undated-import-row';

interface UnpublishedRowProps {
  assignment: Assignment;
  isHidden: boolean;
  canPublish: boolean;
}

function UnpublishedRow({ assignment, isHidden, canPublish }: UnpublishedRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const { id: assignmentId, roomId, title, deadline } = assignment;
  return (
    <Row gap="xxs" style={useStyles().row}>
      <Column fill>
        <ListRow
          title={<UserText text={title} variant="bodyStrong" />}
          description={isHidden ? t('moodle.hiddenInMoodle') : formatDateTime(deadline)}
          onPress={() => navigation.navigate('AssignmentDetail', { roomId, assignmentId })}
        />
      </Column>
      {canPublish && (
        <PublishButton
          variant="secondary"
          aria-label={`${t('moodle.publish')}: ${title}`}
          assignmentIds={[assignmentId]}
        />
      )}
    </Row>
  );
}

export function UnpublishedImports(): ReactNode {
  const { t } = useTranslation();
  const { archived } = useParticipation();
  const link = useMoodleLink();
  const unpublished = useRoomContent(content => content.assignments).filter(
    item => !item.published
  );
  const undatedImports = archived ? [] : (link?.undatedImports ?? []);
  const hiddenIds = link?.hiddenAssignmentIds ?? [];
  const publishableIds = unpublished
    .map(({ id }) => id)
    .filter(id => !archived && !hiddenIds.includes(id));
  if (unpublished.length === 0 && undatedImports.length === 0) return null;
  return (
    <Column gap="sm">
      <Section title={t('moodle.unpublished')}>
        {unpublished.map(assignment => (
          <UnpublishedRow
            key={assignment.id}
            assignment={assignment}
            isHidden={hiddenIds.includes(assignment.id)}
            canPublish={publishableIds.includes(assignment.id)}
          />
        ))}
        {undatedImports.map(item => (
          <UndatedImportRow key={item.id} {...item} />
        ))}
      </Section>
      <AppText variant="caption" color="secondaryText">
        {t('moodle.unpublishedHint')}
      </AppText>
      {publishableIds.length > 1 && (
        <PublishButton label={t('moodle.publishAll')} assignmentIds={publishableIds} />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({ row: { paddingEnd: spacing.md } }));
