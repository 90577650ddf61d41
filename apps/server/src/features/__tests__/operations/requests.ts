/** Builds an operation's valid request, and sends a request over HTTP or a socket. */
import { connectSocket } from '@halaqa/test/test-socket';

const PATH_PARAMETER = /:(\w+)/g;

export const isSocketEvent = ({ route }) => route.startsWith('EMIT ');

/** The most privileged actor that the operation accepts. */
export function findPermittedActor({ access }) {
  return access.owner !== 'ok' && access.member === 'ok' ? 'member' : 'owner';
}

export async function prepareFixture(operation, fixture) {
  return { ...fixture, ...(await operation.prepare?.(fixture)) };
}

/** A signed-out actor sends what a member would, without the token. */
export async function buildRequest(operation, fixture, actor) {
  const [method, path] = operation.route.split(' ');
  const user = fixture.users[actor];
  const { params, ...parts } =
    (await operation.build?.(fixture, user ?? fixture.users.member)) ?? {};
  const matches = isSocketEvent(operation) ? [] : [...path.matchAll(PATH_PARAMETER)];
  return {
    method,
    path,
    token: user?.tokens.accessToken,
    params: Object.fromEntries(matches.map(([, name]) => [name, params?.[name] ?? fixture[name]])),
    ...parts,
  };
}

export async function buildPermittedRequest(operation, fixture) {
  const prepared = await prepareFixture(operation, fixture);
  return buildRequest(operation, prepared, findPermittedActor(operation));
}

function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return encodeURIComponent(text.toWellFormed());
}

/** `rawBody` and `rawUrlSuffix` are sent without encoding. */
async function sendHttpRequest(server, request) {
  const { method, token, params, query = {}, body, rawUrlSuffix = '' } = request;
  const path = request.path.replace(PATH_PARAMETER, (_match, name) => encodeUrlValue(params[name]));
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  const search = pairs.length > 0 ? `?${pairs.join('&')}` : '';
  const response = await fetch(server.url + path + search + rawUrlSuffix, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...request.headers,
    },
    body: request.rawBody ?? (request.encodeBody ?? JSON.stringify)(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  const json = isJson ? JSON.parse(text) : undefined;
  return {
    outcome: response.ok ? 'ok' : (json?.error.code ?? `HTTP ${response.status}`),
    status: response.status,
    json,
    receivedText: [...response.headers.values(), text].join('\n'),
  };
}

async function emitEvent(server, { path: event, token, body }) {
  const connection = await connectSocket(server, token).catch(error => error);
  if (connection instanceof Error) return { outcome: connection.message, receivedText: '' };
  const ack = await connection.socket.emitWithAck(event, body);
  connection.socket.disconnect();
  return { outcome: ack.ok ? 'ok' : ack.error.code, json: ack, receivedText: JSON.stringify(ack) };
}

/** The result's `outcome` is `ok` or the error code. */
export function sendRequest(server, request) {
  return request.method === 'EMIT' ? emitEvent(server, request) : sendHttpRequest(server, request);
}
