/** Applies the layout direction. The app's root needs one, and so does each modal. */
import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useDirection } from '../i18n/language';

export function DirectionView({ style, ...props }: ViewProps): ReactNode {
  const direction = useDirection();
  // react-native-web takes the direction as a prop and rejects it as a style.
  return (
    <View {...props} dir={direction} style={[Platform.OS !== 'web' && { direction }, style]} />
  );
}
