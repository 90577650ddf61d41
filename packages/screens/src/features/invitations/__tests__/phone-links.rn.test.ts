import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createClass, createUser, PASSWORD } from '@halaqa/test/builders';
import { createScreenDevice, fillField, pressButton, renderApp } from '@halaqa/test/native-app';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { setPendingUrl } from '../../../navigation/pending-url';
import { buildPhoneAppUrl } from '../invitation-url';

const OTHER_SERVER_URL = 'https://other.test';
const server = await startServerForFile();
const { room } = await createClass(server, { students: [] });
const linkListeners = new Set();

beforeEach(() => {
  setPendingUrl(null);
  vi.spyOn(Linking, 'addEventListener').mockImplementation((_name, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

function receiveInvitation(serverUrl) {
  const url = buildPhoneAppUrl(serverUrl, room.joinCode);
  act(() => linkListeners.forEach(listener => listener({ url })));
}

describe('an invitation link on the phone', () => {
  it('opens after sign-in if it arrived while signed out', async () => {
    const { email } = await createUser(server);
    await renderApp(server);
    await screen.findByText('Ask freely');
    receiveInvitation(server.url);
    await pressButton('Sign in');
    await fillField('E-mail address', email);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');
    await pressButton('Join room');
    expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
  });

  it('offers no join to a user who is signed in to another server', async () => {
    await renderApp(server, await createUser(server));
    await screen.findByText('No rooms yet');
    receiveInvitation(OTHER_SERVER_URL);
    expect(await screen.findByText(/is for the server .other\.test/)).toBeOnTheScreen();
    expect(screen.queryByText('Join room')).toBeNull();
  });

  it('changes the server only once the user saves it', async () => {
    const device = createScreenDevice(server);
    device.server.defaultUrl = '';
    await renderApp(server, undefined, device);
    await screen.findByText('Ask freely');
    receiveInvitation(server.url);
    await pressButton('Use that server');
    expect(await device.storage.getItem('preferences')).toBeNull();
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: new URL(server.url).host })).toBeOnTheScreen();
  });
});
