/** What the teacher does for the whole class: download, remind, return marks and export. */
import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  needsReminder,
  rosterEndpoints,
  type Assignment,
  type RosterEntry,
} from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { ListRow, Section, useToast } from '../../ui';
import { GradebookRow } from '../gradebook/gradebook-row';
import { useParticipation } from '../rooms/room-gate';
import { DownloadAll } from '../submissions/download-all';

interface RosterActionsProps {
  assignment: Assignment;
  entries: RosterEntry[];
  draftCount: number;
  onReturnMarks: () => void;
}

export function RosterActions({
  assignment,
  entries,
  draftCount,
  onReturnMarks,
}: RosterActionsProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const showToast = useToast();
  const canReachStudents = !useParticipation().archived && assignment.published;
  const params = { assignmentId: assignment.id };
  const missingCount = entries.filter(needsReminder).length;

  const remind = useAction(async () => {
    const { remindedCount } = await api.call(rosterEndpoints.remindMissingStudents, { params });
    showToast({ text: t('roster.reminded', { count: remindedCount }) });
  });

  return (
    <>
      <DownloadAll assignment={assignment} entries={entries} />
      <Section>
        {canReachStudents && missingCount > 0 && (
          <ListRow
            icon={BellRing}
            title={t('roster.remind', { missingCount })}
            onPress={remind.run}
          />
        )}
        {canReachStudents && draftCount > 0 && (
          <ListRow
            icon={CheckCheck}
            title={t('marks.returnAll', { draftCount })}
            onPress={onReturnMarks}
          />
        )}
        <GradebookRow assignment={assignment} />
      </Section>
    </>
  );
}
