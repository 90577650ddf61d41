import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createAccountStore } from '../../store';
import { queryCache, queryTags } from '../query-cache';
import { startQueryInvalidation } from '../query-invalidation';

const DEFERRAL_MS = 150_000;

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Loads a query, connects, and returns how often it has reloaded after `elapsedMs`. */
async function countReloads({
  tags,
  load = vi.fn().mockResolvedValue('data'),
  isAutomatic = true,
  elapsedMs,
}) {
  const { store } = createAccountStore({});
  const connection = new EventEmitter();
  startQueryInvalidation({ store, connection, signal: new AbortController().signal });
  await store.dispatch(queryCache.endpoints.load.initiate({ cacheKey: 'key', tags, load }));
  load.mockClear();
  connection.emit('connect', { isAutomatic });
  await vi.advanceTimersByTimeAsync(elapsedMs);
  return load.mock.calls.length;
}

const tags = [queryTags.deferred];

describe('a connection that the app asked for', () => {
  it('reloads a deferred query at once', async () => {
    expect(await countReloads({ tags, isAutomatic: false, elapsedMs: 0 })).toBe(1);
  });
});

describe('an automatic reconnection', () => {
  it('reloads an ordinary query at once', async () => {
    expect(await countReloads({ tags: [], elapsedMs: 0 })).toBe(1);
  });

  it('does not reload a deferred query before its delay', async () => {
    expect(await countReloads({ tags, elapsedMs: DEFERRAL_MS - 1 })).toBe(0);
  });

  it('reloads a deferred query after its delay', async () => {
    expect(await countReloads({ tags, elapsedMs: DEFERRAL_MS })).toBe(1);
  });

  it('reloads a deferred query at once if it had failed', async () => {
    const load = vi.fn().mockRejectedValue(new Error('Network failure'));
    expect(await countReloads({ tags, load, elapsedMs: 0 })).toBe(1);
  });
});
