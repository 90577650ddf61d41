/** Loads one track into the device's player, from the position that it had reached. */
import { useEffect, useEffectEvent, type ReactNode, type RefObject } from 'react';
import type { MediaFile } from '@halaqa/client';
import { useDevice } from '../../app/contexts';
import type { AudioPlayerHandle } from '../../device/media-device';
import { usePlaybackSource } from './use-playback-source';

const STREAM_START_TIMEOUT_MS = 15_000;

export interface Playback {
  file: MediaFile;
  status: 'playing' | 'paused' | 'failed';
  isLoaded: boolean;
  positionSec: number;
  durationSec?: number;
}

interface AudioTrackProps {
  playerRef: RefObject<AudioPlayerHandle | null>;
  playback: Playback;
  onChange: (change: Partial<Playback>) => void;
  onInterrupt: () => void;
  onEnd: () => void;
}

export function AudioTrack({
  playerRef,
  playback,
  onChange,
  onInterrupt,
  onEnd,
}: AudioTrackProps): ReactNode {
  const { AudioPlayer } = useDevice();
  const reportFailure = (): void => onChange({ status: 'failed', isLoaded: false });
  const source = usePlaybackSource(playback.file, { onCancel: onEnd, onError: reportFailure });

  const isStarting = source !== null && playback.status === 'playing' && !playback.isLoaded;
  const handleTimeout = useEffectEvent(reportFailure);
  useEffect(() => {
    if (!isStarting) return undefined;
    const timer = setTimeout(() => handleTimeout(), STREAM_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStarting]);

  function handleLoad(durationSec: number): void {
    if (playback.positionSec > 0) playerRef.current?.seek(playback.positionSec);
    // A stream without an index has an infinite duration in a browser, and a negative one on Android.
    const isKnown = Number.isFinite(durationSec) && durationSec > 0;
    onChange({ isLoaded: true, durationSec: isKnown ? durationSec : undefined });
  }

  if (!source) return null;
  return (
    <AudioPlayer
      ref={playerRef}
      source={source}
      isPaused={playback.status === 'paused'}
      onLoad={handleLoad}
      onProgress={positionSec => playback.isLoaded && onChange({ positionSec })}
      onInterrupt={onInterrupt}
      onEnd={onEnd}
      onError={reportFailure}
    />
  );
}
