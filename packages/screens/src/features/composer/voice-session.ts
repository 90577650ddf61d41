/** The states of a voice note, from the press on the microphone until it is queued or deleted. */
import type { LocalFile } from '@halaqa/client';
import { LIMITS } from '@halaqa/contract';
import type { VoiceRecorder, VoiceRecording } from '../../device/media-device';

/** A shorter press is a tap, which records hands-free. */
const MIN_HOLD_MS = 700;

export interface VoiceState {
  /** `stopped` holds a finished recording that waits to be sent or deleted. */
  phase: 'idle' | 'starting' | 'recording' | 'stopped' | 'sending';
  /** Whether the finger is still on the button, so that lifting it sends. */
  isHeld: boolean;
  elapsedSec: number;
}

export interface VoiceSession {
  getState: () => VoiceState;
  subscribe: (listener: () => void) => () => void;
  start(options: { isHeld: boolean }): Promise<void>;
  /** Continues hands-free. */
  lock(): void;
  /** Whether lifting the finger now should send, rather than lock. */
  isLongHold(): boolean;
  /** Stops the microphone and keeps what was recorded. */
  stop(): void;
  /** If `queueFile` rejects, the recording is kept for another attempt. */
  send(queueFile: (file: LocalFile) => Promise<void>): Promise<void>;
  discard(): void;
}

interface ActiveRecording {
  recording: VoiceRecording;
  startedAtMs: number;
  timer: ReturnType<typeof setInterval>;
  /** Set once stopped. */
  file?: Promise<LocalFile>;
}

const IDLE: VoiceState = { phase: 'idle', isHeld: false, elapsedSec: 0 };
const TICK_MS = 200;

export function createVoiceSession(recorder: VoiceRecorder): VoiceSession {
  const listeners = new Set<() => void>();
  let state = IDLE;
  let active: ActiveRecording | null = null;
  let isRecorderStarting = false;

  function setState(change: Partial<VoiceState>): void {
    state = { ...state, ...change };
    for (const listener of listeners) listener();
  }

  const getElapsedMs = (): number => (active ? performance.now() - active.startedAtMs : 0);

  function updateElapsedTime(): void {
    const elapsedSec = Math.min(LIMITS.maxVoiceDurationSec, Math.floor(getElapsedMs() / 1000));
    if (elapsedSec !== state.elapsedSec) setState({ elapsedSec });
    if (elapsedSec === LIMITS.maxVoiceDurationSec) stopRecording();
  }

  function stopRecording(): void {
    if (!active || active.file) return;
    clearInterval(active.timer);
    active.file = active.recording.stop();
    // `send` reports the failure.
    active.file.catch(() => undefined);
    setState({ phase: 'stopped', isHeld: false });
  }

  function discardRecording(): void {
    clearInterval(active?.timer);
    active?.recording.release().catch(() => undefined);
    active = null;
    setState(IDLE);
  }

  function beginRecording(recording: VoiceRecording): void {
    active = {
      recording,
      startedAtMs: performance.now(),
      timer: setInterval(updateElapsedTime, TICK_MS),
    };
    const isCancelled = state.phase === 'idle';
    if (isCancelled) discardRecording();
    else setState({ phase: 'recording' });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async start({ isHeld }) {
      if (state.phase !== 'idle') return;
      setState({ phase: 'starting', isHeld });
      // A start that was cancelled but has not finished serves this one.
      if (isRecorderStarting) return;
      isRecorderStarting = true;
      try {
        beginRecording(await recorder.start());
      } catch (error) {
        discardRecording();
        throw error;
      } finally {
        isRecorderStarting = false;
      }
    },
    lock: () => setState({ isHeld: false }),
    isLongHold: () => getElapsedMs() >= MIN_HOLD_MS,
    stop: stopRecording,
    async send(queueFile) {
      stopRecording();
      if (!active?.file || state.phase === 'sending') return;
      setState({ phase: 'sending' });
      const file = await active.file.catch((error: unknown) => {
        discardRecording();
        throw error;
      });
      try {
        await queueFile({ ...file, durationSec: Math.max(1, state.elapsedSec) });
      } catch (error) {
        setState({ phase: 'stopped' });
        throw error;
      }
      discardRecording();
    },
    discard: discardRecording,
  };
}
