import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createVoiceSession } from '../voice-session';

const FILE = { uri: 'voice', fileName: 'voice.m4a', mimeType: 'audio/mp4', sizeBytes: 9 };

function createSession() {
  const recording = { stop: vi.fn(async () => FILE), release: vi.fn(async () => {}) };
  const start = vi.fn(async () => recording);
  return { session: createVoiceSession({ start }), start, recording, queueFile: vi.fn() };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('a voice session', () => {
  it('stops at five minutes and keeps the recording', async () => {
    const { session, recording, queueFile } = createSession();
    await session.start({ isHeld: true });
    await vi.advanceTimersByTimeAsync(299_000);
    expect(recording.stop).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(session.getState()).toEqual({ phase: 'stopped', isHeld: false, elapsedSec: 300 });
    await session.send(queueFile);
    expect(queueFile).toHaveBeenCalledExactlyOnceWith({ ...FILE, durationSec: 300 });
  });

  it('keeps the recording when it cannot be queued', async () => {
    const { session, recording, queueFile } = createSession();
    await session.start({ isHeld: false });
    await expect(session.send(() => Promise.reject(new Error('Disk full')))).rejects.toThrow();
    expect(recording.release).not.toHaveBeenCalled();
    await session.send(queueFile);
    expect(queueFile).toHaveBeenCalledOnce();
  });

  it('releases a microphone that opens after the cancellation', async () => {
    const { session, recording } = createSession();
    const starting = session.start({ isHeld: true });
    session.discard();
    await starting;
    expect(recording.release).toHaveBeenCalledOnce();
    expect(session.getState().phase).toBe('idle');
  });

  it('opens the microphone once when restarted while it is opening', async () => {
    const { session, start } = createSession();
    const starting = session.start({ isHeld: true });
    session.discard();
    await Promise.all([starting, session.start({ isHeld: true })]);
    expect(start).toHaveBeenCalledOnce();
    expect(session.getState().phase).toBe('recording');
  });
});
