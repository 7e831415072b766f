import type { PushEvent, PushGateway } from '../../src/device/pushGateway';

/** Emits `lowStock`, `webOrder`, `birthday`, `anniversary` and `sync` events on request. */
export class FakePushGateway implements PushGateway {
  isRegistered = false;
  private readonly listeners = new Set<(event: PushEvent) => void>();

  register(): () => void {
    this.isRegistered = true;
    return () => {
      this.isRegistered = false;
    };
  }

  onReceive(listener: (event: PushEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(type: PushEvent['type']): void {
    if (this.isRegistered) this.listeners.forEach((listener) => listener({ type }));
  }
}
