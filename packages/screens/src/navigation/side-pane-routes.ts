/**
 * The routes that the side pane opens. They go on the stack like any other, so the browser's Back
 * returns to the previous room, and their keys mark them as the start of a new selection.
 */
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { createContext } from 'react';

const KEY_PREFIX = 'side-pane-';
let openedRouteCount = 0;

/** The room that is open beside the room list. */
export const OpenRoomIdContext = createContext<string | undefined>(undefined);

export function isSidePaneRoute({ key }: { key: string }): boolean {
  return key.startsWith(KEY_PREFIX);
}

export interface Destination {
  name: string;
  params?: { roomId?: string; screen?: string };
}

/** For `Home`, `params.screen` is the selected tab. */
export function getCurrentDestination({ routes, index }: NavigationState): Destination {
  const route = routes[index];
  if (!route) throw new Error(`The navigation state has no route at index ${index}`);
  if (route.name !== 'Home') return route;
  return { name: 'Home', params: { screen: getFocusedRouteNameFromRoute(route) ?? 'Rooms' } };
}

const PROFILE_ROUTE_NAMES = ['ConnectMoodle', 'DeleteAccount'];

/** The tab that a destination belongs to. */
export function getTabName({ name, params }: Destination): string {
  return params?.screen ?? (PROFILE_ROUTE_NAMES.includes(name) ? 'Profile' : 'Rooms');
}

export function isCurrentDestination(
  state: NavigationState,
  { name, params }: Destination
): boolean {
  const current = getCurrentDestination(state);
  return (
    current.name === name &&
    current.params?.roomId === params?.roomId &&
    current.params?.screen === params?.screen
  );
}

export function buildOpenAction(
  state: NavigationState,
  destination: Destination
): NavigationAction {
  openedRouteCount += 1;
  const routes = [...state.routes, { ...destination, key: `${KEY_PREFIX}${openedRouteCount}` }];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
