/** Typed calls to the endpoints of the contract. */
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import {
  ApiError,
  buildPath,
  hasErrorCode,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@halaqa/contract';
import type { TokenManager } from '../session/token-manager';
import { toApiError } from './api-errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The input may be omitted for an endpoint that takes none. */
export type CallArguments<E extends Endpoint> =
  object extends EndpointInput<E>
    ? [input?: EndpointInput<E>, overrides?: AxiosRequestConfig]
    : [input: EndpointInput<E>, overrides?: AxiosRequestConfig];

/** Every method rejects with an `ApiError`. */
export interface Api {
  call<E extends Endpoint>(endpoint: E, ...args: CallArguments<E>): Promise<EndpointResponse<E>>;
  buildUrl<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): string;
  /** Checks that a download is permitted, and returns its size in bytes. */
  fetchContentLength(url: string): Promise<number>;
}

/** Sees every request that is sent. `response` rejects with axios's own error. */
export type RequestObserver = (request: AxiosRequestConfig, response: Promise<unknown>) => void;

interface UntypedInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function buildRequest(endpoint: Endpoint, input: UntypedInput = {}): AxiosRequestConfig {
  const url = buildPath(endpoint, input.params);
  return { method: endpoint.method, url, params: input.query, data: input.body };
}

export function createApi(
  serverUrl: string,
  tokenManager?: TokenManager,
  observeRequest?: RequestObserver
): Api {
  // React Native stores cookies unless told not to. A browser sends same-origin ones regardless.
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
  });

  function sendOnce(request: AxiosRequestConfig, token?: string): Promise<AxiosResponse<unknown>> {
    const headers = { Authorization: token && `Bearer ${token}`, ...request.headers };
    const response = http.request<unknown>({ ...request, headers });
    observeRequest?.(request, response);
    return response.catch((error: unknown) => {
      throw toApiError(error);
    });
  }

  async function sendRequest(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    if (!tokenManager) return sendOnce(request);
    const token = await tokenManager.getAccessToken();
    try {
      return await sendOnce(request, token);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      return sendOnce(request, await tokenManager.replaceAccessToken(token));
    }
  }

  return {
    async call<E extends Endpoint>(endpoint: E, ...[input, overrides]: CallArguments<E>) {
      const { data } = await sendRequest({ ...buildRequest(endpoint, input), ...overrides });
      const result = endpoint.response?.safeParse(data);
      if (result?.error) {
        const message = `Unexpected response to ${endpoint.method} ${endpoint.path}: ${result.error.message}`;
        throw new ApiError('unavailable', { message });
      }
      return result?.data as EndpointResponse<E>;
    },
    buildUrl: (endpoint, input) => http.getUri(buildRequest(endpoint, input)),
    async fetchContentLength(url) {
      const { headers } = await sendRequest({ method: 'HEAD', url });
      return Number(headers['content-length']);
    },
  };
}
