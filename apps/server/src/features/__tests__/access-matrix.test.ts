/** Calls every route and client event as every kind of caller. The table is in `operations/`. */
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startMoodleForFile } from '@halaqa/test/moodle';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { FEATURES } from '..';
import { openContext } from '../../open-context';
import { listTestCases, OPERATIONS } from './operations';
import { ACTORS, NOBODY } from './operations/access-rules';
import { createFixture } from './operations/fixture';
import {
  buildPermittedRequest,
  buildRequest,
  prepareFixture,
  sendRequest,
} from './operations/requests';

// A few users make all the requests here, and `rate_limited` would hide the outcome under test.
vi.mock('../../limits/rate-limits', () => import('./operations/unlimited-rates'));

const site = await startMoodleForFile();
const server = await startServerForFile({ settings: { MOODLE_URL: site.url } });
const ownFixture = await createFixture(server, site);
const foreignFixture = await createFixture(server, site);

/** The real names, addresses and join code in `receivedText` that are not the caller's own. */
function findSecrets(receivedText, { users, joinCode }, caller?) {
  return Object.values(users)
    .filter(user => user !== caller)
    .flatMap(user => [user.fullName, user.email])
    .concat(`"${joinCode}"`)
    .filter(secret => receivedText.includes(secret));
}

function readRoomState({ users: { owner, classmate }, roomId, assignmentId }) {
  return Promise.all([
    owner.get(`/rooms/${roomId}/changes`),
    owner.get(`/assignments/${assignmentId}/roster`),
    classmate.get('/assignments'),
    classmate.get('/rooms'),
  ]);
}

it('has a row for every route and client event', async () => {
  const { context, closeContext } = await openContext({ settings: server.settings });
  onTestFinished(closeContext);
  const routes = FEATURES.flatMap(feature => [
    ...feature.routes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`),
    ...(feature.createSocketRoutes?.(context) ?? []).map(({ event }) => `EMIT ${event}`),
  ]);
  expect(new Set(OPERATIONS.map(({ route }) => route))).toEqual(new Set(routes));
});

describe("each actor gets its outcome, and only the owner gets others' data", () => {
  it.each(listTestCases())('%s', async (_name, operation) => {
    const fixture = await prepareFixture(operation, ownFixture);
    const outcomes = {};
    for (const actor of ACTORS) {
      const result = await sendRequest(server, await buildRequest(operation, fixture, actor));
      outcomes[actor] = result.outcome;
      if (actor === 'owner') continue;
      const caller = fixture.users[actor] ?? fixture.users.member;
      expect(findSecrets(result.receivedText, fixture, caller), actor).toEqual([]);
    }
    expect(outcomes).toEqual(operation.access);
  });
});

describe("no actor reaches another room's resources", () => {
  const cases = listTestCases(({ access }) => access.stranger === 'not_found');

  it.each(cases)('%s', async (_name, operation) => {
    const request = await buildPermittedRequest(operation, foreignFixture);
    const outcomes = {};
    for (const actor of ACTORS) {
      const token = ownFixture.users[actor]?.tokens.accessToken;
      outcomes[actor] = (await sendRequest(server, { ...request, token })).outcome;
    }
    expect(outcomes).toEqual(NOBODY);
  });
});

describe("another room's id inside a permitted request neither reads nor changes that room", () => {
  const cases = listTestCases().flatMap(([name, operation]) =>
    Object.keys(operation.foreignIds ?? {}).map(field => [name, field, operation])
  );

  it.each(cases)('%s: %s', async (_name, field, operation) => {
    const request = await buildPermittedRequest(operation, ownFixture);
    const foreignRequest = await buildPermittedRequest(operation, foreignFixture);
    const part = ['params', 'query', 'body'].find(name => request[name]?.[field]);
    request[part] = { ...request[part], [field]: foreignRequest[part][field] };
    const stateBefore = await readRoomState(foreignFixture);

    const { outcome, receivedText } = await sendRequest(server, request);

    expect(outcome).toBe(operation.foreignIds[field]);
    expect(findSecrets(receivedText, foreignFixture)).toEqual([]);
    expect(await readRoomState(foreignFixture)).toEqual(stateBefore);
  });
});
