import { useEffect, useEffectEvent } from 'react';
import { useAudioControls } from './audio-playback';
import { useMediaViewer } from './media-provider';

/** Stops the sound and closes the viewer when the user leaves the room that has their controls. */
export function useMediaCleanup(roomId: string): void {
  const audio = useAudioControls();
  const viewer = useMediaViewer();
  const closeMedia = useEffectEvent(() => {
    audio.stop();
    viewer.close();
  });
  useEffect(() => () => closeMedia(), [roomId]);
}
