/** Sorts the assignments of all rooms into the groups of the Due tab. */
import { getOwnDeadline, isLate, type Assignment } from '@halaqa/contract';

const DUE_GROUPS = ['overdue', 'soon', 'later', 'done', 'to_mark', 'open'] as const;
const SOON_WINDOW_MS = 3 * 24 * 3_600_000;

type DueGroup = (typeof DUE_GROUPS)[number];

interface DueSection {
  key: DueGroup;
  data: Assignment[];
}

/** Returns null for an assignment that asks nothing of its reader. */
function findDueGroup(assignment: Assignment, now: Date): DueGroup | null {
  const deadline = getOwnDeadline(assignment);
  if (assignment.mySubmission) return 'done';
  if (assignment.mySubmission === null) {
    if (isLate(now, deadline)) return 'overdue';
    return deadline.getTime() - now.getTime() <= SOON_WINDOW_MS ? 'soon' : 'later';
  }
  if (assignment.unmarkedCount) return 'to_mark';
  const isOwner = assignment.studentCount !== undefined;
  return isOwner && assignment.published && !isLate(now, deadline) ? 'open' : null;
}

/** Omits empty groups. Finished work is listed latest first, the rest earliest first. */
export function groupAssignments(assignments: Assignment[], now: Date): DueSection[] {
  const sorted = [...assignments].sort(
    (first, second) => getOwnDeadline(first).getTime() - getOwnDeadline(second).getTime()
  );
  return DUE_GROUPS.map(key => {
    const data = sorted.filter(assignment => findDueGroup(assignment, now) === key);
    return { key, data: key === 'done' ? data.reverse() : data };
  }).filter(section => section.data.length > 0);
}
