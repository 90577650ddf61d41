import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const SUPPORT_EMAIL = 'support@university.test';
const server = await startServerForFile({ settings: { SUPPORT_EMAIL } });
const TICKET = { category: 'bug', message: 'لا يفتح ملف الواجب' };

async function sendTicket(user, fields = {}) {
  const { id } = await user.post('/support', { ...TICKET, ...fields });
  return { id, mail: await server.mailbox.takeMail(SUPPORT_EMAIL) };
}

describe('a support ticket', () => {
  it('is stored', async () => {
    const { id } = await sendTicket(await createUser(server));
    expect(
      await server.query('select category, message from support_tickets where id = $1', [id])
    ).toEqual([TICKET]);
  });

  it("is mailed with its author's address for the reply", async () => {
    const user = await createUser(server);
    const { mail } = await sendTicket(user);
    expect(mail).toMatchObject({
      replyTo: [{ address: user.email }],
      text: expect.stringContaining(TICKET.message),
    });
  });

  it('is stored once when its clientId is repeated', async () => {
    const user = await createUser(server);
    const fields = { clientId: randomUUID(), screenshotId: (await user.upload()).id };
    const [first, second] = await Promise.all([
      sendTicket(user, fields),
      user.post('/support', { ...TICKET, ...fields }),
    ]);
    expect(second.id).toBe(first.id);
  });

  it('keeps markup in the message as text', async () => {
    const { mail } = await sendTicket(await createUser(server), { message: '<b>bold</b>' });
    expect(mail.html).toContain('&lt;b&gt;bold&lt;/b&gt;');
  });

  it('has its screenshot attached', async () => {
    const user = await createUser(server);
    const screenshot = await user.upload({ name: 'لقطة.png', content: 'pixels' });
    const { mail } = await sendTicket(user, { screenshotId: screenshot.id });
    const [{ filename, content }] = mail.attachments;
    expect([filename, Buffer.from(content).toString()]).toEqual(['لقطة.png', 'pixels']);
  });

  it('is mailed without a screenshot that a mail server could refuse', async () => {
    const user = await createUser(server);
    const screenshot = await user.upload({ content: Buffer.alloc(7_000_001) });
    const { mail } = await sendTicket(user, { screenshotId: screenshot.id });
    expect(mail).toMatchObject({
      attachments: [],
      text: expect.stringContaining('too large to attach'),
    });
  });

  it("cannot use another person's upload", async () => {
    const [user, uploader] = await Promise.all([createUser(server), createUser(server)]);
    const body = { ...TICKET, screenshotId: (await uploader.upload()).id };
    expect((await user.request('POST', '/support', body)).code).toBe('not_found');
  });

  it('needs a visible message', async () => {
    const user = await createUser(server);
    const { body } = await user.request('POST', '/support', { ...TICKET, message: ' \u200F\n' });
    expect(body.error.fields).toEqual({ message: { reason: 'required' } });
  });

  it('is refused after ten in an hour', async () => {
    const user = await createUser(server);
    await Promise.all(Array.from({ length: 10 }, () => sendTicket(user)));
    expect((await user.request('POST', '/support', TICKET)).code).toBe('rate_limited');
  });
});
