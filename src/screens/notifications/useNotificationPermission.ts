import { useEffect, useState } from 'react';

import type { PermissionState } from '../../device/permission';
import { useAccount, useServices } from '../../hooks/appContext';
import { useForeground } from '../../hooks/useForeground';
import { refreshNotifications } from '../../notifications/refreshNotifications';

export function useNotificationPermission() {
  const { database } = useAccount();
  const services = useServices();
  const { notifications } = services;
  const [permission, setPermission] = useState<PermissionState>();
  useEffect(() => void notifications.getPermission().then(setPermission), [notifications]);
  useForeground(() => void notifications.getPermission().then(setPermission));

  async function requestPermission(): Promise<void> {
    setPermission(await notifications.requestPermission());
    await refreshNotifications(database, services);
  }
  return { permission, requestPermission };
}
