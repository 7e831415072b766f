import CloudOff from 'lucide-react-native/icons/cloud-off';

import { formatCount } from '../domain/text';
import { useSyncStatus } from '../hooks/appContext';
import { Banner } from './Banner';

/** `message` replaces the count of unsent changes. */
export function OfflineBanner({ message }: { message?: string }) {
  const isOffline = useSyncStatus((status) => status.outcome === 'offline');
  const unsentCount = useSyncStatus((status) => status.unsentCount);
  if (!isOffline) return null;
  const detail =
    unsentCount === 0
      ? 'You can keep working.'
      : `${formatCount(unsentCount, 'change is', 'changes are')} saved on this phone.`;
  return <Banner icon={CloudOff} message={`Offline. ${message ?? detail}`} />;
}
