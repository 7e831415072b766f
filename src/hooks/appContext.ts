import { type Context, createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account } from '../account/account';
import type { AccountManager } from '../account/accountManager';
import type { DeviceServices } from '../device/deviceServices';
import type { SyncStatus } from '../sync/syncScheduler';

export const ServicesContext = createContext<DeviceServices | null>(null);
export const AccountManagerContext = createContext<AccountManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('The component is rendered outside its context provider');
  return value;
}

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext);
}

export function useAccountManager(): AccountManager {
  return useRequiredContext(AccountManagerContext);
}

/** Available on every screen after sign-in. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext);
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useAccount().sync.status, selectValue);
}
