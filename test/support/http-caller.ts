/** Plain HTTP calls, independent of the app's client, so that tests check the wire format. */
import type { TestServer } from './test-server';

export function createHttpCaller(server: Pick<TestServer, 'url'>, getAccessToken?: () => string) {
  function fetchResponse(path: string, init: RequestInit = {}) {
    const authorization = getAccessToken && { Authorization: `Bearer ${getAccessToken()}` };
    return fetch(server.url + path, { ...init, headers: { ...authorization, ...init.headers } });
  }

  /** Resolves for any status. `code` is the error code of a failure. */
  async function sendRequest(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetchResponse(path, {
      method,
      headers: isJson ? { 'Content-Type': 'application/json' } : {},
      body: isJson ? JSON.stringify(body) : body,
    });
    const json = response.status === 204 ? undefined : await response.json();
    return {
      status: response.status,
      code: json?.error?.code,
      body: json,
      headers: response.headers,
    };
  }

  async function requireSuccess(method: string, path: string, body?: unknown) {
    const result = await sendRequest(method, path, body);
    if (result.code) throw new Error(`${method} ${path} failed: ${JSON.stringify(result.body)}`);
    return result.body;
  }

  return {
    fetchResponse,
    request: sendRequest,
    get: (path: string) => requireSuccess('GET', path),
    post: (path: string, body?: unknown) => requireSuccess('POST', path, body),
    put: (path: string, body?: unknown) => requireSuccess('PUT', path, body),
    patch: (path: string, body: unknown) => requireSuccess('PATCH', path, body),
    delete: (path: string, body?: unknown) => requireSuccess('DELETE', path, body),
  };
}

export function buildUploadForm({
  name = 'notes.txt',
  content = 'notes',
  type = '',
  fields = {},
} = {}) {
  const form = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) form.append(fieldName, String(value));
  form.append('file', new File([content], name, { type }));
  return form;
}
