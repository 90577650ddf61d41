/** Provides the audio player and the full-screen viewer to every screen. */
import { createContext, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { selectIsMediaRemoved, type MediaFile } from '@halaqa/client';
import { useAccountSelector, useRequiredContext } from '../../app/contexts';
import { createLazyComponent, renderSheetPlaceholder } from '../../ui';
import { AudioPlaybackProvider, useAudioControls } from './audio-playback';

const MediaViewer = createLazyComponent(
  async () => (await import('./media-viewer')).MediaViewer,
  renderSheetPlaceholder
);

interface ViewerControls {
  /** Null while the viewer is closed. */
  file: MediaFile | null;
  open: (file: MediaFile) => void;
  close: () => void;
}

const ViewerContext = createContext<ViewerControls | null>(null);

export function useMediaViewer(): ViewerControls {
  return useRequiredContext(ViewerContext, 'ViewerContext');
}

function ViewerProvider({ children }: { children: ReactNode }): ReactNode {
  const audio = useAudioControls();
  const [file, setFile] = useState<MediaFile | null>(null);
  const isRemoved = useAccountSelector(state => file && selectIsMediaRemoved(state, file));
  if (isRemoved) setFile(null);

  const viewer = useMemo(
    (): ViewerControls => ({
      file,
      open(opened) {
        if (opened.attachment.mimeType.startsWith('video/')) audio.pause();
        Keyboard.dismiss();
        setFile(opened);
      },
      close: () => setFile(null),
    }),
    [audio, file]
  );

  return (
    <ViewerContext value={viewer}>
      {children}
      {file && <MediaViewer key={file.attachment.id} file={file} onClose={viewer.close} />}
    </ViewerContext>
  );
}

export function MediaProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <AudioPlaybackProvider>
      <ViewerProvider>{children}</ViewerProvider>
    </AudioPlaybackProvider>
  );
}
