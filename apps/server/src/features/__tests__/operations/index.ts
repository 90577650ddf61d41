/**
 * One row for every route and client event, with a valid request and who may make it.
 *
 * - `route`: the method and path, or `EMIT` and the event. `variant` tells its rows apart.
 * - `access`: each actor's expected outcome.
 * - `prepare(fixture)`: resolves with fields that replace the fixture's, such as a room to delete.
 * - `build(fixture, user)`: returns the request's `params`, `query` and `body`.
 * - `foreignIds`: the expected outcome when only that field holds an id from another room.
 * - `isSingleUse`: a success uses the request up, so the next one must be built again.
 */
import { ACCOUNT_OPERATIONS } from './accounts';
import { ASSIGNMENT_OPERATIONS } from './assignments';
import { ATTACHMENT_OPERATIONS } from './attachments';
import { MESSAGE_OPERATIONS } from './messages';
import { MOODLE_OPERATIONS } from './moodle';
import { ROOM_OPERATIONS } from './rooms';

export const OPERATIONS = [
  ...ACCOUNT_OPERATIONS,
  ...ASSIGNMENT_OPERATIONS,
  ...ATTACHMENT_OPERATIONS,
  ...MESSAGE_OPERATIONS,
  ...MOODLE_OPERATIONS,
  ...ROOM_OPERATIONS,
];

/** `[name, operation]` pairs, as `it.each` takes them. */
export function listTestCases(isIncluded = _operation => true) {
  return OPERATIONS.filter(isIncluded).map(operation => [
    [operation.route, operation.variant].filter(Boolean).join(', '),
    operation,
  ]);
}

export function getOperation(route: string) {
  return OPERATIONS.find(operation => operation.route === route);
}
