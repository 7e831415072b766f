import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { useServices } from '../../hooks/appContext';
import { useNotificationPermission } from './useNotificationPermission';

/** Renders nothing once the permission is granted. */
export function PermissionNotice() {
  const { links } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === 'denied') {
    return (
      <NoticeCard
        icon={BellOff}
        tone="warning"
        title="Notifications are off for Dewbook"
        message="Allow them in your phone's Settings. Today still shows everything."
      >
        <Button label="Open Settings" isCompact onPress={() => links.openSettings()} />
      </NoticeCard>
    );
  }
  if (permission === 'requestable') {
    return (
      <NoticeCard
        icon={Bell}
        tone="info"
        title="Dewbook needs your permission"
        message="Until you allow it, this phone shows none of these."
      >
        <Button label="Allow notifications" isCompact onPress={requestPermission} />
      </NoticeCard>
    );
  }
  return null;
}
