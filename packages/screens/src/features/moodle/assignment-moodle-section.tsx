/** What an imported assignment's overview says about Moodle, with the owner's actions. */
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '@halaqa/contract';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow, Notice, Section } from '../../ui';
import { useParticipation } from '../rooms/room-gate';
import { useMoodleAssignment } from './moodle-queries';
import { PublishButton } from './publish-button';

export function AssignmentMoodleSection({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { archived } = useParticipation();
  const imported = useMoodleAssignment(assignment.id).data?.assignment;
  const params = { roomId: assignment.roomId, assignmentId: assignment.id };
  const isHidden = imported?.isAvailable === false;
  const handIns = imported?.handIns;
  return (
    <>
      {imported?.hasOmittedHandouts && <Notice text={t('moodle.omittedHandouts')} />}
      {isHidden && <Notice tone="warning" text={t('moodle.hiddenInMoodle')} />}
      {!assignment.published && !isHidden && !archived && (
        <PublishButton assignmentIds={[assignment.id]} />
      )}
      {handIns && (assignment.published || handIns.length > 0) && (
        <Section title={t('moodle.title')}>
          <ListRow
            hasChevron
            icon={ClipboardCheck}
            title={t('moodleHandIn.listTitle')}
            description={
              imported.fileLimits
                ? t('moodleHandIn.progress', {
                    sentCount: handIns.filter(({ state }) => state === 'in_moodle').length,
                    totalCount: handIns.length,
                  })
                : t('moodleHandIn.reasons.moodle_only')
            }
            onPress={() => navigation.navigate('MoodleHandIns', params)}
          />
          <ListRow
            hasChevron
            icon={GraduationCap}
            title={t('moodleMarks.title')}
            description={
              imported.waitingMarkCount ? t('moodleMarks.waiting') : t('moodleMarks.hint')
            }
            onPress={() => navigation.navigate('MoodleMarks', params)}
          />
        </Section>
      )}
    </>
  );
}
