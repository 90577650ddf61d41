/** Every screen, sheet and state of the app. The screenshots and the accessibility journey use it. */
import { ACCOUNT_TOURS } from './account-tours';
import { ASSIGNMENT_TOURS } from './assignment-tours';
import { CHAT_TOURS } from './chat-tours';
import { FAILURE_TOURS } from './failure-tours';
import { HAND_IN_TOURS } from './hand-in-tours';
import { NOTICE_TOURS } from './notice-tours';
import { PHONE_TOURS } from './phone-tours';
import { ROOM_TOURS } from './room-tours';

export const TOURS = [
  ...CHAT_TOURS,
  ...ASSIGNMENT_TOURS,
  ...FAILURE_TOURS,
  ...HAND_IN_TOURS,
  ...NOTICE_TOURS,
  ...ROOM_TOURS,
  ...ACCOUNT_TOURS,
  ...PHONE_TOURS,
];
