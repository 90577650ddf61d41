/** Replaces the native modules that vitest-native's presets do not cover. */
import { vi } from 'vitest';

vi.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({ languageTag: 'en', isRTL: false }),
  getTimeZone: () => 'UTC',
}));

vi.mock('expo-image', () => ({ Image: 'ExpoImage' }));

// The package fails to load under vitest-native. The browser journeys use the real one.
vi.mock('react-native-element-dropdown', () => ({ Dropdown: 'Dropdown' }));

// vitest-native's preset lacks most builder methods. The browser journeys drive the real gestures.
vi.mock('react-native-gesture-handler', () => {
  const gestureBuilder = new Proxy({}, { get: () => () => gestureBuilder });
  return {
    Gesture: gestureBuilder,
    GestureDetector: ({ children }) => children,
    GestureHandlerRootView: 'GestureHandlerRootView',
    MouseButton: {},
  };
});
