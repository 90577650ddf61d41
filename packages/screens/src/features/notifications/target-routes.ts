/** Converts between notification targets and navigation routes. */
import {
  StackActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { buildTargetPath, type NotificationTarget } from '@halaqa/contract';
import type { AccountRoutes } from '../../navigation/routes';

export type Navigation = NavigationContainerRef<ParamListBase>;

const ROUTE_NAMES = {
  chat: 'RoomChat',
  reports: 'Reports',
  assignments: 'Assignments',
  assignment: 'AssignmentDetail',
} as const satisfies Record<string, keyof AccountRoutes>;

/** The chat or the assignment that is on screen, if any. */
export function findCurrentTarget(navigation: Navigation): NotificationTarget | null {
  const route = navigation.getCurrentRoute();
  if (route?.name === ROUTE_NAMES.chat) {
    const { roomId } = route.params as AccountRoutes['RoomChat'];
    return { screen: 'chat', roomId };
  }
  if (route?.name === ROUTE_NAMES.assignment) {
    const { roomId, assignmentId } = route.params as AccountRoutes['AssignmentDetail'];
    return { screen: 'assignment', roomId, assignmentId };
  }
  return null;
}

export function isCurrentTarget(navigation: Navigation, target: NotificationTarget): boolean {
  const currentTarget = findCurrentTarget(navigation);
  return currentTarget !== null && buildTargetPath(currentTarget) === buildTargetPath(target);
}

/** Pushes the target's screen, so that going back returns to an unfinished form. */
export function openTarget(navigation: Navigation, target: NotificationTarget): void {
  if (isCurrentTarget(navigation, target)) return;
  const { screen, ...params } = target;
  navigation.dispatch(
    screen === 'rooms'
      ? StackActions.popTo('Home', { screen: 'Rooms' })
      : StackActions.push(ROUTE_NAMES[screen], params)
  );
}
