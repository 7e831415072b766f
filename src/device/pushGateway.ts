export const PUSH_EVENT_TYPES = [
  'sync',
  'lowStock',
  'webOrder',
  'birthday',
  'anniversary',
] as const;

/**
 * An event carries no data. The app answers each one with a sync and derives its notifications
 * from the synced records, so a lost or repeated event has no lasting effect.
 */
export interface PushEvent {
  type: (typeof PUSH_EVENT_TYPES)[number];
}

/** Opens the signed-in consultant's event stream. Aborting `signal` closes it. */
export type OpenEventStream = (signal: AbortSignal) => Promise<ReadableStream<Uint8Array>>;

export interface PushGateway {
  /** Starts receiving events. Returns the function that stops it. */
  register(openStream: OpenEventStream): () => void;
  /** Returns the unsubscribe function. */
  onReceive(listener: (event: PushEvent) => void): () => void;
}
