/** Asks before every draft mark of an assignment goes to its student. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markEndpoints, type Assignment } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { ConfirmSheet, useToast } from '../../ui';
import { useRosterRefresh } from './use-roster';

interface ReturnMarksSheetProps {
  assignment: Assignment;
  draftCount: number;
  onClose: () => void;
}

export function ReturnMarksSheet({
  assignment,
  draftCount,
  onClose,
}: ReturnMarksSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const showToast = useToast();
  const refreshRoster = useRosterRefresh(assignment);

  async function returnMarks(): Promise<void> {
    const params = { assignmentId: assignment.id };
    const { returnedCount } = await api.call(markEndpoints.returnMarks, { params, body: {} });
    refreshRoster();
    showToast({ text: t('marks.returned', { count: returnedCount }) });
  }

  return (
    <ConfirmSheet
      title={t('marks.returnTitle')}
      message={t('marks.returnMessage')}
      confirmLabel={t('marks.returnAll', { draftCount })}
      onConfirm={returnMarks}
      onClose={onClose}
    />
  );
}
