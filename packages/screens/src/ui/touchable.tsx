/** The base of everything that can be pressed: a role, and hover, pressed and disabled feedback. */
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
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
  hovered: { opacity: 0.9 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
