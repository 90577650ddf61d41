import { useEffect } from 'react';
import { useTheme } from '@halaqa/screens';

/** Hands the theme's colours to page.css. */
export function PageTheme(): null {
  const { colors } = useTheme();
  useEffect(() => {
    for (const role of ['primary', 'background', 'text'] as const) {
      document.documentElement.style.setProperty(`--color-${role}`, colors[role]);
    }
  }, [colors]);
  return null;
}
