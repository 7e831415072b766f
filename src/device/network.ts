export interface Network {
  fetch(request: Request): Promise<Response>;
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe. */
  watchConnectivity(listener: (isConnected: boolean) => void): () => void;
}
