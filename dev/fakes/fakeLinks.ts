import type { ComposeResult, Links } from '../../src/device/links';

/** Records what the app hands to other apps. */
export class FakeLinks implements Links {
  readonly requests: Record<string, string>[] = [];
  /** False simulates a phone without a dialer, map, messages or mail app. */
  hasApps = true;
  composeResult: ComposeResult = 'sent';

  async dialNumber(phone: string): Promise<boolean> {
    this.requests.push({ type: 'call', phone });
    return this.hasApps;
  }

  async openDirections(address: string): Promise<boolean> {
    this.requests.push({ type: 'directions', address });
    return this.hasApps;
  }

  async openSettings(): Promise<void> {
    this.requests.push({ type: 'settings' });
  }

  async shareText(text: string): Promise<void> {
    this.requests.push({ type: 'share', text });
  }

  async composeText(message: Parameters<Links['composeText']>[0]): Promise<ComposeResult> {
    this.requests.push({ type: 'text', ...message });
    return this.hasApps ? this.composeResult : 'unavailable';
  }

  async composeEmail(message: Parameters<Links['composeEmail']>[0]): Promise<ComposeResult> {
    this.requests.push({ type: 'email', ...message });
    return this.hasApps ? this.composeResult : 'unavailable';
  }
}
