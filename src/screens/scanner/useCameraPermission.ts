import { useEffect, useState } from 'react';

import type { PermissionState } from '../../device/permission';
import { useServices } from '../../hooks/appContext';
import { useForeground } from '../../hooks/useForeground';

/** Requests the permission once, and reads it again after a visit to Settings. Null until known. */
export function useCameraPermission(): PermissionState | null {
  const { camera } = useServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);
  useEffect(() => {
    camera.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [camera]);
  useForeground(() => {
    camera.getPermission().then(setPermission, () => setPermission('denied'));
  });
  return permission;
}
