/** Sends requests to one Moodle site, within time and size limits, and checks the responses. */
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import qs from 'qs';
import * as z from 'zod';
import { MoodleError } from './errors';

const MAX_RESPONSE_BYTES = 16 * 2 ** 20;

export interface MoodleSite {
  /** Moodle's `wwwroot`, without a trailing slash. */
  url: string;
  /** Limits a whole call. A download is limited only in how long it may stall. */
  timeoutMs: number;
}

/** One user's access to a site. */
export interface MoodleSession extends MoodleSite {
  token: string;
  /** The language to take from multilingual texts. */
  language: string;
}

/** Moodle reports most errors with HTTP status 200 and a body of this shape. */
const ErrorBodySchema = z.object({ errorcode: z.string() });

// Redirects and proxies are disabled because either would take the token to another host.
const http = axios.create({ maxRedirects: 0, proxy: false, validateStatus: null });

export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  try {
    return await http.request<Body>(config);
  } catch (error) {
    // An axios error holds the request, credentials included, so only its code is kept.
    if (!isAxiosError(error)) throw error;
    const fault = error.code === 'ERR_BAD_RESPONSE' ? 'invalid_response' : 'unreachable';
    throw new MoodleError(fault, error.code ?? 'network error');
  }
}

export function assertSuccess(status: number, body: unknown): void {
  const errorCode = ErrorBodySchema.safeParse(body).data?.errorcode;
  if (errorCode) throw MoodleError.fromErrorCode(errorCode);
  if (status === 200) return;
  const detail = `HTTP status ${status}`;
  if (status === 503) throw new MoodleError('maintenance', detail);
  if (status === 403) throw new MoodleError('service_disabled', detail);
  if (status === 413) throw new MoodleError('too_large', detail);
  throw new MoodleError(status >= 500 ? 'unreachable' : 'invalid_response', detail);
}

export async function postRequest<Result>(
  site: MoodleSite,
  path: string,
  data: unknown,
  schema: z.ZodType<Result>
): Promise<Result> {
  const response = await sendRequest({
    method: 'POST',
    url: site.url + path,
    data,
    maxContentLength: MAX_RESPONSE_BYTES,
    signal: AbortSignal.timeout(site.timeoutMs),
  });
  assertSuccess(response.status, response.data);
  const result = schema.safeParse(response.data);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.');
  throw new MoodleError('invalid_response', `${path}: invalid ${fieldPath || 'body'}`);
}

export async function callFunction<Result>(
  session: MoodleSession,
  name: string,
  params: object,
  schema: z.ZodType<Result>
): Promise<Result> {
  const form = qs.stringify({
    ...params,
    wstoken: session.token,
    wsfunction: name,
    moodlewsrestformat: 'json',
  });
  const sendCall = (): Promise<Result> =>
    postRequest(session, '/webservice/rest/server.php', form, schema);
  try {
    return await sendCall();
  } catch (error) {
    // An expired token gives this code once and `invalidtoken` afterwards. Nothing was executed.
    if (error instanceof MoodleError && error.detail === 'accessexception') return sendCall();
    throw error;
  }
}

/** Calls a function that needs no token. */
export async function callPublicFunction<Result>(
  site: MoodleSite,
  name: string,
  args: object,
  schema: z.ZodType<Result>
): Promise<Result> {
  const [result] = await postRequest(
    site,
    '/lib/ajax/service-nologin.php',
    [{ index: 0, methodname: name, args }],
    z.tuple([z.union([z.object({ exception: ErrorBodySchema }), z.object({ data: schema })])])
  );
  if ('exception' in result) throw MoodleError.fromErrorCode(result.exception.errorcode);
  return result.data;
}
