/** The app's real client under Node, signed in, behind its own network proxy. */
import { expect } from 'vitest';
import {
  getMessageWindow,
  selectConnectionStatus,
  selectIsRoomListLoaded,
  selectOutboxEntries,
  selectRoomContent,
  selectRoomList,
  startClient,
} from '@halaqa/client';
import { createClass, signInAgain, type TestUser } from './builders';
import { createMemoryDevice } from './memory-device';
import { startTcpProxy } from './tcp-proxy';
import type { TestServer } from './test-server';

/** Starts a client with whatever session `device` holds. */
export async function launchTestClient(server: TestServer, device, network) {
  let client = await startClient({ serverUrl: network.url, device });
  server.addCleanup(() => client.stop());
  const getState = () => client.getAccount().store.getState();
  const getStatus = () => selectConnectionStatus(getState());
  const isLoaded = () =>
    selectIsRoomListLoaded(getState()) && selectRoomList(getState()).every(room => room.content);

  return {
    device,
    network,
    getState,
    getStatus,
    get client() {
      return client;
    },
    get account() {
      return client.getAccount();
    },
    listEntries: () => selectOutboxEntries(getState()),
    /** The texts of the newest complete stretch of the room's history. */
    listTexts(roomId: string) {
      const content = selectRoomContent(getState(), roomId);
      return content ? getMessageWindow(content).messages.map(message => message.text) : [];
    },
    queueText: (roomId: string, text: string) =>
      client.getAccount().outbox.queueMessage({ roomId, type: 'text', text }),
    async waitUntilLoaded() {
      await expect.poll(isLoaded).toBe(true);
    },
    async goOffline() {
      network.goOffline();
      await expect.poll(getStatus).not.toBe('online');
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

/** Resolves once the client is online and has loaded every room. */
export async function startTestClient(
  server: TestServer,
  user: TestUser,
  device = createMemoryDevice()
) {
  const network = await startTcpProxy(() => server.url);
  server.addCleanup(() => network.close());
  const app = await launchTestClient(server, device, network);
  await app.client.signIn((await signInAgain(server, user)).tokens);
  await app.waitUntilLoaded();
  return app;
}

/** Creates a class of one student, and starts that student's client as `app`. */
export async function startStudentClient(server: TestServer) {
  const testClass = await createClass(server, { students: [{}] });
  const app = await startTestClient(server, testClass.student);
  return { ...testClass, app, roomId: testClass.room.id };
}
