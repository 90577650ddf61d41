import { fireEvent, screen } from '@testing-library/react-native';
import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { fillField, pressButton, renderApp } from '@halaqa/test/native-app';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const MICROPHONE = { name: 'Record a voice note' };

describe('the Send button', () => {
  it('becomes the microphone only after the double-tap interval', async () => {
    const { student } = await createClass(server, { students: [{}] });
    await renderApp(server, student);
    await pressButton(/Statistics/);
    await fillField('Write a message', 'Hello');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(screen.queryByRole('button', MICROPHONE)).toBeNull();
    expect(await screen.findByRole('button', MICROPHONE)).toBeTruthy();
  });
});
