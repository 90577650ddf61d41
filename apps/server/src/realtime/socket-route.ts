/** Socket types, and the binding of a handler to an event that clients emit. */
import type { Server, Socket } from 'socket.io';
import type * as z from 'zod';
import type { ClientRequests, ServerEvents } from '@halaqa/contract';

export interface SocketData {
  userId: string;
  sessionId: string;
}

/** A client may emit any arguments; each route's schema validates them. */
type UnvalidatedEvents = Record<string, (...args: unknown[]) => void>;

interface NodeEvents {
  /** The sending node can publish to Redis again. */
  'node:reconnected': () => void;
}

export type SocketServer = Server<UnvalidatedEvents, ServerEvents, NodeEvents, SocketData>;
export type UserSocket = Socket<UnvalidatedEvents, ServerEvents, NodeEvents, SocketData>;

export interface SocketRoute {
  event: keyof ClientRequests;
  schema: z.ZodType;
  handle(socket: UserSocket, payload: unknown): Promise<object>;
}

export function defineSocketRoute<Event extends keyof ClientRequests>(
  event: Event,
  schema: z.ZodType<ClientRequests[Event]['payload']>,
  handle: (
    socket: UserSocket,
    payload: ClientRequests[Event]['payload']
  ) => Promise<ClientRequests[Event]['result']>
): SocketRoute {
  return { event, schema, handle };
}
