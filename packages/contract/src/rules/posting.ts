/** Who may post and submit in a room. The server enforces it and the screens explain it. */
import type { MemberStatus } from '../members';

export interface Participation {
  status: MemberStatus;
  isOwner: boolean;
  teacherOnly: boolean;
  archived: boolean;
}

export type Restriction = 'archived' | 'suspended' | 'teacher_only';

export function findSubmittingRestriction(participation: Participation): Restriction | null {
  if (participation.archived) return 'archived';
  return participation.status === 'suspended' ? 'suspended' : null;
}

export function findPostingRestriction(participation: Participation): Restriction | null {
  const isTeacherOnly = participation.teacherOnly && !participation.isOwner;
  return findSubmittingRestriction(participation) ?? (isTeacherOnly ? 'teacher_only' : null);
}
