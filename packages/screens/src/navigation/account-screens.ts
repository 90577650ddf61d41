/** The component and the address of each route behind sign-in. */
import type { ComponentType } from 'react';
import { AssignmentDetailScreen } from '../features/assignments/assignment-detail-screen';
import {
  CreateAssignmentScreen,
  EditAssignmentScreen,
} from '../features/assignments/assignment-form-screens';
import { AssignmentsScreen } from '../features/assignments/assignments-screen';
import { RoomChatScreen } from '../features/chat/room-chat-screen';
import { InvitationQrScreen } from '../features/invitations/invitation-qr-screen';
import { InvitationScreen } from '../features/invitations/invitation-screen';
import { MembersScreen } from '../features/members/members-screen';
import { ConnectMoodleScreen } from '../features/moodle/connect-moodle-screen';
import { HandInsScreen } from '../features/moodle/hand-ins-screen';
import { MaterialsScreen } from '../features/moodle/materials-screen';
import { MoodleMarksScreen } from '../features/moodle/moodle-marks-screen';
import { DeleteAccountScreen } from '../features/profile/delete-account-screen';
import { MarkingScreen } from '../features/marks/marking-screen';
import { QuestionsScreen } from '../features/questions/questions-screen';
import { ReportsScreen } from '../features/reports/reports-screen';
import { RoomInfoScreen } from '../features/room-info/room-info-screen';
import { CreateRoomScreen } from '../features/rooms/create-room-screen';
import { EditRoomScreen } from '../features/rooms/edit-room-screen';
import { JoinByCodeScreen } from '../features/rooms/join-by-code-screen';
import { MessageSearchScreen } from '../features/search/message-search-screen';
import { SharedFilesScreen } from '../features/search/shared-files-screen';
import { SupportScreen } from '../features/support/support-screen';
import type { AccountRoutes, RouteProps } from './routes';

export type StackRouteName = Exclude<keyof AccountRoutes, 'Home'>;

export const ACCOUNT_SCREENS: {
  [Name in StackRouteName]: { path: string; component: ComponentType<RouteProps<Name>> };
} = {
  CreateRoom: { path: 'new-room', component: CreateRoomScreen },
  EditRoom: { path: 'rooms/:roomId/edit', component: EditRoomScreen },
  JoinByCode: { path: 'join', component: JoinByCodeScreen },
  RoomInfo: { path: 'rooms/:roomId/info', component: RoomInfoScreen },
  Members: { path: 'rooms/:roomId/members', component: MembersScreen },
  Invitation: { path: 'invite/:invitationKey', component: InvitationScreen },
  InvitationQr: { path: 'rooms/:roomId/qr', component: InvitationQrScreen },
  DeleteAccount: { path: 'profile/delete', component: DeleteAccountScreen },
  Support: { path: 'support', component: SupportScreen },

  RoomChat: { path: 'rooms/:roomId', component: RoomChatScreen },
  MessageSearch: { path: 'rooms/:roomId/search', component: MessageSearchScreen },
  SharedFiles: { path: 'rooms/:roomId/files', component: SharedFilesScreen },
  Questions: { path: 'rooms/:roomId/questions', component: QuestionsScreen },
  Reports: { path: 'rooms/:roomId/reports', component: ReportsScreen },

  ConnectMoodle: { path: 'profile/moodle', component: ConnectMoodleScreen },
  MoodleMaterials: { path: 'rooms/:roomId/materials', component: MaterialsScreen },
  MoodleHandIns: {
    path: 'rooms/:roomId/assignments/:assignmentId/moodle',
    component: HandInsScreen,
  },
  MoodleMarks: {
    path: 'rooms/:roomId/assignments/:assignmentId/moodle/marks',
    component: MoodleMarksScreen,
  },

  Assignments: { path: 'rooms/:roomId/assignments', component: AssignmentsScreen },
  CreateAssignment: { path: 'rooms/:roomId/new-assignment', component: CreateAssignmentScreen },
  AssignmentDetail: {
    path: 'rooms/:roomId/assignments/:assignmentId',
    component: AssignmentDetailScreen,
  },
  EditAssignment: {
    path: 'rooms/:roomId/assignments/:assignmentId/edit',
    component: EditAssignmentScreen,
  },
  Marking: {
    path: 'rooms/:roomId/assignments/:assignmentId/students/:studentId',
    component: MarkingScreen,
  },
};
