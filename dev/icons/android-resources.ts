import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@halaqa/screens/colors';
import {
  APP_ICON_SCALE,
  PALETTES,
  renderPng,
  renderVectorDrawable,
  type GeneratedFiles,
} from './artwork';

const ADAPTIVE_ICON_DP = 108;
/** A launcher shows the central 72 dp of an adaptive icon. */
const ADAPTIVE_ICON_SCALE = (APP_ICON_SCALE * 72) / ADAPTIVE_ICON_DP;
/** For Android 7, which has no adaptive icons. */
const LAUNCHER_PX_BY_DENSITY = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const ADAPTIVE_ICON = `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/ic_launcher_background" />
  <foreground android:drawable="@drawable/ic_launcher_foreground" />
  <monochrome android:drawable="@drawable/ic_launcher_monochrome" />
</adaptive-icon>
`;

function renderColors({ primary, background }: Colors): string {
  return `<resources>
  <color name="halaqa_primary">${primary}</color>
  <color name="halaqa_background">${background}</color>
  <color name="ic_launcher_background">${PALETTES.appIcon.background}</color>
</resources>
`;
}

export async function renderAndroidResources(): Promise<GeneratedFiles> {
  const { appIcon, monochrome, light, dark } = PALETTES;
  const files: GeneratedFiles = {
    'values/colors.xml': renderColors(LIGHT_COLORS),
    'values-night/colors.xml': renderColors(DARK_COLORS),
    'mipmap-anydpi-v26/ic_launcher.xml': ADAPTIVE_ICON,
    'drawable/ic_launcher_foreground.xml': renderVectorDrawable(
      { ...appIcon, scale: ADAPTIVE_ICON_SCALE },
      ADAPTIVE_ICON_DP
    ),
    'drawable/ic_launcher_monochrome.xml': renderVectorDrawable(
      { ...monochrome, scale: ADAPTIVE_ICON_SCALE },
      ADAPTIVE_ICON_DP
    ),
    'drawable/ic_notification.xml': renderVectorDrawable({ ...monochrome, scale: 22 / 24 }, 24),
    'drawable/launch_logo.xml': renderVectorDrawable({ ...light, scale: 120 / 288 }, 288),
    'drawable-night/launch_logo.xml': renderVectorDrawable({ ...dark, scale: 120 / 288 }, 288),
  };
  const roundIcon = { ...appIcon, scale: APP_ICON_SCALE, cornerRadius: 0.5 };
  for (const [density, sizePx] of Object.entries(LAUNCHER_PX_BY_DENSITY)) {
    files[`mipmap-${density}/ic_launcher.png`] = await renderPng(roundIcon, sizePx);
  }
  return files;
}
