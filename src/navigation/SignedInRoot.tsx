import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useAccount, useSyncStatus } from '../hooks/appContext';
import { createLocalQueryClient, invalidateOnCommit } from '../hooks/localQueryCache';
import { useForeground } from '../hooks/useForeground';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useLowStockAlert } from '../hooks/useLowStockAlert';
import { FirstSyncScreen } from '../screens/signIn/FirstSyncScreen';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useCurrentTheme } from '../theme/themeContext';
import { MainStack } from './MainStack';
import type { StackRoutes } from './routes';
import { useNotificationSchedule, useNotificationTaps } from './useNotifications';

export function SignedInRoot() {
  const { sync } = useAccount();
  const hasSynced = useSyncStatus((status) => status.lastSyncAt !== null);
  useEffect(() => {
    sync.startAutomaticSync();
    return () => void sync.stopAutomaticSync();
  }, [sync]);
  useForeground(() => void sync.syncNow());
  useLiveUpdates();
  return hasSynced ? <MainNavigation /> : <FirstSyncScreen />;
}

function MainNavigation() {
  const { database } = useAccount();
  const theme = useCurrentTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [queryClient] = useState(createLocalQueryClient);
  useEffect(() => invalidateOnCommit(queryClient, database), [queryClient, database]);
  useLowStockAlert();

  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useNotificationSchedule();
  useNotificationTaps(isNavigationReady ? navigationRef : null);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer
        ref={navigationRef}
        onReady={() => setIsNavigationReady(true)}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <MainStack />
      </NavigationContainer>
    </QueryClientProvider>
  );
}
