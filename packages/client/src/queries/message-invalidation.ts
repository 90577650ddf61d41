/** Reloads the queries that hold or count messages when a message changes, live or in a catch-up. */
import type { Message } from '@halaqa/contract';
import type { AccountContext } from '../context';
import { roomActions } from '../rooms/rooms-slice';
import { invalidateQueries, queryTags } from './query-cache';

export function startMessageInvalidation({ store, listeners, connection }: AccountContext): void {
  function invalidateFor(roomId: string, messages: Message[]): void {
    if (messages.some(message => message.rev > message.seq)) {
      store.dispatch(invalidateQueries(queryTags.openQuestionCounts));
    }
    if (messages.some(message => message.attachment)) {
      store.dispatch(invalidateQueries(queryTags.sharedFiles(roomId)));
    }
    if (messages.some(message => message.state === 'deleted')) {
      store.dispatch(invalidateQueries(queryTags.messages(roomId)));
    }
  }

  listeners.startListening({
    actionCreator: roomActions.eventReceived,
    effect({ payload: event }) {
      if (event.kind === 'message') invalidateFor(event.roomId, [event.message]);
    },
  });
  listeners.startListening({
    actionCreator: roomActions.changesReceived,
    effect({ payload: { roomId, pages } }) {
      const messages = pages.flatMap(page => page.messages);
      invalidateFor(roomId, messages);
    },
  });
  connection.on('report:updated', ({ roomId }) =>
    store.dispatch(invalidateQueries(queryTags.reports(roomId)))
  );
}
