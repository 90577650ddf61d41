/** Writes the gradebook: one row per student and assignment, in the teacher's language. */
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { DateTime } from 'luxon';
import {
  getCurrentMark,
  getMarkingStatus,
  type Language,
  type MarkingStatus,
  type RosterEntry,
} from '@halaqa/contract';
import { getTranslator, type Translator } from '@halaqa/locales';
import type { Executor } from '../../db/database';
import type { AssignmentRow } from '../assignments/tables';
import { listRoomStudents } from '../roster/room-students';
import { loadRosters } from '../roster/roster-queries';

const COLUMNS = [
  'name',
  'email',
  'assignment',
  'status',
  'time',
  'late',
  'mark',
  'maxPoints',
  'markStatus',
  'comment',
] as const;

type GradebookRow = Record<(typeof COLUMNS)[number], string | number | null | undefined>;

export interface GradebookFormat {
  language: Language;
  timeZone: string;
}

type CellTexts = Record<'submitted' | 'missing' | 'yes' | 'no' | MarkingStatus, string>;

/** Called once per file, because a translation costs more than the rest of a row. */
function translateCellTexts(t: Translator): CellTexts {
  return {
    submitted: t('submissions.submitted'),
    missing: t('roster.statuses.missing'),
    yes: t('gradebook.yes'),
    no: t('gradebook.no'),
    unmarked: t('marks.statuses.unmarked'),
    resubmitted: t('marks.statuses.resubmitted'),
    draft: t('marks.statuses.draft'),
    returned: t('marks.statuses.returned'),
  };
}

function buildRow(
  assignment: AssignmentRow,
  entry: RosterEntry,
  texts: CellTexts,
  timeZone: string
): Omit<GradebookRow, 'email'> {
  const [latest] = entry.versions;
  const mark = getCurrentMark(entry);
  const markingStatus = getMarkingStatus(entry);
  const submittedAt = latest && DateTime.fromISO(latest.submittedAt, { zone: timeZone });
  return {
    name: entry.displayName,
    assignment: assignment.title,
    status: latest ? texts.submitted : texts.missing,
    time: submittedAt?.toFormat('yyyy-MM-dd HH:mm:ss', { locale: 'en-US' }),
    late: latest && (latest.late ? texts.yes : texts.no),
    mark: mark?.points,
    maxPoints: assignment.maxPoints,
    markStatus: markingStatus && texts[markingStatus],
    comment: mark?.comment,
  };
}

export async function buildGradebookCsv(
  executor: Executor,
  roomId: string,
  assignments: AssignmentRow[],
  format: GradebookFormat
): Promise<Buffer> {
  const t = getTranslator(format.language);
  const students = await listRoomStudents(executor, roomId);
  const emailsById = new Map(students.map(student => [student.studentId, student.email]));
  const assignmentIds = assignments.map(assignment => assignment.id);
  const getRoster = await loadRosters(executor, assignmentIds, students);
  const texts = translateCellTexts(t);
  const rows: GradebookRow[] = [];
  for (const assignment of assignments) {
    for (const entry of getRoster(assignment.id)) {
      const email = emailsById.get(entry.studentId);
      rows.push({ email, ...buildRow(assignment, entry, texts, format.timeZone) });
    }
    // A large class has thousands of rows, which must not hold up the chat.
    await yieldToEventLoop();
  }
  const csv = stringify(rows, {
    columns: COLUMNS.map(key => ({
      key,
      header: t(`gradebook.columns.${key}`, { timeZone: format.timeZone }),
    })),
    header: true,
    // Excel reads a CSV as UTF-8 only if it starts with a byte order mark.
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
  return Buffer.from(csv);
}
