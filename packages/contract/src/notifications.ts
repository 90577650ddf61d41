/** What the server notifies people of. Each device words it in its own language. */

export const PLATFORMS = ['android', 'ios', 'web'] as const;

interface AssignmentSubject {
  assignmentId: string;
  assignmentTitle: string;
}

export type AppNotification = { roomId: string; roomTitle: string } & (
  | ({ kind: 'reminder'; deadline: string; isFromTeacher: boolean } & AssignmentSubject)
  | ({ kind: 'mark' } & AssignmentSubject)
  /** A question was answered; `seq` is the answer's. */
  | { kind: 'answer'; seq: number }
  /** A message was reported to the room's owner. */
  | { kind: 'report' }
);
