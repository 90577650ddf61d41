/** Which notifications are mailed, and how the mail reads in the recipient's language. */
import { DateTime } from 'luxon';
import {
  buildTargetPath,
  describeNotification,
  getNotificationTarget,
  type AlertPreset,
  type AppNotification,
  type Language,
} from '@halaqa/contract';
import { getTranslator, type Translator } from '@halaqa/locales';
import type { ServerContext } from '../../context';
import type { Mail } from '../../mail/mailer';
import { buildUnsubscribeUrl } from './mail-preference';

const MAILED_KINDS = ['alert', 'assignment', 'reminder', 'mark'] as const;
const MAILED_PRESETS: AlertPreset[] = ['deadline_reminder', 'session_starting'];

export type MailedNotification = Extract<AppNotification, { kind: (typeof MAILED_KINDS)[number] }>;

export interface MailRecipient {
  userId: string;
  email: string;
  language: Language;
  timeZone: string;
  /** The recipient's current deadline, if the mail is about an assignment. */
  deadline?: Date;
}

export function isMailed(notification: AppNotification): notification is MailedNotification {
  if (notification.kind === 'alert') return MAILED_PRESETS.includes(notification.preset);
  return MAILED_KINDS.some(kind => kind === notification.kind);
}

function listDetails(
  t: Translator,
  { deadline, language, timeZone }: MailRecipient,
  notification: MailedNotification
): string[] {
  if (notification.kind === 'alert') return notification.note ? [notification.note] : [];
  if (notification.kind === 'assignment' && notification.otherTitles.length > 0) {
    return [[notification.assignmentTitle, ...notification.otherTitles].join('\n')];
  }
  if (notification.kind === 'mark' || !deadline) return [];
  const time = DateTime.fromJSDate(deadline, { zone: timeZone })
    .reconfigure({ locale: language, numberingSystem: 'latn', outputCalendar: 'gregory' })
    .toLocaleString({ ...DateTime.DATETIME_HUGE, timeZoneName: 'shortOffset' });
  return [t('notifications.due', { time })];
}

export function composeMail(
  context: ServerContext,
  recipient: MailRecipient,
  notification: MailedNotification
): Mail {
  const t = getTranslator(recipient.language);
  const headline = describeNotification(t, notification);
  const appUrl = context.settings.PUBLIC_URL + buildTargetPath(getNotificationTarget(notification));
  const unsubscribeUrl = buildUnsubscribeUrl(context, recipient.userId);
  return {
    to: recipient.email,
    language: recipient.language,
    subject: t('notifications.mail.subject', { headline, room: notification.roomTitle }),
    paragraphs: [
      headline,
      ...listDetails(t, recipient, notification),
      t('notifications.mail.room', { room: notification.roomTitle }),
    ],
    links: [
      { label: t('notifications.mail.open'), url: appUrl },
      { label: t('notifications.mail.unsubscribe'), url: unsubscribeUrl },
    ],
    headers: {
      'Auto-Submitted': 'auto-generated',
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
