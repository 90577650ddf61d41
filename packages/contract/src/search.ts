/** Finding messages and shared files in a room. */
import * as z from 'zod';
import { createListSchema, defineEndpoints } from './endpoint';
import { CounterQuerySchema, createNameSchema } from './fields';
import { LIMITS } from './limits';
import { MessageSchema } from './messages';

export const SHARED_FILE_KINDS = ['documents', 'photos', 'audio'] as const;
export type SharedFileKind = (typeof SHARED_FILE_KINDS)[number];

const MessagePageSchema = createListSchema(MessageSchema).extend({
  nextCursor: z.string().nullable(),
});
export type MessagePage = z.infer<typeof MessagePageSchema>;

const MessageSearchQuerySchema = z.object({
  q: createNameSchema(LIMITS.searchQueryLength).default(''),
  cursor: CounterQuerySchema.optional(),
});
export type MessageSearchQuery = z.infer<typeof MessageSearchQuerySchema>;

const SharedFilesQuerySchema = z.object({
  kind: z.enum(SHARED_FILE_KINDS).optional(),
  cursor: CounterQuerySchema.optional(),
});
export type SharedFilesQuery = z.infer<typeof SharedFilesQuerySchema>;

export const searchEndpoints = defineEndpoints({
  searchMessages: {
    method: 'GET',
    path: '/rooms/:roomId/messages/search',
    summary: 'Find the messages whose text or file name contains every word of q, newest first',
    query: MessageSearchQuerySchema,
    response: MessagePageSchema,
  },
  listSharedFiles: {
    method: 'GET',
    path: '/rooms/:roomId/messages/files',
    summary: 'List the messages that have a file, newest first',
    query: SharedFilesQuerySchema,
    response: MessagePageSchema,
  },
});
