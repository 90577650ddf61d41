/** Every feature of the server. */
import { accountsFeature } from './accounts/routes';
import { assignmentsFeature } from './assignments/routes';
import { attachmentsFeature } from './attachments/routes';
import { changesFeature } from './changes/routes';
import type { Feature } from './feature';
import { fileWritesFeature } from './file-writes/file-write-journal';
import { healthFeature } from './health/routes';
import { membersFeature } from './members/routes';
import { messagesFeature } from './messages/routes';
import { roomsFeature } from './rooms/routes';
import { submissionsFeature } from './submissions/routes';

export const FEATURES: Feature[] = [
  accountsFeature,
  assignmentsFeature,
  attachmentsFeature,
  changesFeature,
  fileWritesFeature,
  healthFeature,
  membersFeature,
  messagesFeature,
  roomsFeature,
  submissionsFeature,
];
