import { fireEvent, screen } from '@testing-library/react-native';
import { describe, expect, it, vi } from 'vitest';
import { PermissionDeniedError } from '@halaqa/client';
import { createClass } from '@halaqa/test/builders';
import { createScreenDevice, pressButton, renderApp } from '@halaqa/test/native-app';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

async function openRoom(deviceOverrides) {
  const { student } = await createClass(server, { students: [{}] });
  await renderApp(server, student, { ...createScreenDevice(server), ...deviceOverrides });
  await pressButton(/Statistics/);
}

describe('the composer on a phone', () => {
  it('leads from a refused camera to the system settings', async () => {
    const openSettings = vi.fn();
    await openRoom({
      openSettings,
      pickPhotos: () => Promise.reject(new PermissionDeniedError('camera')),
    });
    await pressButton('Attach');
    await pressButton(/Camera/);
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalledOnce();
  });

  it('leads from a refused microphone to the system settings', async () => {
    const openSettings = vi.fn();
    const startRecording = () => Promise.reject(new PermissionDeniedError('microphone'));
    await openRoom({ openSettings, voiceRecorder: { start: startRecording } });
    // Touches go to the gesture around the button; a screen reader clicks the button itself.
    fireEvent(await screen.findByRole('button', { name: 'Record a voice note' }), 'click');
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalledOnce();
  });
});
