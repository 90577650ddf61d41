export { readSettings, SettingsError } from './config/read-settings';
export type { Settings } from './config/settings-schema';
export type { Clock } from './context';
export type { Mail, Mailer } from './mail/mailer';
export { startServer, type RunningServer, type ServerOptions } from './server';
export type { ByteRange, FileStore } from './storage/file-store';
