/** An in-memory cache for server data that a screen loads on demand and no room's sync covers. */
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import type { ErrorPayload } from '@halaqa/contract';
import { toApiError } from '../api/api-errors';

/** Names what a query depends on. It loads again when one of its tags is invalidated. */
export const queryTags = {
  /** Invalidated on each connection. Every query carries it, unless it holds `deferred` data. */
  connection: 'connection',
  /** For data that seldom changes. After an automatic reconnection, it is invalidated with a delay. */
  deferred: 'deferred',
  moodle: 'moodle',
  moodleMarks: (assignmentId: string): string => `moodle-marks:${assignmentId}`,
  students: (roomId: string): string => `students:${roomId}`,
  /** Invalidated when one of the room's messages is deleted. */
  messages: (roomId: string): string => `messages:${roomId}`,
  sharedFiles: (roomId: string): string => `shared-files:${roomId}`,
  reports: (roomId: string): string => `reports:${roomId}`,
  openQuestionCounts: 'open-question-counts',
  submissions: (assignmentId: string): string => `submissions:${assignmentId}`,
};

interface LoadArguments {
  cacheKey: string;
  tags: string[];
  load: () => Promise<unknown>;
}

export const queryCache = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<ErrorPayload>(),
  tagTypes: ['tag'],
  refetchOnMountOrArgChange: true,
  endpoints: build => ({
    load: build.query<unknown, LoadArguments>({
      serializeQueryArgs: ({ queryArgs }) => queryArgs.cacheKey,
      providesTags(_data, error, { tags }) {
        const isDeferred = !error && tags.includes(queryTags.deferred);
        return describeTags(isDeferred ? tags : [queryTags.connection, ...tags]);
      },
      queryFn: ({ load }) =>
        load().then(
          data => ({ data }),
          (error: unknown) => ({ error: toApiError(error).toPayload() })
        ),
    }),
  }),
});

function describeTags(tags: string[]): { type: 'tag'; id: string }[] {
  return tags.map(id => ({ type: 'tag', id }));
}

export function invalidateQueries(
  ...tags: string[]
): ReturnType<typeof queryCache.util.invalidateTags> {
  return queryCache.util.invalidateTags(describeTags(tags));
}

interface LoadResult {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  isError: boolean;
  refetch: () => unknown;
}

/**
 * `cacheKey` alone identifies the query. RTK Query compares arguments by value, so a `load` that is
 * created in each render would count as a change, and every response would start another request.
 */
export function useLoadQuery(query: LoadArguments, options?: { skip?: boolean }): LoadResult {
  const stableQuery = useMemo(() => query, [query.cacheKey]);
  return queryCache.useLoadQuery(stableQuery, options);
}
