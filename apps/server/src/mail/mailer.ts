/** The interface to outgoing mail. */
import type { Language } from '@halaqa/contract';

export interface Mail {
  to: string;
  replyTo?: string;
  language: Language;
  subject: string;
  /** Plain text. The mailer escapes it for the HTML part. */
  paragraphs: string[];
  links?: { label: string; url: string }[];
  headers?: Record<string, string>;
  attachments?: { fileName: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}
