/** Reads the assignments that may be imported, with copies of their handouts. */
import { LIMITS, type MoodleFileLimits } from '@halaqa/contract';
import * as moodle from '@halaqa/moodle';
import type { ServerContext } from '../../context';
import { copyHandouts } from './handout-copies';
import { fitName, fitText } from './imported-text';
import { findClassDates, listClassAssignments, type CourseView } from './student-view';
import type { MoodleImportRow } from './tables';

export type IncomingAssignment = Pick<
  MoodleImportRow,
  'moodleAssignmentId' | 'snapshot' | 'handouts'
>;

/** Returns null for an assignment that must be handed in on Moodle itself. */
export async function resolveFileLimits(
  site: moodle.MoodleSite,
  { fileLimits, isGroupWork, isTimed }: moodle.Assignment
): Promise<MoodleFileLimits | null> {
  if (!fileLimits || isGroupWork || isTimed) return null;
  const { types, ...limits } = fileLimits;
  return { ...limits, extensions: await moodle.resolveExtensions(site, types) };
}

export async function readAssignments(
  context: ServerContext,
  view: CourseView,
  previousImports: MoodleImportRow[]
): Promise<IncomingAssignment[]> {
  const { session, nowMs } = view;
  const incoming: IncomingAssignment[] = [];
  for (const candidate of await listClassAssignments(view)) {
    const { assignment } = candidate;
    const previous = previousImports.find(row => row.moodleAssignmentId === assignment.id);
    const { dates, datesKey } = await findClassDates(session, candidate, previous?.snapshot);
    if (nowMs < (dates.opensAtMs ?? 0)) continue;

    // A teacher receives the activity's files even while Moodle withholds them from students.
    const showsActivity = !assignment.isTimed && nowMs < (dates.cutoffAtMs ?? Infinity);
    const texts = [assignment.description, showsActivity ? assignment.activity : ''];
    const files = [
      ...assignment.descriptionFiles,
      ...(showsActivity ? assignment.activityFiles : []),
    ];
    const hasDeadline = dates.dueAtMs !== null || Boolean(previous?.assignmentId);
    incoming.push({
      moodleAssignmentId: assignment.id,
      handouts: hasDeadline ? await copyHandouts(context, session, files, previous?.handouts) : {},
      snapshot: {
        title: fitName(assignment.name, LIMITS.assignmentTitleLength.max),
        instructions: fitText(texts.join('\n\n'), LIMITS.instructionsLength.max),
        courseLink: assignment.url,
        maxPoints: assignment.maxPoints,
        dates,
        datesKey,
        fileLimits: await resolveFileLimits(session, assignment),
        statement: assignment.statement,
      },
    });
  }
  return incoming;
}
