import { createHash } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import { expect, it, vi } from 'vitest';
import { createUser } from '@halaqa/test/builders';
import { startMoodleForFile } from '@halaqa/test/moodle';
import { addUser, getToken } from '@halaqa/test/moodle-stand-in';
import { createScreenDevice, pressButton, renderApp } from '@halaqa/test/native-app';
import { startServerForFile } from '@halaqa/test/vitest-server';

const site = await startMoodleForFile();
const server = await startServerForFile({ settings: { MOODLE_URL: site.url } });

it('connects with the address that Moodle opens after a single sign-on', async () => {
  site.typeoflogin = 2;
  const moodleUser = addUser(site);
  const openUrl = vi.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const device = { ...createScreenDevice(server), handlesAppUrlScheme: true };
  await renderApp(server, await createUser(server), device);

  fireEvent.press(await screen.findByText('Profile'));
  await pressButton(/Connect Moodle/);
  await pressButton('Sign in through the university');
  await waitFor(() => expect(openUrl).toHaveBeenCalledOnce());
  const { passport, urlscheme } = Object.fromEntries(
    new URL(openUrl.mock.calls[0][0]).searchParams
  );
  const signature = createHash('md5').update(`${site.url}${passport}`).digest('hex');
  const url = `${urlscheme}://token=${btoa(`${signature}:::${getToken(moodleUser)}`)}`;
  await act(async () => DeviceEventEmitter.emit('url', { url }));

  expect(await screen.findByText(new RegExp(moodleUser.username))).toBeTruthy();
});
