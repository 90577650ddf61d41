/** Who may do what with a message. The server enforces it, and the message menu follows it. */
import type { ApiErrorCode } from '../errors';
import type { Message } from '../messages';
import {
  findPostingRestriction,
  findSubmittingRestriction,
  type Participation,
  type Restriction,
} from './posting';

export type MessageAction = 'reply' | 'pin' | 'delete' | 'ask' | 'vote' | 'resolve' | 'report';

export interface MessageActor extends Participation {
  userId: string;
  ownerId: string;
}

interface ActionRule {
  isPermitted(message: Message, actor: MessageActor): boolean;
  findRestriction?(actor: Participation): Restriction | null;
}

function isSenderOrOwner(message: Message, actor: MessageActor): boolean {
  return actor.isOwner || message.senderId === actor.userId;
}

/** Voting and resolving post nothing, so teacher-only mode does not restrict them. */
const ACTION_RULES: Record<MessageAction, ActionRule> = {
  reply: {
    isPermitted: message => message.type !== 'system',
    findRestriction: findPostingRestriction,
  },
  pin: {
    isPermitted: (message, actor) => actor.isOwner && message.type !== 'system',
    findRestriction: findPostingRestriction,
  },
  delete: { isPermitted: isSenderOrOwner },
  ask: {
    isPermitted: (message, actor) => !actor.isOwner && message.senderId === actor.userId,
    findRestriction: findPostingRestriction,
  },
  vote: {
    isPermitted: (message, actor) => !isSenderOrOwner(message, actor),
    findRestriction: findSubmittingRestriction,
  },
  resolve: { isPermitted: isSenderOrOwner, findRestriction: findSubmittingRestriction },
  report: {
    isPermitted: (message, actor) =>
      !isSenderOrOwner(message, actor) && message.senderId !== actor.ownerId,
  },
};

/** Returns the error code that refuses `action`, or null if it is allowed. */
export function findActionRefusal(
  action: MessageAction,
  message: Message,
  actor: MessageActor
): ApiErrorCode | null {
  const rule = ACTION_RULES[action];
  if (!rule.isPermitted(message, actor)) return 'forbidden';
  const restriction = rule.findRestriction?.(actor);
  if (restriction) return restriction === 'suspended' ? 'suspended' : 'read_only';
  // Deleting is idempotent.
  return message.state === 'deleted' && action !== 'delete' ? 'not_found' : null;
}
