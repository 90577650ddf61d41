/** The component and the address of each route behind sign-in. Only the chat loads at start. */
import type { ComponentType } from 'react';
import { RoomChatScreen } from '../features/chat/room-chat-screen';
import { createLazyScreen } from '../ui';
import type { AccountRoutes, RouteProps } from './routes';

export type StackRouteName = Exclude<keyof AccountRoutes, 'Home'>;

export const ACCOUNT_SCREENS: {
  [Name in StackRouteName]: { path: string; component: ComponentType<RouteProps<Name>> };
} = {
  CreateRoom: {
    path: 'new-room',
    component: createLazyScreen(
      async () => (await import('../features/rooms/create-room-screen')).CreateRoomScreen
    ),
  },
  EditRoom: {
    path: 'rooms/:roomId/edit',
    component: createLazyScreen(
      async () => (await import('../features/rooms/edit-room-screen')).EditRoomScreen
    ),
  },
  JoinByCode: {
    path: 'join',
    component: createLazyScreen(
      async () => (await import('../features/rooms/join-by-code-screen')).JoinByCodeScreen
    ),
  },
  RoomInfo: {
    path: 'rooms/:roomId/info',
    component: createLazyScreen(
      async () => (await import('../features/room-info/room-info-screen')).RoomInfoScreen
    ),
  },
  Members: {
    path: 'rooms/:roomId/members',
    component: createLazyScreen(
      async () => (await import('../features/members/members-screen')).MembersScreen
    ),
  },
  Invitation: {
    path: 'invite/:invitationKey',
    component: createLazyScreen(
      async () => (await import('../features/invitations/invitation-screen')).InvitationScreen
    ),
  },
  InvitationQr: {
    path: 'rooms/:roomId/qr',
    component: createLazyScreen(
      async () => (await import('../features/invitations/invitation-qr-screen')).InvitationQrScreen
    ),
  },
  DeleteAccount: {
    path: 'profile/delete',
    component: createLazyScreen(
      async () => (await import('../features/profile/delete-account-screen')).DeleteAccountScreen
    ),
  },
  Support: {
    path: 'support',
    component: createLazyScreen(
      async () => (await import('../features/support/support-screen')).SupportScreen
    ),
  },

  RoomChat: { path: 'rooms/:roomId', component: RoomChatScreen },
  MessageSearch: {
    path: 'rooms/:roomId/search',
    component: createLazyScreen(
      async () => (await import('../features/search/message-search-screen')).MessageSearchScreen
    ),
  },
  SharedFiles: {
    path: 'rooms/:roomId/files',
    component: createLazyScreen(
      async () => (await import('../features/search/shared-files-screen')).SharedFilesScreen
    ),
  },
  Questions: {
    path: 'rooms/:roomId/questions',
    component: createLazyScreen(
      async () => (await import('../features/questions/questions-screen')).QuestionsScreen
    ),
  },
  Reports: {
    path: 'rooms/:roomId/reports',
    component: createLazyScreen(
      async () => (await import('../features/reports/reports-screen')).ReportsScreen
    ),
  },

  ConnectMoodle: {
    path: 'profile/moodle',
    component: createLazyScreen(
      async () => (await import('../features/moodle/connect-moodle-screen')).ConnectMoodleScreen
    ),
  },
  MoodleMaterials: {
    path: 'rooms/:roomId/materials',
    component: createLazyScreen(
      async () => (await import('../features/moodle/materials-screen')).MaterialsScreen
    ),
  },
  MoodleHandIns: {
    path: 'rooms/:roomId/assignments/:assignmentId/moodle',
    component: createLazyScreen(
      async () => (await import('../features/moodle/hand-ins-screen')).HandInsScreen
    ),
  },
  MoodleMarks: {
    path: 'rooms/:roomId/assignments/:assignmentId/moodle/marks',
    component: createLazyScreen(
      async () => (await import('../features/moodle/moodle-marks-screen')).MoodleMarksScreen
    ),
  },

  Assignments: {
    path: 'rooms/:roomId/assignments',
    component: createLazyScreen(
      async () => (await import('../features/assignments/assignments-screen')).AssignmentsScreen
    ),
  },
  CreateAssignment: {
    path: 'rooms/:roomId/new-assignment',
    component: createLazyScreen(
      async () =>
        (await import('../features/assignments/assignment-form-screens')).CreateAssignmentScreen
    ),
  },
  AssignmentDetail: {
    path: 'rooms/:roomId/assignments/:assignmentId',
    component: createLazyScreen(
      async () =>
        (await import('../features/assignments/assignment-detail-screen')).AssignmentDetailScreen
    ),
  },
  EditAssignment: {
    path: 'rooms/:roomId/assignments/:assignmentId/edit',
    component: createLazyScreen(
      async () =>
        (await import('../features/assignments/assignment-form-screens')).EditAssignmentScreen
    ),
  },
  Marking: {
    path: 'rooms/:roomId/assignments/:assignmentId/students/:studentId',
    component: createLazyScreen(
      async () => (await import('../features/marks/marking-screen')).MarkingScreen
    ),
  },
};
