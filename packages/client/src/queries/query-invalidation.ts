/** Reloads on-demand queries when an event, or a time without events, may have outdated them. */
import type { AccountContext } from '../context';
import { invalidateQueries, queryTags } from './query-cache';

export function startQueryInvalidation({ store, connection }: AccountContext): void {
  connection.on('connect', () => store.dispatch(invalidateQueries(queryTags.all)));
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
