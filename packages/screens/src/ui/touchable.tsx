/** The base of everything that can be pressed: a role, and hover, pressed and disabled feedback. */
import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      onKeyDown={event => {
        props.onKeyDown?.(event);
        // react-native-web handles the space bar only for buttons.
        if (event.nativeEvent.key !== ' ' || role === 'button' || props.disabled) return;
        event.preventDefault();
        props.onPress?.(event);
      }}
      style={({ pressed, hovered }) => [
        style,
        hovered && !props['aria-current'] && styles.hovered,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A lower opacity would take text below a contrast of 4.5:1.
  hovered: { filter: 'brightness(0.95)' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
