export { HalaqaApp, type HalaqaAppProps } from './app/halaqa-app';
export type * from './device/device';
export type * from './features/notifications/push-service';
export type * from './device/media-device';
export { useFormatters } from './i18n/formatters';
export {
  AppText,
  createLazyComponent,
  createStyles,
  FONT_FAMILIES,
  Icon,
  Touchable,
  useFieldStyles,
  useSystemTheme,
  useTheme,
} from './ui';
