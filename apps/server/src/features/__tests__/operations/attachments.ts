import { KNOWN_TO_OWNER, MEMBERS, NOBODY, SIGNED_IN } from './access-rules';
import { createAssignment, uploadFile } from './fixture';

const DOWNLOAD_ROUTE = 'GET /attachments/:attachmentId';

/** Unlike `FormData`, this escapes nothing, so that malformed values reach the server's parser. */
function encodeMultipart(body) {
  const formatValue = value => (typeof value === 'string' ? value : JSON.stringify(value));
  const { partFileName, partType, content, ...fields } = { ...body };
  const parts = [
    ...Object.entries(fields).map(([name, value]) => `name="${name}"\r\n\r\n${formatValue(value)}`),
    `name="file"; filename="${formatValue(partFileName)}"\r\nContent-Type: ${formatValue(partType)}\r\n\r\n${formatValue(content)}`,
  ];
  const sections = parts.map(part => `--boundary\r\nContent-Disposition: form-data; ${part}\r\n`);
  return `${sections.join('')}--boundary--\r\n`;
}

async function createDraftFeedback(fixture) {
  const { owner, member } = fixture.users;
  const { assignmentId } = await createAssignment(fixture);
  const attachmentId = await uploadFile(owner);
  await owner.put(`/assignments/${assignmentId}/marks/${member.id}`, { attachmentId });
  return { assignmentId, attachmentId };
}

export const ATTACHMENT_OPERATIONS = [
  {
    route: 'POST /attachments',
    access: SIGNED_IN,
    build: () => ({
      headers: { 'Content-Type': 'multipart/form-data; boundary=boundary' },
      encodeBody: encodeMultipart,
      body: {
        purpose: 'file',
        fileName: 'notes.txt',
        durationSec: 3,
        partFileName: 'upload.txt',
        partType: 'text/plain',
        content: 'Lecture notes',
      },
    }),
  },
  { route: DOWNLOAD_ROUTE, access: MEMBERS, build: () => ({ query: { tz: 'Asia/Riyadh' } }) },
  { route: 'GET /attachments/:attachmentId/thumbnail', access: MEMBERS },
  {
    route: DOWNLOAD_ROUTE,
    variant: 'handout',
    access: MEMBERS,
    prepare: ({ handoutId }) => ({ attachmentId: handoutId }),
  },
  {
    route: DOWNLOAD_ROUTE,
    variant: "member's submission",
    access: { ...KNOWN_TO_OWNER, member: 'ok' },
    prepare: async ({ users, assignmentId }) => ({
      attachmentId: (await users.member.submit(assignmentId)).attachments[0].id,
    }),
  },
  {
    route: DOWNLOAD_ROUTE,
    variant: "member's draft feedback",
    access: KNOWN_TO_OWNER,
    prepare: createDraftFeedback,
  },
  {
    route: DOWNLOAD_ROUTE,
    variant: "member's returned feedback",
    access: { ...KNOWN_TO_OWNER, member: 'ok' },
    async prepare(fixture) {
      const feedback = await createDraftFeedback(fixture);
      await fixture.users.owner.post(`/assignments/${feedback.assignmentId}/marks/return`);
      return feedback;
    },
  },
  {
    route: DOWNLOAD_ROUTE,
    variant: "member's unused upload",
    access: { ...NOBODY, member: 'ok' },
    prepare: async ({ users }) => ({ attachmentId: await uploadFile(users.member) }),
  },
  {
    route: DOWNLOAD_ROUTE,
    variant: "member's support screenshot",
    access: { ...NOBODY, member: 'ok' },
    async prepare({ users }) {
      const screenshotId = await uploadFile(users.member);
      await users.member.post('/support', { category: 'bug', message: 'It froze', screenshotId });
      return { attachmentId: screenshotId };
    },
  },
];
