import { expect, test } from 'vitest';
import * as z from 'zod';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { FEATURES } from '../../features';

const server = await startServerForFile();
const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();

test('has one operation for each route', () => {
  const summaries = Object.values(paths)
    .flatMap(Object.values)
    .map(({ summary }) => summary);
  const routes = FEATURES.flatMap(feature => feature.routes);

  expect(summaries.sort()).toEqual(routes.map(route => route.endpoint.summary).sort());
});

test('describes path and query parameters', () => {
  expect(paths['/rooms/{roomId}/messages'].get.parameters).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: 'roomId', in: 'path', required: true }),
      expect.objectContaining({ name: 'before', in: 'query', required: false }),
    ])
  );
});

test('describes a public operation and its body', () => {
  expect(paths['/auth/login'].post).toMatchObject({
    security: [],
    requestBody: {
      content: { 'application/json': { schema: { required: ['email', 'password'] } } },
    },
  });
});

test('has a response schema that accepts the real response and rejects an empty one', async () => {
  const { room } = await createClass(server, { students: [] });
  const { content } = paths['/rooms'].post.responses[200];
  const schema = z.fromJSONSchema(content['application/json'].schema);

  expect(schema.parse(room)).toEqual(room);
  expect(schema.safeParse({}).success).toBe(false);
});
