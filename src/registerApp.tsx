import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { AccountManager } from './account/accountManager';
import { App } from './App';
import type { DeviceServices } from './device/deviceServices';
import { setUpBackgroundSync } from './sync/backgroundSync';

/** Starts the app. An entry point calls it once, at module scope. */
export function registerApp(services: DeviceServices): void {
  void SplashScreen.preventAutoHideAsync();
  const accountManager = new AccountManager(services);
  setUpBackgroundSync(services, accountManager);
  registerRootComponent(function Root() {
    return <App services={services} accountManager={accountManager} />;
  });
}
