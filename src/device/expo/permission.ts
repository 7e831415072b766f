import type { PermissionGate, PermissionState } from '../permission';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

/** Ignores `status`, which Android 13 reports as "denied" before the first request. */
function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export function createPermissionGate(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionGate {
  return {
    getPermission: async () => toPermissionState(await getResponse()),
    async requestPermission() {
      const state = toPermissionState(await getResponse());
      return state === 'requestable' ? toPermissionState(await requestResponse()) : state;
    },
  };
}
