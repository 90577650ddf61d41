/** Keeps a screen above the keyboard. An edge-to-edge Android window is not resized for it. */
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { KeyboardSpacerProps } from '@halaqa/screens';

export function KeyboardSpacer(props: KeyboardSpacerProps): ReactNode {
  // The keyboard covers the bottom inset, which the screen has already left free.
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}
