/** Registers the app with the phone's device adapters. */
import './polyfills';
import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { HalaqaApp, type PushService } from '@halaqa/screens';
import { phoneDevice } from './device/phone-device';

export function registerPhoneApp(pushService?: PushService): void {
  function PhoneApp(): ReactNode {
    return (
      <KeyboardProvider>
        <HalaqaApp device={phoneDevice} pushService={pushService} />
      </KeyboardProvider>
    );
  }
  // MainActivity and AppDelegate start the component of this name.
  AppRegistry.registerComponent('main', () => PhoneApp);
}
