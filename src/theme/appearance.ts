import { createContext, useEffect, useMemo, useState } from 'react';

import type { Appearance } from '../device/systemAppearance';
import { useRequiredContext, useServices } from '../hooks/appContext';

const APPEARANCE_KEY = 'dewbook.appearance';

export interface AppearanceSetting {
  appearance: Appearance;
  /** Applies `appearance` at once. Rejects when it could not be stored. */
  saveAppearance(appearance: Appearance): Promise<void>;
}

export const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext);
}

/** The setting belongs to the phone, not to an account, so it also applies to sign-in. */
export function useStoredAppearance(): AppearanceSetting {
  const { secureStore, systemAppearance } = useServices();
  const [appearance, setAppearance] = useState<Appearance>('system');

  useEffect(() => {
    secureStore.getItem(APPEARANCE_KEY).then(
      (storedValue) => {
        if (storedValue === 'light' || storedValue === 'dark') setAppearance(storedValue);
      },
      // While the keychain is locked, the system's setting applies.
      () => undefined,
    );
  }, [secureStore]);
  useEffect(() => systemAppearance.applyAppearance(appearance), [systemAppearance, appearance]);

  return useMemo(
    () => ({
      appearance,
      saveAppearance(newAppearance) {
        setAppearance(newAppearance);
        return secureStore.setItem(APPEARANCE_KEY, newAppearance);
      },
    }),
    [appearance, secureStore],
  );
}
