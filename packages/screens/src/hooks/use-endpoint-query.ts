/** Loads a GET endpoint for a screen, and loads it again when one of its tags is invalidated. */
import { useLoadQuery, type CallArguments } from '@halaqa/client';
import type { Endpoint, EndpointInput, EndpointResponse, ErrorPayload } from '@halaqa/contract';
import { useAccount } from '../app/contexts';

export interface QueryResult<Data> {
  /** Keeps the last result while reloading, also after a failed reload. */
  data: Data | undefined;
  error: ErrorPayload | undefined;
  isFetching: boolean;
  refetch: () => void;
}

interface QueryOptions {
  tags?: string[];
  skip?: boolean;
  timeoutMs?: number;
}

export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { tags = [], skip = false, timeoutMs }: QueryOptions = {}
): QueryResult<EndpointResponse<E>> {
  const { api } = useAccount();
  const callEndpoint = (): Promise<unknown> =>
    api.call(endpoint, ...([input, { timeout: timeoutMs }] as CallArguments<E>));
  const query = useLoadQuery(
    { cacheKey: api.buildUrl(endpoint, input), tags, load: callEndpoint },
    { skip }
  );
  return {
    data: query.currentData as EndpointResponse<E> | undefined,
    error: query.isFetching ? undefined : (query.error as ErrorPayload | undefined),
    isFetching: query.isFetching,
    refetch: () => void query.refetch(),
  };
}
