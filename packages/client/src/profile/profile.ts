/** Keeps the profile current between syncs, and reports the device's time zone to the server. */
import { accountEndpoints, type ProfileUpdate } from '@halaqa/contract';
import { createSyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';
import { roomActions } from '../rooms/rooms-slice';
import { selectUser, userChanged } from './profile-slice';

export interface Profile {
  update(changes: ProfileUpdate): Promise<void>;
}

export function startProfileSync(context: AccountContext): Profile {
  const { store, listeners, api, connection, device } = context;

  async function updateProfile(body: ProfileUpdate): Promise<void> {
    store.dispatch(userChanged(await api.call(accountEndpoints.updateProfile, { body })));
  }

  const timeZoneTask = createSyncTask(context, async () => {
    const timeZone = device.getTimeZone();
    if (selectUser(store.getState()).timeZone !== timeZone) await updateProfile({ timeZone });
  });
  listeners.startListening({
    actionCreator: roomActions.roomsListed,
    effect: () => timeZoneTask.trigger(),
  });

  const reloadTask = createSyncTask(context, async () => {
    store.dispatch(userChanged(await api.call(accountEndpoints.getProfile)));
  });
  // Notices an alias that was changed on another device.
  connection.on('member:updated', ({ userId, alias }) => {
    const user = selectUser(store.getState());
    if (userId === user.id && alias !== user.alias) reloadTask.trigger();
  });

  return { update: updateProfile };
}
