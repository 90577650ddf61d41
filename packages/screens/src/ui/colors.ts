/** The colours by role. The icon generator reads them too, so this file imports nothing. */

export const LIGHT_COLORS = {
  primary: '#006B7A',
  onPrimary: '#FFFFFF',
  danger: '#B00020',
  dangerFill: '#B00020',
  success: '#17693A',
  warning: '#825000',
  violet: '#6941B5',
  blue: '#2456B3',
  background: '#FAFAFA',
  surface: '#FFFFFF',
  mutedSurface: '#E8E8E8',
  text: '#1A1A2E',
  secondaryText: '#555B6E',
  divider: '#E1E3E8',
  outline: '#868C9C',
  scrim: '#0B0B1899',
  mediaBackground: '#0B0B18',
  onMedia: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  primary: '#00D9FF',
  onPrimary: '#1A1A2E',
  // As text, dangerFill would stay below 4.5:1 on the surface colours.
  danger: '#EE94A3',
  dangerFill: '#CF6679',
  success: '#5BD79A',
  warning: '#F5BD5C',
  violet: '#C3ABFF',
  blue: '#8FB8FF',
  background: '#1A1A2E',
  surface: '#16213E',
  mutedSurface: '#2D3250',
  text: '#F1F4FA',
  secondaryText: '#AEB6CC',
  divider: '#2D3250',
  outline: '#6F7898',
  scrim: '#05050CB3',
  mediaBackground: '#0B0B18',
  onMedia: '#FFFFFF',
};
