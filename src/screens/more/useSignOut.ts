import { useState } from 'react';

import { useConfirmation } from '../../components/ConfirmationProvider';
import { useSnackbar } from '../../components/SnackbarProvider';
import { formatCount } from '../../domain/text';
import { useAccount, useAccountManager } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { countChanges } from '../../storage/changeQueue';
import { SIGN_OUT_FAILURE_MESSAGE } from '../signIn/signIn.model';

/** Syncs, asks for a confirmation that states what happens to the local data, and signs out. */
export function useSignOut(): [signOut: () => Promise<void>, isSyncing: boolean] {
  const { database, sync } = useAccount();
  const accountManager = useAccountManager();
  const confirmAction = useConfirmation();
  const showSnackbar = useSnackbar();
  const [isSyncing, setIsSyncing] = useState(false);

  async function confirmAndSignOut(): Promise<void> {
    setIsSyncing(true);
    const outcome = await sync.syncNow();
    setIsSyncing(false);
    const { unsentCount, problemCount } = await database.read(countChanges);
    const changeCount = unsentCount + problemCount;
    const dataNotice =
      changeCount === 0
        ? 'Everything is synced. Your book will be removed from this phone until you sign in again.'
        : `${formatCount(changeCount, 'change has', 'changes have')} not reached your company. Your book stays on this phone and syncs when you sign in again.`;
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: outcome === 'offline' ? `${dataNotice} Signing in needs a connection.` : dataNotice,
      confirmLabel: 'Sign out',
      isDestructive: changeCount > 0,
    });
    if (isConfirmed) await accountManager.signOut();
  }

  const [signOut] = useExclusiveAction(() =>
    confirmAndSignOut().catch(() => showSnackbar(SIGN_OUT_FAILURE_MESSAGE)),
  );
  return [signOut, isSyncing];
}
