/** The platform's recorder, players and file exchange with other apps. */
import type { ComponentType, Ref } from 'react';
import type { LocalFile, PlaybackSource } from '@halaqa/client';

export interface VoiceRecording {
  /** Resolves with AAC in `.m4a`, or MP3. Call it at most once. */
  stop(): Promise<LocalFile>;
  /** Ends the recording if it still runs, and deletes its file. */
  release(): Promise<void>;
}

export interface VoiceRecorder {
  /** Whether the microphone stays on while the app is not visible. */
  recordsInBackground: boolean;
  /** May reject with `PermissionDeniedError`. */
  start(): Promise<VoiceRecording>;
}

export interface AudioPlayerHandle {
  seek(positionSec: number): void;
}

export interface AudioPlayerProps {
  ref: Ref<AudioPlayerHandle>;
  source: PlaybackSource;
  isPaused: boolean;
  onLoad: (durationSec: number) => void;
  onProgress: (positionSec: number) => void;
  /** The system paused the sound, as for a call or unplugged headphones. */
  onInterrupt: () => void;
  onEnd: () => void;
  onError: () => void;
}

export interface VideoPlayerProps {
  source: PlaybackSource;
  label: string;
  onError: () => void;
}

/** A file in the media store. */
export type CachedFile = Pick<LocalFile, 'uri' | 'fileName' | 'mimeType'>;

export interface IncomingFileListener {
  /** Images arrive prepared as by `pickPhotos`. */
  onFiles: (files: LocalFile[]) => void;
  onDragChange: (isDragging: boolean) => void;
}

export interface MediaDevice {
  voiceRecorder: VoiceRecorder;
  /** Draws nothing. */
  AudioPlayer: ComponentType<AudioPlayerProps>;
  /** Fills its parent, starts at once and has the platform's controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** A phone shows the file in a viewer; a browser saves it among its downloads. */
  openFile(file: CachedFile): Promise<void>;
  /** Saves a copy among the user's own files. */
  saveFile(file: CachedFile): Promise<void>;
  canShareFile(file: Omit<CachedFile, 'uri'>): boolean;
  shareFile(file: CachedFile): Promise<void>;
  /** Reports pasted and dropped files. Returns the function that unsubscribes. */
  subscribeToIncomingFiles?: (listener: IncomingFileListener) => () => void;
}
