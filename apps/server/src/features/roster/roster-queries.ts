/** Reads an assignment's roster in a fixed number of queries. */
import { and, eq, gt } from 'drizzle-orm';
import type { RosterEntry } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { extensions, type AssignmentRow } from '../assignments/tables';
import { findMarks } from '../marks/mark-queries';
import { marks } from '../marks/tables';
import { findSubmissions, presentSubmissionVersion } from '../submissions/submission-queries';
import { submissions } from '../submissions/tables';
import { isCurrentStudent, type RoomStudent } from './room-students';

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

/** Lists, by name, the current ones of `students` and the former ones who submitted. */
export async function listRoster(
  executor: Executor,
  { id, deadline }: AssignmentRow,
  students: RoomStudent[]
): Promise<RosterEntry[]> {
  const entries = new Map(students.map(student => [student.studentId, createEmptyEntry(student)]));

  for (const record of await findSubmissions(executor, eq(submissions.assignmentId, id))) {
    entries.get(record.studentId)?.versions.push(presentSubmissionVersion(record));
  }
  for (const { studentId, state, mark } of await findMarks(executor, eq(marks.assignmentId, id))) {
    const entry = entries.get(studentId);
    if (entry) entry[state === 'draft' ? 'draftMark' : 'returnedMark'] = mark;
  }
  const effectiveExtensions = await executor
    .select()
    .from(extensions)
    .where(and(eq(extensions.assignmentId, id), gt(extensions.deadline, deadline)));
  for (const extension of effectiveExtensions) {
    const entry = entries.get(extension.studentId);
    if (entry) entry.extendedDeadline = extension.deadline.toISOString();
  }

  return [...entries.values()]
    .filter(entry => isCurrentStudent(entry) || entry.versions.length > 0)
    .sort((first, second) => nameCollator.compare(first.displayName, second.displayName));
}
