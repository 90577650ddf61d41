/** Brief feedback at the top of the screen. */
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../app/contexts';
import { AppText } from './app-text';
import { getFloatingSurfaceStyle } from './floating-surface';
import { Icon } from './icon';
import { TONE_ICONS, type NoticeProps } from './notice';
import { createStyles } from './theme';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 6000;

export interface Toast extends NoticeProps {
  onPress?: () => void;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns the function that shows a toast. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}

function ToastView({ text, tone = 'success', icon = TONE_ICONS[tone], onPress }: Toast): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Icon source={icon} color={tone} />
      <AppText variant="detail" numberOfLines={4} style={styles.text}>
        {text}
      </AppText>
    </>
  );
  if (!onPress) return <View style={[styles.toast, styles.passThrough]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.toast}>
      {content}
    </Touchable>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs = toast.tone === 'danger' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress(): void {
    setToast(null);
    toast?.onPress?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.region, { top }]}>
        {toast && <ToastView {...toast} onPress={toast.onPress && handlePress} />}
      </View>
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors, isDark, spacing, radii, sizes }) => ({
  region: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    marginTop: sizes.header + spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    ...getFloatingSurfaceStyle({ colors, isDark }),
  },
  passThrough: { pointerEvents: 'none' },
  text: { flexShrink: 1 },
}));
