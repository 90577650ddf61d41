/** Reads who acts on which message from an HTTP request. */
import type { ServerContext } from '../../context';
import type { MessageRequest } from './message-change';

interface MessageRouteRequest {
  caller: { id: string };
  params: { messageId: string };
}

export function toMessageRequest({ caller, params }: MessageRouteRequest): MessageRequest {
  return { userId: caller.id, messageId: params.messageId };
}

/** Also counts the request against a rate limit, for repeatable actions that reach other members. */
export async function limitMessageAction(
  context: ServerContext,
  request: MessageRouteRequest
): Promise<MessageRequest> {
  await context.rateLimits.consume('messagesPerUser', request.caller.id);
  return toMessageRequest(request);
}
