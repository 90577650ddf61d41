/** What the teacher does for the whole class: download, remind, return marks and export. */
import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  markEndpoints,
  needsReminder,
  rosterEndpoints,
  type Assignment,
  type RosterEntry,
} from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { ConfirmSheet, ListRow, Section, useToast } from '../../ui';
import { GradebookRow } from '../gradebook/gradebook-row';
import { useParticipation } from '../rooms/room-gate';
import { DownloadAll } from '../submissions/download-all';
import { useRosterRefresh } from './use-roster';

interface RosterActionsProps {
  assignment: Assignment;
  entries: RosterEntry[];
}

export function RosterActions({ assignment, entries }: RosterActionsProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const showToast = useToast();
  const refreshRoster = useRosterRefresh(assignment);
  const [isConfirmingReturn, setIsConfirmingReturn] = useState(false);
  const canReachStudents = !useParticipation().archived && assignment.published;
  const params = { assignmentId: assignment.id };
  const missingCount = entries.filter(needsReminder).length;
  const draftCount = entries.filter(entry => entry.draftMark).length;

  const remind = useAction(async () => {
    const { remindedCount } = await api.call(rosterEndpoints.remindMissingStudents, { params });
    showToast({ text: t('roster.reminded', { count: remindedCount }) });
  });

  async function returnMarks(): Promise<void> {
    const { returnedCount } = await api.call(markEndpoints.returnMarks, { params, body: {} });
    refreshRoster();
    showToast({ text: t('marks.returned', { count: returnedCount }) });
  }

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
            onPress={() => setIsConfirmingReturn(true)}
          />
        )}
        <GradebookRow assignment={assignment} />
      </Section>
      {isConfirmingReturn && (
        <ConfirmSheet
          title={t('marks.returnTitle')}
          message={t('marks.returnMessage')}
          confirmLabel={t('marks.returnAll', { draftCount })}
          onConfirm={returnMarks}
          onClose={() => setIsConfirmingReturn(false)}
        />
      )}
    </>
  );
}
