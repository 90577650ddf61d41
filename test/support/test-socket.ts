/** A plain Socket.IO client that records every event. */
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { io } from 'socket.io-client';
import type { TestServer } from './test-server';

export async function connectSocket(
  server: Pick<TestServer, 'url' | 'addCleanup'>,
  token: unknown
) {
  const socket = io(server.url, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    auth: { token },
  });
  server.addCleanup(() => socket.disconnect());
  const events = [];
  const arrivals = new EventEmitter();
  socket.onAny((name, payload) => {
    events.push({ name, payload });
    arrivals.emit('event');
  });
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const listPayloads = (name: string) =>
    events.filter(event => event.name === name).map(event => event.payload);

  return {
    socket,
    events,
    listPayloads,
    /** Resolves with the first matching payload, whether it has arrived already or not. */
    async waitForEvent(name: string, matches = _payload => true) {
      while (!listPayloads(name).some(matches)) await once(arrivals, 'event');
      return listPayloads(name).find(matches);
    },
    /** Resolves once everything that the server has emitted so far has arrived. */
    flushEvents: () => socket.emitWithAck('connection:ping', {}),
    /** Resolves with the ack. */
    sendMessage: (roomId: string, fields = {}) =>
      socket.emitWithAck('message:send', {
        roomId,
        clientId: randomUUID(),
        type: 'text',
        text: 'Hello',
        ...fields,
      }),
  };
}
