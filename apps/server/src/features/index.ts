/** Every feature of the server. */
import { accountsFeature } from './accounts/routes';
import { assignmentsFeature } from './assignments/routes';
import { attachmentsFeature } from './attachments/routes';
import { changesFeature } from './changes/routes';
import type { Feature } from './feature';
import { healthFeature } from './health/routes';
import { membersFeature } from './members/routes';
import { messagesFeature } from './messages/routes';
import { questionsFeature } from './questions/routes';
import { reportsFeature } from './reports/routes';
import { roomsFeature } from './rooms/routes';
import { searchFeature } from './search/routes';
import { submissionsFeature } from './submissions/routes';

export const FEATURES: Feature[] = [
  accountsFeature,
  assignmentsFeature,
  attachmentsFeature,
  changesFeature,
  healthFeature,
  membersFeature,
  messagesFeature,
  questionsFeature,
  reportsFeature,
  roomsFeature,
  searchFeature,
  submissionsFeature,
];
