/** Error reports and feedback. */
import * as z from 'zod';
import { defineEndpoints } from './endpoint';
import { createTextSchema, IdSchema } from './fields';
import { LIMITS } from './limits';

export const TICKET_CATEGORIES = ['bug', 'feedback'] as const;

export const TicketCreateSchema = z.object({
  clientId: IdSchema.optional(),
  category: z.enum(TICKET_CATEGORIES),
  message: createTextSchema(LIMITS.ticketMessageLength),
  screenshotId: IdSchema.nullish(),
});
export type TicketCreate = z.infer<typeof TicketCreateSchema>;

export const supportEndpoints = defineEndpoints({
  createTicket: {
    method: 'POST',
    path: '/support',
    summary: 'Store a support ticket and mail it to the support address',
    body: TicketCreateSchema,
    response: z.object({ id: z.string() }),
  },
});
