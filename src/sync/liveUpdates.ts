import type { Account } from '../account/account';
import { NetworkError } from '../api/errors';
import type { PushGateway } from '../device/pushGateway';

/** Syncs after each event from `pushGateway`. Returns the function that stops it. */
export function startLiveUpdates(
  pushGateway: PushGateway,
  { api, sync }: Pick<Account, 'api' | 'sync'>,
): () => void {
  const unsubscribe = pushGateway.onReceive(() => void sync.syncNow());
  const unregister = pushGateway.register(async (signal) => {
    // The gateway's signal replaces the request timeout, which a stream must outlast.
    const stream = await api.sendRequest((client, options) =>
      client.GET('/events', { ...options, signal, parseAs: 'stream' }),
    );
    if (!stream) throw new NetworkError('The response of /events has no body');
    return stream;
  });
  return () => {
    unsubscribe();
    unregister();
  };
}
