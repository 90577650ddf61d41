import { createLazyComponent } from '../../ui';

/** Its parent has the picture's size, and is empty until the library has loaded. */
export const Image = createLazyComponent(
  async () => (await import('expo-image')).Image,
  () => null
);
