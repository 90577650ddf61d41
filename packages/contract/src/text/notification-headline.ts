import type { Translator } from '@halaqa/locales';
import type { AppNotification } from '../notifications';

/** Says in one line what happened. Devices and mail use the same words. */
export function describeNotification(t: Translator, notification: AppNotification): string {
  switch (notification.kind) {
    case 'alert':
      return t(`alerts.presets.${notification.preset}`);
    case 'assignment':
      return notification.otherTitles.length > 0
        ? t('notifications.newAssignments', { count: notification.otherTitles.length + 1 })
        : t('notifications.newAssignment', { title: notification.assignmentTitle });
    case 'reminder':
      return notification.isFromTeacher
        ? t('notifications.teacherReminder', { title: notification.assignmentTitle })
        : t('notifications.reminder', { title: notification.assignmentTitle });
    case 'mark':
      return t('notifications.mark', { title: notification.assignmentTitle });
    case 'answer':
      return t('notifications.answer');
    case 'report':
      return t('notifications.report');
  }
}
