/** Notice ids are paths, so that one prefix addresses all the notices of a screen. */
import type { NotificationTarget } from '@halaqa/contract';

export function buildNoticeIdPrefix(target: NotificationTarget): string {
  if (target.screen === 'rooms') return 'rooms/';
  const subject = target.screen === 'assignment' ? target.assignmentId : target.screen;
  return `${target.roomId}/${subject}/`;
}

/** The trailing slash keeps one id from being the prefix of another. */
export function buildNoticeId(target: NotificationTarget, name: string): string {
  return `${buildNoticeIdPrefix(target)}${name}/`;
}
