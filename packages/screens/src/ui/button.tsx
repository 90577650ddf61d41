/** Buttons with a label, and buttons with only an icon. */
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconSource } from './icon';
import { createStyles, getWashColor, useTheme, type ColorRole } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  danger: 'onPrimary',
} satisfies Record<string, ColorRole>;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress?: () => void;
  icon?: IconSource;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
  variant?: keyof typeof CONTENT_COLORS;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
}

export function Button({
  label,
  icon,
  isDirectional,
  variant = 'primary',
  isPending,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      {...props}
      onPress={() => !isPending && onPress?.()}
      style={[styles.button, styles[variant], style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isPending && icon && <Icon source={icon} color={color} isDirectional={isDirectional} />}
      <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconSource;
  color?: ColorRole;
}

/** `label` is what a screen reader announces. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  color = CONTENT_COLORS[variant],
  isDirectional,
  isPending,
  onPress,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      {...props}
      onPress={() => !isPending && onPress?.()}
      style={[styles.iconButton, variant === 'primary' && styles.large, styles[variant], style]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon source={icon} size="large" color={color} isDirectional={isDirectional} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  button: {
    minWidth: 80,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  large: { width: sizes.control, height: sizes.control },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: getWashColor(colors.primary) },
  plain: {},
  danger: { backgroundColor: colors.dangerFill },
}));
