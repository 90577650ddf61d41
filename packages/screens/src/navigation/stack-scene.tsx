/** Wraps each screen of the stack, and unmounts those that a side pane selection has covered. */
import { useNavigationState, usePreventRemoveContext, type Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { HasBackButtonContext, useIsWideLayout } from '../ui';
import { isSidePaneRoute } from './side-pane-routes';

interface StackSceneProps {
  route: Route<string>;
  children: ReactNode;
}

export function StackScene({ route, children }: StackSceneProps): ReactNode {
  const isWide = useIsWideLayout();
  const hasUnsavedChanges = usePreventRemoveContext().preventedRoutes[route.key]?.preventRemove;
  const isCovered = useNavigationState(({ routes }) => {
    const index = routes.findIndex(({ key }) => key === route.key);
    return index >= 0 && routes.slice(index + 1).some(isSidePaneRoute);
  });
  if (isCovered && !hasUnsavedChanges) return null;
  const isTopLevel = isWide && (route.name === 'RoomChat' || isSidePaneRoute(route));
  return <HasBackButtonContext value={!isTopLevel}>{children}</HasBackButtonContext>;
}
