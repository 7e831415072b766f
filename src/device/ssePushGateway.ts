import { createParser } from 'eventsource-parser';

import { EVENT_HEARTBEAT_SECONDS } from '../domain/limits.generated';
import { calculateRetryDelayMs } from '../domain/retryDelay';
import {
  type OpenEventStream,
  PUSH_EVENT_TYPES,
  type PushEvent,
  type PushGateway,
} from './pushGateway';

/** A connection that a network change has broken reports no error; only its heartbeats stop. */
const IDLE_TIMEOUT_MS = 3 * EVENT_HEARTBEAT_SECONDS * 1000;
const MAX_EVENT_LENGTH = 65_536;

/** Receives the API's server-sent events, and reconnects with backoff. */
export class SsePushGateway implements PushGateway {
  private readonly listeners = new Set<(event: PushEvent) => void>();

  register(openStream: OpenEventStream): () => void {
    let isRegistered = true;
    let failureCount = 0;
    let controller: AbortController;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const connect = async (): Promise<void> => {
      controller = new AbortController();
      await readEvents(openStream, controller, (event) => {
        failureCount = 0;
        this.listeners.forEach((listener) => listener(event));
      });
      failureCount += 1;
      if (isRegistered) retryTimer = setTimeout(connect, calculateRetryDelayMs(failureCount));
    };
    void connect();

    return () => {
      isRegistered = false;
      clearTimeout(retryTimer);
      controller.abort();
    };
  }

  onReceive(listener: (event: PushEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

/** Resolves when the stream ends, fails, stays idle or is aborted. */
async function readEvents(
  openStream: OpenEventStream,
  controller: AbortController,
  onEvent: (event: PushEvent) => void,
): Promise<void> {
  const decoder = new TextDecoder();
  const parser = createParser({
    maxBufferSize: MAX_EVENT_LENGTH,
    onEvent({ event }) {
      const type = PUSH_EVENT_TYPES.find((knownType) => knownType === event);
      if (type) onEvent({ type });
    },
  });
  const startIdleTimer = () => setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    const reader = (await openStream(controller.signal)).getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } catch {
    // Every failure has the same remedy, a reconnection. Sync reports the connection's state.
    controller.abort();
  } finally {
    clearTimeout(idleTimer);
  }
}
