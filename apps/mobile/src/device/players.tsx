/** Audio and video playback. */
import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type ReactVideoSource, type VideoRef } from 'react-native-video';
import type { PlaybackSource } from '@halaqa/client';
import type { AudioPlayerProps, VideoPlayerProps } from '@halaqa/screens';

function useVideoSource({ uri, accessToken }: PlaybackSource): ReactVideoSource {
  return useMemo(
    () => (accessToken ? { uri, headers: { Authorization: `Bearer ${accessToken}` } } : { uri }),
    [uri, accessToken]
  );
}

export function AudioPlayer({ ref, source, isPaused, ...events }: AudioPlayerProps): ReactNode {
  const player = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({ seek: positionSec => player.current?.seek(positionSec) }));
  return (
    <Video
      ref={player}
      source={useVideoSource(source)}
      paused={isPaused}
      ignoreSilentSwitch="ignore"
      onLoad={({ duration }) => events.onLoad(duration)}
      onProgress={({ currentTime }) => events.onProgress(currentTime)}
      onAudioBecomingNoisy={events.onInterrupt}
      onAudioFocusChanged={({ hasAudioFocus }) => !hasAudioFocus && events.onInterrupt()}
      onEnd={events.onEnd}
      onError={events.onError}
    />
  );
}

export function VideoPlayer({ source, label, onError }: VideoPlayerProps): ReactNode {
  return (
    <Video
      source={useVideoSource(source)}
      accessibilityLabel={label}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
