/** Colours by role, the size scales, and the way components get their styles. */
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type ColorRole = keyof Colors;
/** The colours that tint tags, notices and avatars. Violet and blue only tell people apart. */
export type Tone =
  'primary' | 'danger' | 'success' | 'warning' | 'violet' | 'blue' | 'secondaryText';

export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic-Regular',
  semibold: 'IBMPlexSansArabic-SemiBold',
};

/** Line heights leave room for Arabic ascenders and vowel marks. */
const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 32, lineHeight: 48 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 26 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 22 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 22 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 18 },
};
export type TextVariant = keyof typeof TYPOGRAPHY;

const SCALES = {
  typography: TYPOGRAPHY,
  spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { control: 10, pill: 14, card: 16, composer: 24, full: 999 },
  sizes: {
    touchTarget: 44,
    control: 48,
    header: 56,
    messageWidth: 280,
    dialogWidth: 440,
    contentWidth: 640,
  },
};

export interface Theme extends Readonly<typeof SCALES> {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { ...SCALES, isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { ...SCALES, isDark: true, colors: DARK_COLORS };

const WIDE_LAYOUT_MIN_WIDTH = 900;

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Adds a system listener, so only the root calls it. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** A wash of the light theme's dark warning colour would be beige, so it takes amber. */
const WASH_HUES = { [LIGHT_COLORS.warning]: '#F5A000' };

/** Returns the background for content of a six-digit hex colour: its hue at 12% opacity. */
export function getWashColor(color: string): string {
  return `${WASH_HUES[color] ?? color}1F`;
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(build(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
