/** Two tabs of one browser under Node: shared storage and locks, and a real BroadcastChannel. */
import { randomUUID } from 'node:crypto';
import { createSingleTab } from '@halaqa/client';
import type { TestUser } from './builders';
import { createMemoryDevice } from './memory-device';
import { launchTestClient, startTestClient } from './test-client';
import type { TestServer } from './test-server';

export async function startTwoTabs(server: TestServer, user: TestUser) {
  const device = createMemoryDevice();
  const { runExclusive } = createSingleTab();
  const broadcastName = randomUUID();

  function createTabDevice() {
    const broadcast = new BroadcastChannel(broadcastName);
    broadcast.unref();
    const tabs = {
      runExclusive,
      announceChange: (key: string) => broadcast.postMessage(key),
      subscribe(listener) {
        const handleMessage = event => listener(event.data);
        broadcast.addEventListener('message', handleMessage);
        return () => broadcast.removeEventListener('message', handleMessage);
      },
    };
    return { ...device, tabs };
  }

  const firstTab = await startTestClient(server, user, createTabDevice());
  const secondTab = await launchTestClient(server, createTabDevice(), firstTab.network);
  await secondTab.waitUntilLoaded();
  return { firstTab, secondTab };
}
