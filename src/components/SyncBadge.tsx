import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useSyncStatus } from '../hooks/appContext';
import type { SyncStatus } from '../sync/syncScheduler';
import { Badge, type BadgeProps } from './Badge';

const BADGES = {
  synced: { label: 'Synced', tone: 'success', icon: CloudCheck },
  syncing: { label: 'Syncing', tone: 'info', icon: RefreshCw },
  offline: { label: 'Offline', tone: 'neutral', icon: CloudOff },
  failed: { label: 'Not synced', tone: 'warning', icon: CloudAlert },
  problem: { label: 'Needs a look', tone: 'error', icon: CloudAlert },
} satisfies Record<string, BadgeProps>;

function selectBadge({ outcome, problemCount, unsentCount }: SyncStatus): BadgeProps {
  if (problemCount > 0) return BADGES.problem;
  return outcome === 'synced' && unsentCount > 0 ? BADGES.syncing : BADGES[outcome];
}

export function SyncBadge() {
  return <Badge {...useSyncStatus(selectBadge)} />;
}
