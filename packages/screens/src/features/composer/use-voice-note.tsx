/** Connects a voice session to the screen: its errors, the app's state and the audio player. */
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { PermissionDeniedError } from '@halaqa/client';
import { ApiError } from '@halaqa/contract';
import { useDevice } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { translateError } from '../../i18n/error-texts';
import { useToast } from '../../ui';
import { PermissionSheet } from '../files/permission-sheet';
import { useAudioControls } from '../media/audio-playback';
import type { QueueFile } from './outgoing-files';
import { createVoiceSession, type VoiceSession, type VoiceState } from './voice-session';

export interface VoiceNote {
  state: VoiceState;
  session: VoiceSession;
  start: (options: { isHeld: boolean }) => void;
  send: () => void;
  /** Null until the microphone is refused. */
  permissionSheet: ReactNode;
}

export function useVoiceNote(queueFile: QueueFile): VoiceNote {
  const { t } = useTranslation();
  const { voiceRecorder } = useDevice();
  const navigation = useNavigation();
  const showToast = useToast();
  const audio = useAudioControls();
  const [session] = useState(() => createVoiceSession(voiceRecorder));
  const [isDenied, setIsDenied] = useState(false);
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const send = useAction(() => session.send(file => queueFile({ type: 'voice' }, file)));

  useEffect(() => navigation.addListener('blur', () => session.stop()), [navigation, session]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background' && !voiceRecorder.recordsInBackground) session.stop();
    });
    return () => {
      subscription.remove();
      if (session.getState().phase !== 'sending') session.discard();
    };
  }, [session, voiceRecorder]);

  function reportStartError(error: unknown): void {
    if (error instanceof PermissionDeniedError) return setIsDenied(true);
    const text = error instanceof ApiError ? translateError(t, error) : t('composer.noMicrophone');
    showToast({ text, tone: 'danger' });
  }

  return {
    state,
    session,
    start(options) {
      audio.stop();
      session.start(options).catch(reportStartError);
    },
    send: send.run,
    permissionSheet: isDenied && (
      <PermissionSheet permission="microphone" onClose={() => setIsDenied(false)} />
    ),
  };
}
