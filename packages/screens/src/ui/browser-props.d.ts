/** Props that react-native-web adds, and that React Native ignores. */
import type { GestureResponderEvent } from 'react-native';

declare module 'react-native' {
  interface ViewProps {
    onKeyDown?: (event: GestureResponderEvent & { nativeEvent: { key: string } }) => void;
    'aria-current'?: 'page';
    dir?: 'ltr' | 'rtl' | 'auto';
    'aria-controls'?: string;
  }
  interface ViewStyle {
    visibility?: 'hidden';
  }
  interface TextProps {
    href?: string;
    dir?: 'ltr' | 'rtl' | 'auto';
  }
  interface TextInputProps {
    'aria-invalid'?: boolean;
    rows?: number;
  }
  interface PressableStateCallbackType {
    hovered?: boolean;
  }
}
