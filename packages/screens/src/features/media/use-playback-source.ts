/** Finds where a player should read `file` from: the media cache, or a stream from the server. */
import { useEffect, useEffectEvent, useState } from 'react';
import type { MediaFile, PlaybackSource } from '@halaqa/client';
import { useAccount } from '../../app/contexts';

interface SourceEvents {
  onCancel: () => void;
  onError: () => void;
}

/** Returns null while loading. */
export function usePlaybackSource(file: MediaFile, events: SourceEvents): PlaybackSource | null {
  const { media } = useAccount();
  const [source, setSource] = useState<PlaybackSource | null>(null);
  const handleCancel = useEffectEvent(events.onCancel);
  const handleError = useEffectEvent(events.onError);
  useEffect(() => {
    let isMounted = true;
    media.loadForPlayback(file).then(
      loaded => isMounted && (loaded ? setSource(loaded) : handleCancel()),
      () => isMounted && handleError()
    );
    return () => {
      isMounted = false;
      media.cancel(file);
    };
  }, [media, file]);
  return source;
}
