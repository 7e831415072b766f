import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { TabHeader } from '../../components/Headers';
import { IconTile, Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { SyncBadge } from '../../components/SyncBadge';
import { formatCount } from '../../domain/text';
import { useAccount, useAccountManager } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { countChanges } from '../../storage/changeQueue';
import { getProfile } from '../../storage/profileRepository';

export function MoreScreen() {
  const { companyAccountId, database, sync } = useAccount();
  const accountManager = useAccountManager();
  const confirmAction = useConfirmation();
  const { data: profile } = useLocalQuery(getProfile);

  const [signOut, isSigningOut] = useExclusiveAction(async () => {
    await sync.syncNow();
    const { unsentCount, problemCount } = await database.read(countChanges);
    const changeCount = unsentCount + problemCount;
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message:
        changeCount === 0
          ? 'Everything is synced. Your book will be removed from this phone until you sign in again.'
          : `${formatCount(changeCount, 'change has', 'changes have')} not reached your company. Your book stays on this phone and syncs when you sign in again.`,
      confirmLabel: 'Sign out',
      isDestructive: changeCount > 0,
    });
    if (isConfirmed) await accountManager.signOut();
  });

  return (
    <Screen header={<TabHeader title="More" subtitle={`Account ${companyAccountId}`} />}>
      <ScrollContent>
        <RowGroup>
          {profile && (
            <Row
              leading={<Avatar name={profile.displayName} />}
              title={profile.displayName}
              subtitle={profile.email}
            />
          )}
          <Row
            leading={<IconTile icon={RefreshCw} />}
            title="Sync now"
            trailing={<SyncBadge />}
            onPress={() => sync.syncNow()}
          />
        </RowGroup>
        <Button
          label="Sign out"
          icon={LogOut}
          variant="tonal"
          isLoading={isSigningOut}
          onPress={signOut}
        />
      </ScrollContent>
    </Screen>
  );
}
