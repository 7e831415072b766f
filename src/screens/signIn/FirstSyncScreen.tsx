import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { MessageView } from '../../components/MessageView';
import { Meter } from '../../components/Meter';
import { Screen } from '../../components/Screen';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Spinner } from '../../components/Spinner';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAccount, useAccountManager, useSyncStatus } from '../../hooks/appContext';
import { createStylesHook } from '../../theme/themeContext';
import { SIGN_OUT_FAILURE_MESSAGE } from './signIn.model';

const INTERRUPTIONS = {
  offline: {
    icon: CloudOff,
    title: 'Waiting for a connection',
    message: 'What has arrived is saved. The rest follows as soon as you are back online.',
  },
  failed: {
    icon: CloudAlert,
    title: 'Your book could not be downloaded',
    message: 'The server is busy or your phone is out of storage. We will keep trying.',
  },
};

export function FirstSyncScreen() {
  const styles = useStyles();
  const { sync } = useAccount();
  const accountManager = useAccountManager();
  const { outcome, isSyncing, progress } = useSyncStatus((status) => status);
  const showSnackbar = useSnackbar();
  // `outcome` changes only when an attempt ends, so a retry is known to work once it makes progress.
  const [idleProgress, setIdleProgress] = useState(progress);
  if (!isSyncing && idleProgress !== progress) setIdleProgress(progress);

  function signOut(): void {
    accountManager.signOut().catch(() => showSnackbar(SIGN_OUT_FAILURE_MESSAGE));
  }

  if (outcome !== 'synced' && progress === idleProgress) {
    return (
      <Screen>
        <MessageView {...INTERRUPTIONS[outcome]}>
          <Button label="Sign out" variant="tonal" onPress={signOut} />
          <Button label="Retry" isLoading={isSyncing} onPress={() => sync.syncNow()} />
        </MessageView>
      </Screen>
    );
  }
  return (
    <Screen>
      <Stack flex={1} gap="lg" align="center" style={styles.content}>
        <Logo size={64} />
        <Text role="heading" variant="title" align="center">
          Opening your book
        </Text>
        <Text color="textMuted" align="center">
          Bringing your customers, tickets and stock to this phone, so they work with no signal.
        </Text>
        <Meter label="Download progress" fraction={progress} />
        <Stack direction="row" gap="sm" align="center">
          <Spinner />
          <Text variant="captionStrong" color="primary">{`${Math.floor(progress * 100)}%`}</Text>
        </Stack>
      </Stack>
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { justifyContent: 'center', padding: spacing.xxl },
}));
