/** Reads the rosters of assignments in a fixed number of queries. */
import { and, eq, getTableColumns, gt, inArray } from 'drizzle-orm';
import type { RosterEntry } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { assignments, extensions, type AssignmentRow } from '../assignments/tables';
import { findMarks } from '../marks/mark-queries';
import { marks } from '../marks/tables';
import { findSubmissions, presentSubmissionVersion } from '../submissions/submission-queries';
import { submissions } from '../submissions/tables';
import { isCurrentStudent, type RoomStudent, type StudentReference } from './room-students';

const nameCollator = new Intl.Collator('ar', { numeric: true });

function createEmptyEntry(student: RoomStudent): RosterEntry {
  const { studentId, displayName, fileStem, memberStatus } = student;
  return {
    studentId,
    displayName,
    fileStem,
    memberStatus,
    extendedDeadline: null,
    versions: [],
    draftMark: null,
    returnedMark: null,
  };
}

/** Each roster lists, by name, the current ones of `students` and the former ones who submitted. */
export async function loadRosters(
  executor: Executor,
  assignmentIds: string[],
  students: RoomStudent[]
): Promise<(assignmentId: string) => RosterEntry[]> {
  const sortedStudents = [...students].sort((first, second) =>
    nameCollator.compare(first.displayName, second.displayName)
  );
  const createRoster = (): Map<string, RosterEntry> =>
    new Map(sortedStudents.map(student => [student.studentId, createEmptyEntry(student)]));
  const rosters = new Map(assignmentIds.map(id => [id, createRoster()]));
  const findEntry = ({ assignmentId, studentId }: StudentReference): RosterEntry | undefined =>
    rosters.get(assignmentId)?.get(studentId);

  const versions = await findSubmissions(
    executor,
    inArray(submissions.assignmentId, assignmentIds)
  );
  for (const record of versions) findEntry(record)?.versions.push(presentSubmissionVersion(record));
  for (const record of await findMarks(executor, inArray(marks.assignmentId, assignmentIds))) {
    const entry = findEntry(record);
    if (entry) entry[record.state === 'draft' ? 'draftMark' : 'returnedMark'] = record.mark;
  }
  const effectiveExtensions = await executor
    .select(getTableColumns(extensions))
    .from(extensions)
    .innerJoin(assignments, eq(assignments.id, extensions.assignmentId))
    .where(
      and(inArray(assignments.id, assignmentIds), gt(extensions.deadline, assignments.deadline))
    );
  for (const extension of effectiveExtensions) {
    const entry = findEntry(extension);
    if (entry) entry.extendedDeadline = extension.deadline.toISOString();
  }

  return assignmentId =>
    [...(rosters.get(assignmentId)?.values() ?? [])].filter(
      entry => isCurrentStudent(entry) || entry.versions.length > 0
    );
}

export async function listRoster(
  executor: Executor,
  { id }: AssignmentRow,
  students: RoomStudent[]
): Promise<RosterEntry[]> {
  const getRoster = await loadRosters(executor, [id], students);
  return getRoster(id);
}
