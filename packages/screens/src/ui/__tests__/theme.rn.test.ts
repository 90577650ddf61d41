import { describe, expect, it } from 'vitest';
import { DARK_THEME, LIGHT_THEME } from '../theme';

const TEXT_ROLES = [
  'text',
  'secondaryText',
  'primary',
  'danger',
  'success',
  'warning',
  'violet',
  'blue',
];
const WASH_OPACITY = 0.12;

const parseChannels = color => color.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255);

function computeLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const luminances = [foreground, background].map(channels => computeLuminance(channels) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme reaches a contrast of 4.5', (_name, { colors }) => {
  const getChannels = role => parseChannels(colors[role]);

  it.each(TEXT_ROLES)('for %s on every surface', role => {
    for (const surface of ['background', 'surface', 'mutedSurface']) {
      expect(computeContrast(getChannels(role), getChannels(surface))).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(TEXT_ROLES)('for %s on its own wash', role => {
    for (const surface of ['background', 'surface']) {
      const wash = getChannels(surface).map(
        (value, index) => value + (getChannels(role)[index] - value) * WASH_OPACITY
      );
      expect(computeContrast(getChannels(role), wash)).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(['primary', 'dangerFill'])('for the label of a %s button', fill => {
    expect(computeContrast(getChannels('onPrimary'), getChannels(fill))).toBeGreaterThanOrEqual(
      4.5
    );
  });
});
