/** Reloads on-demand queries when an event, or a time without events, may have outdated them. */
import type { AccountContext } from '../context';
import { invalidateQueries, queryTags } from './query-cache';

const MAX_DEFERRAL_MS = 5 * 60_000;

/** Random, so that the devices of a restarted server do not all reload while it is busiest. */
export function computeDeferralMs(): number {
  return MAX_DEFERRAL_MS * Math.random();
}

function invalidateOnConnect({ store, connection, signal }: AccountContext): void {
  let deferralTimer: ReturnType<typeof setTimeout> | undefined;
  function invalidateDeferred(): void {
    clearTimeout(deferralTimer);
    deferralTimer = undefined;
    store.dispatch(invalidateQueries(queryTags.deferred));
  }
  connection.on('connect', ({ isAutomatic }) => {
    store.dispatch(invalidateQueries(queryTags.connection));
    if (isAutomatic) deferralTimer ??= setTimeout(invalidateDeferred, computeDeferralMs());
    else invalidateDeferred();
  });
  signal.addEventListener('abort', () => clearTimeout(deferralTimer));
}

export function startQueryInvalidation(context: AccountContext): void {
  const { store, connection } = context;
  invalidateOnConnect(context);
  connection.on('moodle:updated', () => store.dispatch(invalidateQueries(queryTags.moodle)));
  connection.on('moodle:marks-sent', ({ assignmentId }) =>
    store.dispatch(invalidateQueries(queryTags.moodle, queryTags.moodleMarks(assignmentId)))
  );
  connection.on('submission:updated', ({ assignmentId }) =>
    store.dispatch(invalidateQueries(queryTags.submissions(assignmentId)))
  );
  connection.on('member:updated', ({ roomId }) =>
    store.dispatch(invalidateQueries(queryTags.students(roomId)))
  );
  connection.on('assignment:updated', ({ id }) =>
    store.dispatch(invalidateQueries(queryTags.submissions(id)))
  );
}
