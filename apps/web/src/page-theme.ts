import { useEffect } from 'react';
import { useSystemTheme } from '@halaqa/screens';

/** Hands the theme's colours to page.css. */
export function PageTheme(): null {
  const { colors } = useSystemTheme();
  useEffect(() => {
    for (const role of ['primary', 'danger', 'background', 'text'] as const) {
      document.documentElement.style.setProperty(`--color-${role}`, colors[role]);
    }
  }, [colors]);
  return null;
}
