/** One student's work, extension and mark, with next and previous for going down the roster. */
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentMark, type Assignment, type RosterEntry } from '@halaqa/contract';
import { useAppNavigation, type AccountRoutes, type RouteProps } from '../../navigation/routes';
import { EmptyState, QueryPlaceholder, Screen, ScreenScroll } from '../../ui';
import { AssignmentGate } from '../assignments/assignment-gate';
import { OwnerGate } from '../rooms/owner-gate';
import { useParticipation } from '../rooms/room-gate';
import { ExtensionRow } from '../roster/extension-row';
import { filterRoster } from '../roster/roster-filters';
import { MarkTags, SubmissionTags } from '../roster/roster-tags';
import { useRoster } from '../roster/use-roster';
import { SubmissionVersions } from '../submissions/submission-versions';
import { MarkForm } from './mark-form';
import { MarkSummary, ResubmissionNotice } from './mark-summary';
import { StudentPager } from './student-pager';
import { useMarkEditor } from './use-mark-editor';

interface StudentWorkProps {
  assignment: Assignment;
  entry: RosterEntry;
  studentIds: string[];
}

function StudentWork({ assignment, entry, studentIds }: StudentWorkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { archived } = useParticipation();
  const editor = useMarkEditor(assignment, entry);
  const { maxPoints } = assignment;
  const mark = getCurrentMark(entry);
  const [latest] = entry.versions;
  const extensionRow = <ExtensionRow assignment={assignment} entry={entry} />;
  return (
    <>
      <ScreenScroll>
        <SubmissionTags entry={entry}>
          <MarkTags entry={entry} maxPoints={maxPoints} />
        </SubmissionTags>
        <ResubmissionNotice mark={mark} latest={latest} />
        <SubmissionVersions entry={entry} />
        {archived ? (
          mark && <MarkSummary title={t('marks.mark')} mark={mark} maxPoints={maxPoints} />
        ) : (
          <>
            {!latest && extensionRow}
            <MarkForm editor={editor} entry={entry} maxPoints={maxPoints} />
            {latest && extensionRow}
          </>
        )}
      </ScreenScroll>
      <StudentPager
        studentIds={studentIds}
        currentId={entry.studentId}
        onSelect={studentId => editor.saveBeforeLeaving(() => navigation.setParams({ studentId }))}
      />
    </>
  );
}

/** Keeps the first `studentIds`, so that marking a student does not drop them from the sequence. */
function StudentSequence({ studentIds, ...props }: StudentWorkProps): ReactNode {
  const [initialIds] = useState(studentIds);
  return <StudentWork key={props.entry.studentId} {...props} studentIds={initialIds} />;
}

function Marking({
  assignment,
  studentId,
  filter = 'all',
}: AccountRoutes['Marking'] & { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const query = useRoster(assignment);
  const entries = query.data?.items ?? [];
  const entry = entries.find(candidate => candidate.studentId === studentId);
  const matches = new Set([...filterRoster(entries, filter), entry]);
  const studentIds = entries.filter(other => matches.has(other)).map(other => other.studentId);
  return (
    <Screen title={entry?.displayName ?? t('roster.title')} subtitle={assignment.title}>
      {entry && <StudentSequence assignment={assignment} entry={entry} studentIds={studentIds} />}
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && !entry && <EmptyState icon={UserRoundX} title={t('roster.unknownStudent')} />}
    </Screen>
  );
}

export function MarkingScreen({ route: { params } }: RouteProps<'Marking'>): ReactNode {
  return (
    <OwnerGate roomId={params.roomId}>
      <AssignmentGate {...params}>
        {assignment => <Marking {...params} assignment={assignment} />}
      </AssignmentGate>
    </OwnerGate>
  );
}
