/** An inline explanation, warning or error. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Row } from './card';
import { Icon, type IconSource } from './icon';
import { createStyles, getWashColor, useTheme } from './theme';

export const TONE_ICONS = {
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export interface NoticeProps {
  text: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconSource;
}

export function Notice({
  text,
  tone = 'primary',
  icon = TONE_ICONS[tone],
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = getWashColor(useTheme().colors[tone]);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      gap="md"
      style={[styles.notice, tone === 'warning' && styles.warning, { backgroundColor }]}
    >
      <Icon source={icon} color={tone} />
      <AppText variant="detail" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ colors, isDark, spacing, radii }) => ({
  // Its amber wash turns grey on navy.
  warning: { borderWidth: isDark ? 1 : 0, borderColor: colors.warning },
  notice: { padding: spacing.md, borderRadius: radii.control },
  // Without a minimum width, a browser lets a long address overflow instead of breaking it.
  text: { flex: 1, minWidth: 0 },
}));
