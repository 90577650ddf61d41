/** The subsets of a roster that the teacher can list. */
import { getMarkingStatus, getSubmissionStatus, type RosterEntry } from '@halaqa/contract';

export const ROSTER_FILTERS = ['all', 'on_time', 'late', 'missing', 'unmarked'] as const;
export type RosterFilter = (typeof ROSTER_FILTERS)[number];

function needsMarking(entry: RosterEntry): boolean {
  const status = getMarkingStatus(entry);
  return status === 'unmarked' || status === 'resubmitted';
}

export function filterRoster(entries: RosterEntry[], filter: RosterFilter): RosterEntry[] {
  if (filter === 'all') return entries;
  if (filter === 'unmarked') return entries.filter(needsMarking);
  return entries.filter(entry => getSubmissionStatus(entry) === filter);
}
