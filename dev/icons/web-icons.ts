import { APP_ICON_SCALE, PALETTES, renderPng, renderSvg, type GeneratedFiles } from './artwork';

/** A mask may crop a maskable icon to this fraction of its width. */
const MASKABLE_SAFE_ZONE = 0.8;

export async function renderWebIcons(): Promise<GeneratedFiles> {
  const square = { ...PALETTES.appIcon, scale: APP_ICON_SCALE };
  const rounded = { ...square, cornerRadius: 0.22 };
  const maskable = { ...square, scale: APP_ICON_SCALE * MASKABLE_SAFE_ZONE };
  const favicon = { ...rounded, scale: 0.88 };
  return {
    'favicon.svg': renderSvg(favicon, 32),
    'favicon.png': await renderPng(favicon, 32),
    'apple-touch-icon.png': await renderPng(square, 180),
    'icon-192.png': await renderPng(rounded, 192),
    'icon-512.png': await renderPng(rounded, 512),
    'icon-maskable-512.png': await renderPng(maskable, 512),
  };
}
