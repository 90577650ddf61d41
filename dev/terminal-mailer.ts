/** Prints mail to the terminal in place of sending it. */
import type { Mailer } from '@halaqa/server';

export const terminalMailer: Mailer = {
  send({ to, subject, paragraphs, links = [] }) {
    const lines = [...paragraphs, ...links.map(link => `${link.label}: ${link.url}`)];
    console.log(`\nMail to ${to}: ${subject}\n${lines.map(line => `  ${line}`).join('\n')}\n`);
    return Promise.resolve();
  },
};
