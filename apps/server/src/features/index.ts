/** Every feature of the server. */
import { accountsFeature } from './accounts/routes';
import { assignmentsFeature } from './assignments/routes';
import { attachmentsFeature } from './attachments/routes';
import { changesFeature } from './changes/routes';
import type { Feature } from './feature';
import { fileWritesFeature } from './file-writes/file-write-journal';
import { gradebookFeature } from './gradebook/routes';
import { healthFeature } from './health/routes';
import { marksFeature } from './marks/routes';
import { membersFeature } from './members/routes';
import { messagesFeature } from './messages/routes';
import { moodleFeature } from './moodle/routes';
import { notificationsFeature } from './notifications/routes';
import { questionsFeature } from './questions/routes';
import { reportsFeature } from './reports/routes';
import { roomsFeature } from './rooms/routes';
import { rosterFeature } from './roster/routes';
import { searchFeature } from './search/routes';
import { submissionsFeature } from './submissions/routes';
import { supportFeature } from './support/routes';

export const FEATURES: Feature[] = [
  accountsFeature,
  assignmentsFeature,
  attachmentsFeature,
  changesFeature,
  fileWritesFeature,
  gradebookFeature,
  healthFeature,
  marksFeature,
  membersFeature,
  messagesFeature,
  moodleFeature,
  notificationsFeature,
  questionsFeature,
  reportsFeature,
  roomsFeature,
  rosterFeature,
  searchFeature,
  submissionsFeature,
  supportFeature,
];
