/** Creates the sample class through the public API, as its people would. */
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import pg from 'pg';
import { createApi, type Api } from '@halaqa/client';
import {
  accountEndpoints,
  assignmentEndpoints,
  attachmentEndpoints,
  roomEndpoints,
  submissionEndpoints,
} from '@halaqa/contract';
import { startServer, type Mail, type Settings } from '@halaqa/server';
import { postConversation } from './conversation';
import { PEOPLE, SAMPLE_PASSWORD, type PersonName } from './people';
import { SAMPLE_ROOMS, type SampleRoom } from './rooms';
import { authorizeAs, type SeedContext } from './seed-context';

async function submitWork(
  context: SeedContext,
  student: PersonName,
  assignmentId: string
): Promise<void> {
  const asStudent = authorizeAs(context, student);
  const { fullName, language } = PEOPLE[student];
  const data = new FormData();
  data.append(
    'file',
    new File([`${fullName}\n`], language === 'ar' ? 'الحل.txt' : 'solution.txt', {
      type: 'text/plain',
    })
  );
  const { id } = await context.api.call(attachmentEndpoints.uploadAttachment, undefined, {
    ...asStudent,
    data,
  });
  const body = { clientId: randomUUID(), attachmentIds: [id] };
  await context.api.call(
    submissionEndpoints.createSubmission,
    { params: { assignmentId }, body },
    asStudent
  );
}

async function createRoom(context: SeedContext, sample: SampleRoom): Promise<void> {
  const { api } = context;
  const asOwner = authorizeAs(context, sample.owner);
  const { id: roomId, joinCode: code } = await api.call(
    roomEndpoints.createRoom,
    { body: sample.details },
    asOwner
  );
  const params = { roomId };

  for (const student of sample.students) {
    const asStudent = authorizeAs(context, student);
    if (code) await api.call(roomEndpoints.joinByCode, { body: { code } }, asStudent);
    else await api.call(roomEndpoints.joinOpenRoom, { params }, asStudent);
  }
  await postConversation(context, roomId, sample);
  for (const { dueInDays, submitters, ...details } of sample.assignments) {
    const deadline = new Date();
    deadline.setDate(deadline.getDate() + dueInDays);
    deadline.setHours(23, 59, 59, 999);
    const body = { ...details, deadline: deadline.toISOString() };
    const { id } = await api.call(assignmentEndpoints.createAssignment, { params, body }, asOwner);
    for (const student of submitters) await submitWork(context, student, id);
  }
}

async function signUp(api: Api, inbox: EventEmitter, name: PersonName): Promise<string> {
  const delivery = once(inbox, PEOPLE[name].email) as Promise<[Mail]>;
  const { challengeId } = await api.call(accountEndpoints.signUp, {
    body: { ...PEOPLE[name], password: SAMPLE_PASSWORD },
  });
  const [mail] = await delivery;
  const code = mail.paragraphs.find(paragraph => /^\d{6}$/.test(paragraph)) ?? '';
  return (await api.call(accountEndpoints.verifySignUp, { body: { challengeId, code } }))
    .accessToken;
}

async function runQuery(databaseUrl: string, text: string): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

async function hasAccounts(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runQuery(databaseUrl, 'select from users limit 1');
  return rowCount === 1;
}

/** Does nothing if the database already has accounts. Uses its own server, to read the codes. */
export async function seedSampleClass(settings: Settings): Promise<void> {
  const inbox = new EventEmitter();
  const server = await startServer({
    settings: { ...settings, PORT: 0 },
    mailer: { send: mail => Promise.resolve(void inbox.emit(mail.to, mail)) },
  });
  try {
    if (await hasAccounts(settings.DATABASE_URL)) return;
    const api = createApi(server.url);
    const names = Object.keys(PEOPLE) as PersonName[];
    const tokens = await Promise.all(
      names.map(async name => [name, await signUp(api, inbox, name)])
    );
    const accessTokens = Object.fromEntries(tokens) as SeedContext['accessTokens'];
    for (const room of SAMPLE_ROOMS)
      await createRoom({ serverUrl: server.url, api, accessTokens }, room);
    // The sample history would otherwise fill the terminal with mail a minute later.
    await runQuery(settings.DATABASE_URL, 'delete from pending_mails');
  } finally {
    await server.close();
  }
}
