/**
 * Mutates a valid request for every route and client event, sent by a caller who may make it. The
 * server runs in this process, so Vitest also fails on its uncaught exceptions and rejections.
 */
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildUploadForm } from '@halaqa/test/http-caller';
import { createCameraPhoto, createPng, createThreeFrameGif } from '@halaqa/test/media-samples';
import { startMoodleForFile } from '@halaqa/test/moodle';
import { connectSocket } from '@halaqa/test/test-socket';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { openLog } from '../../log';
import { getOperation, listTestCases } from './operations';
import { createFixture } from './operations/fixture';
import {
  applyMutation,
  FIXED_MUTATIONS,
  headerArbitrary,
  listFieldPaths,
  mutationArbitrary,
  rawBodyArbitrary,
  urlSuffixArbitrary,
} from './operations/mutations';
import {
  buildPermittedRequest,
  findPermittedActor,
  isSocketEvent,
  sendRequest,
} from './operations/requests';

// `rate_limited` would refuse most inputs before they reach the code under test.
vi.mock('../../limits/rate-limits', () => import('./operations/unlimited-rates'));

const SEED = Number(process.env.MALFORMED_INPUT_SEED ?? 1);
const RUN_COUNT = Number(process.env.MALFORMED_INPUT_RUNS ?? 2);

const loggedProblems = [];
const site = await startMoodleForFile();
const server = await startServerForFile({
  settings: { MOODLE_URL: site.url, SUPPORT_EMAIL: 'support@university.test' },
  logger: openLog('warn', { write: line => loggedProblems.push(line) }),
});
const fixture = await createFixture(server, site);
const { member } = fixture.users;

// Accepted input must not fail a background job either.
afterEach(async () => {
  await server.waitForDueJobs();
  expect(loggedProblems.splice(0)).toEqual([]);
});

/** Checks the `examples`, then generated values that depend on the seed, the test and `label`. */
function assertProperty(
  arbitrary,
  check,
  { examples = [], runCount = RUN_COUNT, label = '' } = {}
) {
  return fc.assert(fc.asyncProperty(arbitrary, check), {
    seed: crc32(expect.getState().currentTestName + label, SEED),
    examples: examples.map(example => [example]),
    numRuns: examples.length + runCount,
  });
}

function expectNoServerFault({ outcome }, label?) {
  expect(outcome, label).not.toMatch(/internal_error|unavailable|disabled|HTTP 5/);
}

describe('a mutated request never causes a server fault', () => {
  it.each(listTestCases())('%s', async (_name, operation) => {
    let request = await buildPermittedRequest(operation, fixture);
    async function sendMutated(mutatedRequest, label?) {
      const result = await sendRequest(server, mutatedRequest);
      expectNoServerFault(result, label);
      if (result.outcome === 'ok' && operation.isSingleUse) {
        request = await buildPermittedRequest(operation, fixture);
      }
    }

    for (const path of listFieldPaths(request)) {
      const label = path.join('.');
      await assertProperty(
        mutationArbitrary,
        mutation => sendMutated(applyMutation(request, path, mutation), label),
        // All path parameters share one parser, so the generated values cover it.
        { label, examples: path[0] === 'params' ? [] : FIXED_MUTATIONS }
      );
    }
    if (!isSocketEvent(operation)) {
      await assertProperty(urlSuffixArbitrary, rawUrlSuffix =>
        sendMutated({ ...request, rawUrlSuffix })
      );
      await assertProperty(headerArbitrary, header =>
        sendMutated({ ...request, headers: { ...request.headers, ...header } })
      );
      if (request.body) {
        await assertProperty(rawBodyArbitrary, rawBody => sendMutated({ ...request, rawBody }));
      }
    }

    // Proves that the mutations were made to a request that passes the access checks.
    const { outcome } = await sendRequest(server, request);
    expect(outcome).toBe(operation.access[findPermittedActor(operation)]);
  });
});

describe('an upload', () => {
  it('is refused wherever it is cut off before its closing boundary', async () => {
    const request = await buildPermittedRequest(getOperation('POST /attachments'), fixture);
    const body = request.encodeBody(request.body);
    const fileCount = (await server.listStoredFiles()).length;
    const maxLength = body.lastIndexOf('--') - 1;
    await assertProperty(
      fc.nat(maxLength),
      async length => {
        const result = await sendRequest(server, { ...request, rawBody: body.slice(0, length) });
        expect(result.outcome).toBe('invalid_input');
      },
      // The examples cover every position from the file's last header to the closing boundary.
      {
        examples: Array.from({ length: 32 }, (_, index) => maxLength - index),
        runCount: 10 * RUN_COUNT,
      }
    );
    expect(await server.listStoredFiles()).toHaveLength(fileCount);
  });

  it.each([
    ['JPEG', () => createCameraPhoto({ width: 16, height: 16 })],
    ['PNG', () => createPng(16, 16)],
    ['GIF', () => createThreeFrameGif(16, 16)],
  ])('of a corrupt %s chat image is converted or refused', async (_format, createImage) => {
    const image = await createImage();
    await assertProperty(
      fc.tuple(fc.nat(image.length - 1), fc.nat(255), fc.boolean()),
      async ([offset, byte, isTruncated]) => {
        const content = Buffer.from(isTruncated ? image.subarray(0, offset + 1) : image);
        content[offset] = byte;
        const form = buildUploadForm({ content, fields: { purpose: 'chat_image' } });
        expect([200, 400]).toContain((await member.request('POST', '/attachments', form)).status);
      },
      { runCount: 10 * RUN_COUNT }
    );
  });
});

describe('a socket', () => {
  it.each(listTestCases(isSocketEvent))(
    'survives %s without an ack callback',
    async (_name, operation) => {
      const { path: event, token, body } = await buildPermittedRequest(operation, fixture);
      const { socket } = await connectSocket(server, token);
      await assertProperty(
        fc.array(fc.oneof(fc.jsonValue(), fc.uint8Array()), { maxLength: 3 }),
        async args => {
          socket.emit(event, ...args);
          expect(await socket.emitWithAck(event, body)).toMatchObject({ ok: true });
        },
        { examples: [[], [body], [body, 'not a callback'], [null], [Buffer.alloc(4)]] }
      );
    }
  );

  it('is refused for a malformed token', async () => {
    await assertProperty(
      mutationArbitrary,
      async mutation => {
        const token = applyMutation(member.tokens.accessToken, [], mutation);
        await expect(connectSocket(server, token)).rejects.toThrow('unauthorized');
      },
      { examples: FIXED_MUTATIONS }
    );
  });

  it("is unaffected by another socket's malformed packet", async () => {
    const observer = await member.connect();
    await assertProperty(
      fc.oneof(
        fc.uint8Array(),
        fc.tuple(fc.nat(9), fc.json()).map(parts => parts.join(''))
      ),
      async packet => {
        const sender = await member.connect();
        sender.socket.io.engine.write(packet);
        // Settles once the server has read the packet: with an ack, or by closing this socket.
        await Promise.allSettled([sender.flushEvents()]);
        expect(await observer.flushEvents()).toEqual({ ok: true });
      },
      {
        examples: ['2["error"]', '2["disconnect"]', '2["__proto__"]', '2[{"toString":0}]', '0null'],
        runCount: 10 * RUN_COUNT,
      }
    );
  });
});
