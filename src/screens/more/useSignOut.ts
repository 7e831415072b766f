import { useConfirmation } from '../../components/ConfirmationProvider';
import { useSnackbar } from '../../components/SnackbarProvider';
import { formatCount } from '../../domain/text';
import { useAccount, useAccountManager } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { countChanges } from '../../storage/changeQueue';

/** Syncs, says what will happen to her data, and signs out once she confirms. */
export function useSignOut(): [signOut: () => Promise<void>, isSigningOut: boolean] {
  const { database, sync } = useAccount();
  const accountManager = useAccountManager();
  const confirmAction = useConfirmation();
  const showSnackbar = useSnackbar();

  async function confirmAndSignOut(): Promise<void> {
    const outcome = await sync.syncNow();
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

  return useExclusiveAction(() =>
    confirmAndSignOut().catch(() => showSnackbar('Signing out did not finish. Please try again.')),
  );
}
