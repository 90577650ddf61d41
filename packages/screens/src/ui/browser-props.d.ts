/** Props that react-native-web adds, and that React Native ignores. */
import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    'aria-current'?: 'page';
    onKeyDown?: (event: { nativeEvent: { key: string } }) => void;
    dir?: 'ltr' | 'rtl' | 'auto';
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
