/** The platform features that the screens use. Each app's entry point hands in its own. */
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import type { ClientDevice, LocalFile } from '@halaqa/client';
import type { Language, WallClockTime } from '@halaqa/contract';
import type { MediaDevice } from './media-device';

export interface ServerAddressPolicy {
  /** Empty if the build names no server, in which case Welcome asks for one. */
  defaultUrl: string;
  isEditable: boolean;
  allowsCleartext: boolean;
}

export interface DeviceKeyboard {
  isPhysical(): boolean;
  /** Moves the focus to `view` if the focused control has been hidden or removed. */
  recoverFocus(view: View): void;
  /** Skips the Escape that closes a modal. Returns the function that unsubscribes. */
  subscribeToEscape(listener: () => void): () => void;
}

export interface PlatformLocale {
  /** Whether a change of language never needs a reload, so that open forms keep their input. */
  switchesInPlace?: boolean;
  /** Tells the platform the interface language and its layout direction. */
  apply(language: Language): void;
  /** Reloads the app if the platform needs that to complete a change of direction. */
  reloadIfNeeded(language: Language): Promise<void>;
}

export interface DateTimeInputProps {
  label: string;
  /** In the device's time zone. */
  value: WallClockTime;
  onChange: (value: WallClockTime) => void;
}

export interface PhotoPickOptions {
  source: 'library' | 'camera';
  /** Browsers and older Android versions cannot enforce it. */
  limit: number;
}

export interface KeyboardSpacerProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface EdgeFadeProps {
  fadeWidth: number;
  children: ReactNode;
}

export interface Device extends ClientDevice, MediaDevice {
  server: ServerAddressPolicy;
  /** Whether the system opens the app for a `halaqa://` address. */
  handlesAppUrlScheme?: boolean;
  locale: PlatformLocale;
  /** Returns `percent` of the window's height, in points. */
  getResponsiveHeight: (percent: number) => number;
  /** Unset on a phone. */
  keyboard?: DeviceKeyboard;
  /** Makes a browser ask before it reloads or closes the page, until the result is called. */
  guardPageUnload?: () => () => void;
  /** Asks the platform not to evict `storage`. Unset where it never does. */
  requestPersistentStorage?: () => void;
  /**
   * Resolves with JPEGs or PNGs of at most 2048 px, and unchanged GIFs. An image that the device
   * cannot decode comes unchanged and without `width`. May reject with `PermissionDeniedError`.
   */
  pickPhotos(options: PhotoPickOptions): Promise<LocalFile[]>;
  /** Opens the app's page in the system's settings. A browser has no way to. */
  openSettings?: () => Promise<void>;
  /** Resolves with no files if the user cancels. */
  pickDocuments(options: { multiple: boolean }): Promise<LocalFile[]>;
  copyText(text: string): Promise<void>;
  /** Opens the system's share sheet, where there is one. Also resolves if the user cancels. */
  shareText?: (text: string) => Promise<void>;
  /** Hands a `halaqa://` link to the phone app. Only a phone's browser has this. */
  openPhoneApp?: (url: string) => void;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Fades its children to transparent at the left and right edges. */
  EdgeFade: ComponentType<EdgeFadeProps>;
  /** A full-screen view that keeps its children above the on-screen keyboard. */
  KeyboardSpacer: ComponentType<KeyboardSpacerProps>;
}
