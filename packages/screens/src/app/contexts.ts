/** What the app's root provides to every screen. */
import { createContext, useContext, type Context } from 'react';
import { useSelector } from 'react-redux';
import type { Account, AccountState, Client } from '@halaqa/client';
import type { Device } from '../device/device';
import type { PreferenceControls } from './preferences';

export const DeviceContext = createContext<Device | null>(null);
export const PreferencesContext = createContext<PreferenceControls | null>(null);
export const ClientContext = createContext<Client | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}

export const useDevice = (): Device => useRequiredContext(DeviceContext, 'DeviceContext');
export const useClient = (): Client => useRequiredContext(ClientContext, 'ClientContext');
export const usePreferences = (): PreferenceControls =>
  useRequiredContext(PreferencesContext, 'PreferencesContext');

/** For the screens behind sign-in only, like `useAccountSelector`. */
export const useAccount = (): Account => useRequiredContext(AccountContext, 'AccountContext');
export const useAccountSelector = useSelector.withTypes<AccountState>();
