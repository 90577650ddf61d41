import { describe, expect, it } from 'vitest';
import { buildChatItems } from '../chat-items';

const READER = { userId: 'reader', unreadAfterSeq: Infinity, highlightedSeq: undefined };

function buildMessage(seq) {
  const createdAt = '2030-03-10T12:00:00Z';
  return { seq, clientId: `${seq}`, senderId: 'sender', type: 'text', state: 'sent', createdAt };
}

describe('buildChatItems', () => {
  it('keeps the identity of earlier items when a message arrives', () => {
    const [first, second] = [1, 2].map(buildMessage);
    const [item] = buildChatItems([first], [], READER);
    expect(buildChatItems([first, second], [], READER)[0]).toBe(item);
  });

  it('regroups the first item when an older page loads', () => {
    const [first, second] = [1, 2].map(buildMessage);
    buildChatItems([second], [], READER);
    const items = buildChatItems([first, second], [], READER);
    expect(items.map(item => item.startsRun)).toEqual([true, false]);
  });
});
