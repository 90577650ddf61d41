import { createLazyScreen } from '../../ui';

export const ProfileScreen = createLazyScreen(
  async () => (await import('./profile-screen')).ProfileScreen,
  { isTab: true }
);
