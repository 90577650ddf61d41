/** Messages reported to a room's owner. No response or event names a reporter. */
import * as z from 'zod';
import { createListSchema, defineEndpoints } from './endpoint';
import { MessageSchema } from './messages';

const MessageReportSchema = z.object({ message: MessageSchema, reportCount: z.number() });
export type MessageReport = z.infer<typeof MessageReportSchema>;

export const reportEndpoints = defineEndpoints({
  reportMessage: {
    method: 'POST',
    path: '/messages/:messageId/reports',
    summary: "Report a classmate's message to the room's owner",
  },
  dismissReports: {
    method: 'DELETE',
    path: '/messages/:messageId/reports',
    summary: "Dismiss a message's open reports",
  },
  listReports: {
    method: 'GET',
    path: '/rooms/:roomId/reports',
    summary: 'List the messages with open reports, most reported first',
    response: createListSchema(MessageReportSchema),
  },
});
