/** The app's one audio player. It is outside the list, so a track outlasts its scrolled-away row. */
import { createContext, useContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { selectIsMediaRemoved, type MediaFile } from '@halaqa/client';
import { useAccountSelector, useRequiredContext } from '../../app/contexts';
import type { AudioPlayerHandle } from '../../device/media-device';
import { AudioTrack, type Playback } from './audio-track';

interface AudioControls {
  /** Resumes `file`, or starts it in place of the current track. */
  play: (file: MediaFile) => void;
  seek: (file: MediaFile, positionSec: number) => void;
  pause: () => void;
  stop: () => void;
}

const ControlsContext = createContext<AudioControls | null>(null);
const PlaybackContext = createContext<Playback | null>(null);

function matchPlayback(playback: Playback | null, file: MediaFile): Playback | null {
  return playback?.file.attachment.id === file.attachment.id ? playback : null;
}

function continueOrStart(playback: Playback | null, file: MediaFile): Playback {
  return (
    matchPlayback(playback, file) ?? { file, status: 'playing', isLoaded: false, positionSec: 0 }
  );
}

export function useAudioControls(): AudioControls {
  return useRequiredContext(ControlsContext, 'ControlsContext');
}

/** Returns null unless `file` is the current track. */
export function usePlayback(file: MediaFile): Playback | null {
  return matchPlayback(useContext(PlaybackContext), file);
}

export function AudioPlaybackProvider({ children }: { children: ReactNode }): ReactNode {
  const player = useRef<AudioPlayerHandle>(null);
  const [playback, setPlayback] = useState<Playback | null>(null);
  const isRemoved = useAccountSelector(
    state => playback && selectIsMediaRemoved(state, playback.file)
  );
  if (isRemoved) setPlayback(null);

  const controls = useMemo(
    (): AudioControls => ({
      play: file =>
        setPlayback(current => ({ ...continueOrStart(current, file), status: 'playing' })),
      seek(file, positionSec) {
        player.current?.seek(positionSec);
        setPlayback(current => ({ ...continueOrStart(current, file), positionSec }));
      },
      pause: () =>
        setPlayback(current =>
          current?.status === 'playing' ? { ...current, status: 'paused' } : current
        ),
      stop: () => setPlayback(null),
    }),
    []
  );

  return (
    <ControlsContext value={controls}>
      <PlaybackContext value={playback}>{children}</PlaybackContext>
      {playback && playback.status !== 'failed' && (
        <AudioTrack
          key={playback.file.attachment.id}
          playerRef={player}
          playback={playback}
          onChange={change => setPlayback(current => current && { ...current, ...change })}
          onInterrupt={controls.pause}
          onEnd={controls.stop}
        />
      )}
    </ControlsContext>
  );
}
