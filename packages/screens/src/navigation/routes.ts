/** Every route and its parameters. */
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RosterFilter } from '../features/roster/roster-filters';

type RoomParams = { roomId: string };
type AssignmentParams = RoomParams & { assignmentId: string };

export type TabRoutes = {
  Rooms: undefined;
  Due: undefined;
  Profile: undefined;
};

export type AccountRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;

  CreateRoom: undefined;
  EditRoom: RoomParams;
  JoinByCode: undefined;
  RoomInfo: RoomParams;
  Members: RoomParams;
  Invitation: { invitationKey: string; server?: string };
  InvitationQr: RoomParams;
  DeleteAccount: undefined;
  Support: undefined;

  /** `seq` is a message to jump to. */
  RoomChat: RoomParams & { seq?: number };
  MessageSearch: RoomParams;
  SharedFiles: RoomParams;
  Questions: RoomParams;
  Reports: RoomParams;

  ConnectMoodle: undefined;
  MoodleMaterials: RoomParams;
  MoodleHandIns: AssignmentParams;
  MoodleMarks: AssignmentParams;

  Assignments: RoomParams;
  CreateAssignment: RoomParams;
  AssignmentDetail: AssignmentParams;
  EditAssignment: AssignmentParams;
  Marking: AssignmentParams & { studentId: string; filter?: RosterFilter };
};

export type SignedOutRoutes = {
  /** `nextPath` is the browser address to open after sign-in. */
  Welcome: { nextPath: string } | undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
};

type Routes = AccountRoutes & SignedOutRoutes;

export type RouteProps<Name extends keyof Routes> = Pick<
  NativeStackScreenProps<Routes, Name>,
  'route'
>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
