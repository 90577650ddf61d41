/** Infers, with a teacher's token, which assignments and dates a course's students have. */
import * as moodle from '@halaqa/moodle';
import type { UserSession } from './moodle-access';
import type { ImportSnapshot } from './tables';

const DATE_SAMPLE_SIZE = 5;

/** A course as its teacher sees it at one instant. */
export interface CourseView {
  session: UserSession;
  courseId: number;
  /** Holds only the modules that show no restriction. */
  sectionIdByModule: Map<number, number>;
  nowMs: number;
}

export interface ClassAssignment {
  assignment: moodle.Assignment;
  participantIds: number[];
}

/** Lists the assignments that show no restriction and that have the whole class as participants. */
export async function listClassAssignments(view: CourseView): Promise<ClassAssignment[]> {
  const { session, courseId, sectionIdByModule } = view;
  if (sectionIdByModule.size === 0) return [];
  const assignments = await moodle.listAssignments(session, courseId);
  const roster = await moodle.getRoster(session, courseId);

  const participantIdsByScope = new Map<string, number[] | null>();
  const candidates = [];
  for (const assignment of assignments) {
    const sectionId = sectionIdByModule.get(assignment.moduleId);
    if (sectionId === undefined) continue;
    // An editing teacher has seen each module's own restrictions, so one call covers a section.
    const scope = roster.hasOnlyActiveStudents
      ? `section ${sectionId}`
      : `assignment ${assignment.id}`;
    const participantIds =
      participantIdsByScope.get(scope) ??
      (await moodle.catchRefusal(moodle.listParticipantIds(session, assignment.id)));
    participantIdsByScope.set(scope, participantIds);
    candidates.push({ assignment, participantIds });
  }

  const classSize = roster.hasOnlyActiveStudents
    ? roster.users.length
    : Math.max(...candidates.map(({ participantIds }) => participantIds?.length ?? 0));
  return candidates
    .filter(({ participantIds }) => !participantIds || participantIds.length >= classSize)
    .map(({ assignment, participantIds }) => ({
      assignment,
      participantIds: participantIds ?? [],
    }));
}

/** The first of the most frequent values wins a tie. */
function findMostFrequent(values: (number | null)[]): number | null {
  const counts = values.map(value => values.filter(other => other === value).length);
  return values[counts.indexOf(Math.max(...counts))] ?? null;
}

/**
 * A teacher's own dates include the overrides of the teacher's groups, so a sample of students
 * decides. The sample is read again only when `previous.datesKey` no longer matches.
 */
export async function findClassDates(
  session: UserSession,
  { assignment, participantIds }: ClassAssignment,
  previous: ImportSnapshot | undefined
): Promise<Pick<ImportSnapshot, 'dates' | 'datesKey'>> {
  const step = Math.ceil(participantIds.length / DATE_SAMPLE_SIZE);
  const sampleIds = participantIds.filter((_id, index) => index % step === 0);
  const datesKey = JSON.stringify([assignment.modifiedAtMs, assignment.dates, sampleIds]);
  if (previous?.datesKey === datesKey) return { dates: previous.dates, datesKey };

  const responses = await Promise.all(
    sampleIds.map(id => moodle.catchRefusal(moodle.getStudentDates(session, assignment.id, id)))
  );
  const samples = [...responses.filter(response => response !== null), assignment.dates];
  const dates = {
    opensAtMs: Math.max(...samples.map(sample => sample.opensAtMs ?? 0)) || null,
    dueAtMs: findMostFrequent(samples.map(sample => sample.dueAtMs)),
    cutoffAtMs: findMostFrequent(samples.map(sample => sample.cutoffAtMs)),
  };
  return { dates, datesKey };
}
