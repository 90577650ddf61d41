/** Sends mail over SMTP, as text with an HTML alternative that carries the writing direction. */
import { html } from 'hono/html';
import { createTransport } from 'nodemailer';
import { getLanguageDirection } from '@halaqa/contract';
import type { Settings } from '../config/settings-schema';
import type { Mail, Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 20_000;

function renderText({ paragraphs, links = [] }: Mail): string {
  return [...paragraphs, ...links.map(link => `${link.label}: ${link.url}`)].join('\n\n');
}

async function renderHtml({ language, paragraphs, links = [] }: Mail): Promise<string> {
  const direction = getLanguageDirection(language);
  const body = await html`
    <div lang="${language}" dir="${direction}" style="font: 16px/1.6 system-ui, sans-serif">
      ${paragraphs.map(text => html`<p style="white-space: pre-line">${text}</p>`)}
      ${links.map(link => html`<p><a href="${link.url}">${link.label}</a></p>`)}
    </div>
  `;
  return body.toString();
}

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({
        from: settings.MAIL_FROM,
        to: mail.to,
        replyTo: mail.replyTo,
        subject: mail.subject,
        headers: mail.headers,
        text: renderText(mail),
        html: await renderHtml(mail),
        attachments: mail.attachments?.map(({ fileName, content }) => ({
          filename: fileName,
          content,
        })),
      });
    },
  };
}
