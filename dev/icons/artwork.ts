/** Draws the logo in the formats that the platforms take. */
import sharp from 'sharp';
import { DARK_COLORS, LIGHT_COLORS } from '@halaqa/screens/colors';
import { LOGO_PATHS, LOGO_SIZE } from '@halaqa/screens/logo-paths';

/** File contents by path. */
export type GeneratedFiles = Record<string, string | Buffer>;

export interface Artwork {
  body: string;
  speaker: string;
  /** The logo's width as a fraction of the image's. */
  scale: number;
  background?: string;
  /** The background's corner radius as a fraction of the image's width. */
  cornerRadius?: number;
}

export const PALETTES = {
  light: { body: LIGHT_COLORS.primary, speaker: LIGHT_COLORS.text },
  dark: { body: DARK_COLORS.primary, speaker: DARK_COLORS.text },
  monochrome: { body: '#FFFFFF', speaker: '#FFFFFF' },
  appIcon: {
    body: LIGHT_COLORS.onPrimary,
    speaker: DARK_COLORS.primary,
    background: LIGHT_COLORS.primary,
  },
};

/** The logo's share of the visible part of an app icon. */
export const APP_ICON_SCALE = 0.72;

function measureCanvas(scale: number): { side: number; margin: number } {
  const side = Math.round(LOGO_SIZE / scale);
  return { side, margin: (side - LOGO_SIZE) / 2 };
}

export function renderSvg(artwork: Artwork, sizePx: number): string {
  const { side, margin } = measureCanvas(artwork.scale);
  const radius = Math.round(side * (artwork.cornerRadius ?? 0));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${side} ${side}">
  <rect width="${side}" height="${side}" rx="${radius}" fill="${artwork.background ?? 'none'}" />
  <g transform="translate(${margin} ${margin})">
    <path fill="${artwork.body}" d="${LOGO_PATHS.body}" />
    <path fill="${artwork.speaker}" d="${LOGO_PATHS.speaker}" />
  </g>
</svg>
`;
}

export function renderPng(artwork: Artwork, sizePx: number): Promise<Buffer> {
  const image = sharp(Buffer.from(renderSvg(artwork, sizePx)));
  // The App Store refuses an icon that has an alpha channel.
  const isOpaque = artwork.background && !artwork.cornerRadius;
  return (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toBuffer();
}

/** An Android vector drawable of the logo, without the background. */
export function renderVectorDrawable(artwork: Artwork, sizeDp: number): string {
  const { side, margin } = measureCanvas(artwork.scale);
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">
  <group android:translateX="${margin}" android:translateY="${margin}">
    <path android:fillColor="${artwork.body}" android:pathData="${LOGO_PATHS.body}" />
    <path android:fillColor="${artwork.speaker}" android:pathData="${LOGO_PATHS.speaker}" />
  </group>
</vector>
`;
}
