/** Describes an HTTP endpoint once, for the server's routes and the client's calls. */
import * as z from 'zod';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is an id. */
  path: string;
  summary: string;
  /** Unset means a bearer token. `download` also accepts the download cookie. */
  auth?: 'none' | 'download';
  query?: z.ZodObject;
  /** The JSON request body. */
  body?: z.ZodType;
  /** The JSON response body. Unset for an empty or a binary response. */
  response?: z.ZodType;
}

type PathParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | PathParamNames<Tail>
    : Rest
  : never;

export type PathParams<E extends Endpoint> = Record<PathParamNames<E['path']>, string>;

/** What a caller supplies for the endpoint. */
export type EndpointInput<E extends Endpoint> = ([PathParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: PathParams<E> }) &
  (E extends { query: z.ZodType } ? { query: z.input<E['query']> } : { query?: undefined }) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : { body?: undefined });

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export function defineEndpoints<const Endpoints extends Record<string, Endpoint>>(
  endpoints: Endpoints
): Endpoints {
  return endpoints;
}

export function buildPath(endpoint: Endpoint, params: Record<string, string> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? '')
  );
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}
