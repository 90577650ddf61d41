import { describe, expect, it } from 'vitest';
import { buildSignUp, createUser, MINUTE_MS } from '@halaqa/test/builders';
import { createHttpCaller } from '@halaqa/test/http-caller';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile({
  settings: {
    SIGNUP_EMAIL_DOMAINS: 'university.test,students.university.test',
    TEACHER_EMAIL_DOMAINS: 'university.test',
  },
});
const http = createHttpCaller(server);

async function startSignUp(signUp = buildSignUp()) {
  const { challengeId } = await http.post('/auth/signup', signUp);
  return { challengeId, code: await server.mailbox.takeCode(signUp.email) };
}

const verifyAnswer = answer => http.request('POST', '/auth/verify', answer);
const alterCode = code => String((Number(code) + 1) % 1_000_000).padStart(6, '0');

describe('POST /auth/signup', () => {
  it('mails an Arabic user one number, the code, in ASCII digits', async () => {
    const signUp = buildSignUp({ language: 'ar' });
    await http.post('/auth/signup', signUp);
    const mail = await server.mailbox.takeMail(signUp.email);
    expect(mail.subject).toBe('رمز التحقق في تطبيق حلقة');
    expect(mail.text.match(/\p{Nd}+/gu)).toEqual([expect.stringMatching(/^\d{6}$/)]);
  });

  it('answers alike for an address that has an account, and mails it no code', async () => {
    const { email } = await createUser(server);
    expect(await http.post('/auth/signup', buildSignUp({ email }))).toEqual({
      challengeId: expect.any(String),
    });
    expect((await server.mailbox.takeMail(email)).text).not.toMatch(/\d{6}/);
  });

  it('names each invalid field', async () => {
    const { status, body } = await http.request(
      'POST',
      '/auth/signup',
      buildSignUp({ password: 'short', timeZone: 'Mars/Olympus' })
    );
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({
      password: { reason: 'too_short', limit: 8 },
      timeZone: { reason: 'invalid' },
    });
  });

  it('refuses a request without a body', async () => {
    expect((await http.request('POST', '/auth/signup')).code).toBe('invalid_input');
  });

  it.each([
    ['student', 'a@elsewhere.test', 'domain_not_allowed'],
    ['teacher', 'a@students.university.test', 'teacher_domain_not_allowed'],
  ])('refuses a %s at %s', async (role, email, reason) => {
    const { body } = await http.request('POST', '/auth/signup', buildSignUp({ role, email }));
    expect(body.error.fields).toEqual({ email: { reason } });
  });
});

describe('POST /auth/verify', () => {
  it('creates the account with its defaults', async () => {
    const { body } = await verifyAnswer(await startSignUp(buildSignUp({ alias: 'Falcon' })));
    expect(body.user).toMatchObject({ alias: 'Falcon', pushEnabled: true, timeZone: 'UTC' });
  });

  it('accepts the code in Arabic digits', async () => {
    const answer = await startSignUp();
    const code = answer.code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
    expect((await verifyAnswer({ ...answer, code })).status).toBe(200);
  });

  it('accepts a code only once', async () => {
    const answer = await startSignUp();
    await verifyAnswer(answer);
    expect((await verifyAnswer(answer)).code).toBe('wrong_code');
  });

  it('refuses the right code after five wrong ones', async () => {
    const answer = await startSignUp();
    for (let attempt = 0; attempt < 5; attempt++)
      await verifyAnswer({ ...answer, code: alterCode(answer.code) });
    expect((await verifyAnswer(answer)).code).toBe('wrong_code');
  });

  it('refuses the code after ten minutes', async () => {
    const answer = await startSignUp();
    server.clock.advance(10 * MINUTE_MS);
    expect((await verifyAnswer(answer)).code).toBe('wrong_code');
  });
});
