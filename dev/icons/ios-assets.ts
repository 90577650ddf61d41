import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@halaqa/screens/colors';
import { APP_ICON_SCALE, PALETTES, renderPng, type GeneratedFiles } from './artwork';

const APP_ICON_PX = 1024;
const LAUNCH_LOGO_PT = 120;

function renderContents(entries: object = {}): string {
  return `${JSON.stringify({ ...entries, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

/** The light variant is the default one, so it names no appearance. */
function describeVariant(appearance: string): object {
  const appearances = [{ appearance: 'luminosity', value: appearance }];
  return { idiom: 'universal', ...(appearance !== 'light' && { appearances }) };
}

function renderColorSet(role: keyof Colors): string {
  const variants = Object.entries({ light: LIGHT_COLORS[role], dark: DARK_COLORS[role] });
  const colors = variants.map(([appearance, hex]) => {
    const [red, green, blue] = [1, 3, 5].map(index => `0x${hex.slice(index, index + 2)}`);
    const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
    return { ...describeVariant(appearance), color };
  });
  return renderContents({ colors });
}

async function renderAppIcon(): Promise<GeneratedFiles> {
  const palettes = {
    light: PALETTES.appIcon,
    dark: { ...PALETTES.dark, background: DARK_COLORS.background },
    tinted: { ...PALETTES.monochrome, background: '#000000' },
  };
  const size = `${APP_ICON_PX}x${APP_ICON_PX}`;
  const files: GeneratedFiles = {};
  const images = [];
  for (const [appearance, palette] of Object.entries(palettes)) {
    const filename = `${appearance}.png`;
    const artwork = { ...palette, scale: APP_ICON_SCALE };
    files[`AppIcon.appiconset/${filename}`] = await renderPng(artwork, APP_ICON_PX);
    images.push({ ...describeVariant(appearance), filename, platform: 'ios', size });
  }
  return { ...files, 'AppIcon.appiconset/Contents.json': renderContents({ images }) };
}

async function renderLaunchLogo(): Promise<GeneratedFiles> {
  const files: GeneratedFiles = {};
  const images = [];
  for (const appearance of ['light', 'dark'] as const) {
    const artwork = { ...PALETTES[appearance], scale: 1 };
    for (const density of [2, 3]) {
      const filename = `${appearance}@${density}x.png`;
      files[`LaunchLogo.imageset/${filename}`] = await renderPng(artwork, LAUNCH_LOGO_PT * density);
      images.push({ ...describeVariant(appearance), filename, scale: `${density}x` });
    }
  }
  return { ...files, 'LaunchLogo.imageset/Contents.json': renderContents({ images }) };
}

export async function renderIosAssets(): Promise<GeneratedFiles> {
  return {
    'Contents.json': renderContents(),
    'AccentColor.colorset/Contents.json': renderColorSet('primary'),
    'LaunchBackground.colorset/Contents.json': renderColorSet('background'),
    ...(await renderAppIcon()),
    ...(await renderLaunchLogo()),
  };
}
