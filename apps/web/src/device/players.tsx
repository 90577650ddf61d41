/** The browser's media elements. The download cookie authorizes a streamed source. */
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { AudioPlayerProps, VideoPlayerProps } from '@halaqa/screens';

export function AudioPlayer({ ref, source, isPaused, ...events }: AudioPlayerProps): ReactNode {
  const element = useRef<HTMLAudioElement>(null);
  useImperativeHandle(ref, () => ({
    seek(positionSec) {
      if (element.current) element.current.currentTime = positionSec;
    },
  }));

  // Safari refuses to play if the download outlasted the press. Other failures raise `error`.
  const handleRefusal = useEffectEvent((error: DOMException) => {
    if (error.name === 'NotAllowedError') events.onInterrupt();
  });
  useEffect(() => {
    if (isPaused) element.current?.pause();
    else element.current?.play().catch((error: DOMException) => handleRefusal(error));
  }, [isPaused]);

  return (
    <audio
      ref={element}
      src={source.uri}
      onLoadedMetadata={({ currentTarget }) => events.onLoad(currentTarget.duration)}
      onTimeUpdate={({ currentTarget }) => events.onProgress(currentTarget.currentTime)}
      onPause={({ currentTarget }) => currentTarget.paused && events.onInterrupt()}
      onEnded={events.onEnd}
      onError={events.onError}
    />
  );
}

export function VideoPlayer({ source, label, onError }: VideoPlayerProps): ReactNode {
  return (
    <video
      src={source.uri}
      aria-label={label}
      controls
      autoPlay
      playsInline
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
