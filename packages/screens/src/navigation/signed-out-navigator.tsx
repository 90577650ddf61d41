/** The screens before sign-in. On a phone they open no links: pending-url.ts keeps those. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SignInScreen } from '../features/accounts/sign-in-screen';
import { SignUpScreen } from '../features/accounts/sign-up-screen';
import { WelcomeScreen } from '../features/accounts/welcome-screen';
import { createLazyScreen } from '../ui';
import { NavigationRoot } from './navigation-root';
import type { SignedOutRoutes } from './routes';
import { SignedOutLayout } from './signed-out-layout';
import { SIGNED_OUT_LINKING } from './signed-out-linking';

const Stack = createNativeStackNavigator<SignedOutRoutes>();
const ResetPasswordScreen = createLazyScreen(
  async () => (await import('../features/accounts/reset-password-screen')).ResetPasswordScreen
);

export function SignedOutNavigator(): ReactNode {
  return (
    <NavigationRoot linking={Platform.OS === 'web' ? SIGNED_OUT_LINKING : undefined}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ children }) => <SignedOutLayout>{children}</SignedOutLayout>}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
