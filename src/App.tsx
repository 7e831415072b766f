import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { AccountManager } from './account/accountManager';
import { ConfirmationProvider } from './components/ConfirmationProvider';
import { ReadErrorView } from './components/MessageView';
import { RecoveryBoundary } from './components/RecoveryBoundary';
import { Screen } from './components/Screen';
import { SnackbarProvider } from './components/SnackbarProvider';
import type { DeviceServices } from './device/deviceServices';
import {
  AccountContext,
  AccountManagerContext,
  ServicesContext,
  useAccountManager,
} from './hooks/appContext';
import { SignedInRoot } from './navigation/SignedInRoot';
import { SignInScreen } from './screens/signIn/SignInScreen';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONT_SOURCES } from './theme/typography';

interface AppProps {
  services: DeviceServices;
  accountManager: AccountManager;
}

export function App({ services, accountManager }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AccountManagerContext value={accountManager}>
              <ThemeProvider>
                <SnackbarProvider>
                  <ConfirmationProvider>
                    <RecoveryBoundary>
                      <AccountSwitch />
                    </RecoveryBoundary>
                  </ConfirmationProvider>
                </SnackbarProvider>
              </ThemeProvider>
            </AccountManagerContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AccountSwitch() {
  const accountManager = useAccountManager();
  const state = useStore(accountManager.state);
  // After a font error the system font applies, which is better than not opening.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = (areFontsLoaded || fontError !== null) && state.status !== 'starting';

  useEffect(() => void accountManager.restoreSession(), [accountManager]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  switch (state.status) {
    case 'unavailable':
      return (
        <Screen>
          <ReadErrorView onRetry={() => accountManager.restoreSession()} />
        </Screen>
      );
    case 'signedOut':
      return <SignInScreen expiredAccountId={state.expiredAccountId} />;
    case 'signedIn':
      return (
        <AccountContext value={state.account}>
          <SignedInRoot key={state.account.consultantId} />
        </AccountContext>
      );
  }
}
