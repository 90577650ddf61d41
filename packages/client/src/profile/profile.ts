/** Keeps the profile current, and reports the device's time zone to the server. */
import { accountEndpoints, type ProfileUpdate } from '@halaqa/contract';
import { createSyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';
import { userChanged } from './profile-slice';

export interface Profile {
  update(changes: ProfileUpdate): Promise<void>;
}

export function startProfileSync(context: AccountContext): Profile {
  const { store, api, connection, device } = context;

  async function update(body: ProfileUpdate): Promise<void> {
    store.dispatch(userChanged(await api.call(accountEndpoints.updateProfile, { body })));
  }

  const task = createSyncTask(context, async () => {
    const user = await api.call(accountEndpoints.getProfile);
    store.dispatch(userChanged(user));
    const timeZone = device.getTimeZone();
    if (user.timeZone !== timeZone) await update({ timeZone });
  });
  connection.on('connect', () => task.trigger());

  return { update };
}
