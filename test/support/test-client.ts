/** The app's real client under Node, signed in, behind its own network proxy. */
import { expect } from 'vitest';
import {
  getMessageWindow,
  selectConnectionStatus,
  selectIsRoomListLoaded,
  selectRoomContent,
  selectRoomList,
  startClient,
} from '@halaqa/client';
import { signInAgain, type TestUser } from './builders';
import { createMemoryDevice } from './memory-device';
import { startTcpProxy } from './tcp-proxy';
import type { TestServer } from './test-server';

/** Resolves once the client is online and has loaded every room. */
export async function startTestClient(
  server: TestServer,
  user: TestUser,
  device = createMemoryDevice()
) {
  const network = await startTcpProxy(() => server.url);
  let client = await startClient({ serverUrl: network.url, device });
  server.addCleanup(() => network.close());
  server.addCleanup(() => client.stop());
  await client.signIn((await signInAgain(server, user)).tokens);

  const getState = () => client.getAccount().store.getState();
  await expect
    .poll(
      () =>
        selectIsRoomListLoaded(getState()) && selectRoomList(getState()).every(room => room.content)
    )
    .toBe(true);

  return {
    device,
    network,
    getState,
    get client() {
      return client;
    },
    get account() {
      return client.getAccount();
    },
    /** The texts of the newest complete stretch of the room's history. */
    listTexts(roomId: string) {
      const content = selectRoomContent(getState(), roomId);
      return content ? getMessageWindow(content).messages.map(message => message.text) : [];
    },
    async goOffline() {
      network.goOffline();
      await expect.poll(() => selectConnectionStatus(getState())).not.toBe('online');
    },
    goOnline() {
      network.goOnline();
      client.getAccount()?.connection.reconnect();
    },
    async restart() {
      client.stop();
      client = await startClient({ serverUrl: network.url, device });
    },
  };
}
