/** Keeps the profile current, and reports the device's time zone to the server. */
import { accountEndpoints, type Member, type ProfileUpdate } from '@halaqa/contract';
import { waitForDelay } from '../connection/backoff';
import { createSyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';
import { roomActions } from '../rooms/rooms-slice';
import { selectUser, userChanged } from './profile-slice';

/** Keeps the request out of the burst that follows a server restart. Jitter adds as much again. */
const RECONNECT_REFRESH_DELAY_MS = 30_000;

export interface Profile {
  update(changes: ProfileUpdate): Promise<void>;
}

export function startProfileSync(context: AccountContext): Profile {
  const { store, listeners, api, connection, device, signal } = context;

  async function updateProfile(body: ProfileUpdate): Promise<void> {
    store.dispatch(userChanged(await api.call(accountEndpoints.updateProfile, { body })));
  }

  let isLoaded = false;
  const task = createSyncTask(context, async () => {
    const user = await api.call(accountEndpoints.getProfile);
    store.dispatch(userChanged(user));
    const timeZone = device.getTimeZone();
    if (user.timeZone !== timeZone) await updateProfile({ timeZone });
    isLoaded = true;
  });

  let isRefreshScheduled = false;
  async function refreshLater(): Promise<void> {
    if (isRefreshScheduled) return;
    isRefreshScheduled = true;
    await waitForDelay(RECONNECT_REFRESH_DELAY_MS * (1 + Math.random()), signal);
    isRefreshScheduled = false;
    task.trigger();
  }

  /** Notices an alias that was changed on another device. */
  function refreshIfRenamed({ userId, alias }: Member): void {
    const user = selectUser(store.getState());
    if (userId === user.id && alias !== user.alias) task.trigger();
  }

  connection.on('connect', () => (isLoaded ? void refreshLater() : task.trigger()));
  connection.on('member:updated', refreshIfRenamed);
  listeners.startListening({
    actionCreator: roomActions.changesReceived,
    effect: ({ payload }) => payload.pages.flatMap(page => page.members).forEach(refreshIfRenamed),
  });

  return { update: updateProfile };
}
