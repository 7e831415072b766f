import type { PermissionGate, PermissionState } from '../../src/device/permission';

export class FakePermissionGate implements PermissionGate {
  permission: PermissionState = 'granted';
  /** The state after the system prompt. */
  promptResult: PermissionState = 'granted';
  promptCount = 0;

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === 'requestable') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission;
  }
}
