import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { useSyncStatus } from '../hooks/appContext';
import { Badge, type BadgeProps } from './Badge';
import { getSyncState, type SyncState } from './syncState.model';

export const SYNC_BADGES = {
  synced: { label: 'Synced', tone: 'success', icon: CloudCheck },
  sending: { label: 'Syncing', tone: 'info', icon: CloudUpload },
  offline: { label: 'Offline', tone: 'neutral', icon: CloudOff },
  failed: { label: 'Not synced', tone: 'warning', icon: CloudAlert },
  problem: { label: 'Needs a look', tone: 'error', icon: CloudAlert },
} satisfies Record<SyncState, BadgeProps>;

export function SyncBadge() {
  return <Badge {...SYNC_BADGES[useSyncStatus(getSyncState)]} />;
}
