/** `requestable`: the system can still show its prompt. `denied`: only Settings can grant it. */
export type PermissionState = 'granted' | 'requestable' | 'denied';

export interface PermissionGate {
  getPermission(): Promise<PermissionState>;
  /** Shows the system prompt when the state is `requestable`. Returns the resulting state. */
  requestPermission(): Promise<PermissionState>;
}
