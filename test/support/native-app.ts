/** Renders the whole app on React Native against a real server. */
import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { createElement } from 'react';
import { View } from 'react-native';
import { responsiveHeight } from 'react-native-responsive-dimensions';
import { startClient } from '@halaqa/client';
import { HalaqaApp } from '@halaqa/screens';
import type { TestUser } from './builders';
import { createMemoryDevice } from './memory-device';
import type { TestServer } from './test-server';

configure({ asyncUtilTimeout: 45_000 });

export function createScreenDevice(server: TestServer) {
  return {
    ...createMemoryDevice(),
    server: { defaultUrl: server.url, isEditable: true, allowsCleartext: true },
    locale: { apply() {}, async reloadIfNeeded() {} },
    getResponsiveHeight: responsiveHeight,
    pickPhotos: async () => [],
    canShareFile: () => true,
    voiceRecorder: { recordsInBackground: false },
    pickDocuments: async () => [],
    copyText: async () => {},
    DateTimeInput: View,
    EdgeFade: View,
    KeyboardSpacer: View,
  };
}

/** With `user`, the app starts signed in. */
export async function renderApp(
  server: TestServer,
  user?: TestUser,
  device = createScreenDevice(server)
) {
  if (user) {
    const client = await startClient({ serverUrl: server.url, device });
    await client.signIn(user.tokens);
    client.stop();
  }
  const { unmount } = render(createElement(HalaqaApp, { device }));
  server.addCleanup(unmount);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
