/** Syncs, most of them with a fault. */
import { nodeFetch } from '../testing/testAccount';
import type { Interceptor } from '../testing/testNetwork';
import { type Action, chooseOption, type StepContext } from './step';

const DAY_MS = 24 * 60 * 60 * 1000;
const SYNC_PATHS = ['/sync/push', '/sync/pull'];

const loseRequest: Interceptor = () => Promise.reject(new TypeError('Network request failed'));

/** The fault applies to this sync only, whether or not the sync makes the request. */
async function syncWithFault({ device }: StepContext, installFault: () => void): Promise<void> {
  installFault();
  await device.account.sync.syncNow();
  device.network.clearInterceptors();
}

export function createFaultActions(writeActions: Action[]) {
  return {
    sync: ({ device }) => device.account.sync.syncNow(),
    syncWithLostRequest: (context) =>
      syncWithFault(context, () =>
        context.device.network.interceptOnce(chooseOption(context, SYNC_PATHS), loseRequest),
      ),
    syncWithLostReply: (context) =>
      syncWithFault(context, () =>
        context.device.network.dropNextReply(chooseOption(context, SYNC_PATHS)),
      ),
    syncWithRepeatedPush: (context) =>
      syncWithFault(context, () =>
        context.device.network.interceptOnce('/sync/push', async (request, forwardRequest) => {
          const [response, repeatedResponse] = await Promise.all([
            nodeFetch(request.clone()),
            forwardRequest(),
          ]);
          await repeatedResponse.text();
          return response;
        }),
      ),
    syncWithConcurrentWrite: (context) =>
      syncWithFault(context, () =>
        context.device.network.interceptOnce(
          SYNC_PATHS[context.quantity % 2] ?? '',
          async (_, forwardRequest) => {
            const response = await forwardRequest();
            await chooseOption(context, writeActions)(context);
            return response;
          },
        ),
      ),
    async restartBetweenPages(context) {
      const { device, quantity } = context;
      await syncWithFault(context, () => {
        device.network.interceptOnce('/sync/pull', ({ url, headers }) =>
          nodeFetch(url.replace(/limit=\d+/, `limit=${quantity}`), { headers }),
        );
        device.network.interceptOnce('/sync/pull', loseRequest);
      });
      await device.restart();
    },
    setConnection: async ({ device, choice }) => device.network.setConnected(choice % 2 === 0),
    async setClock(context) {
      context.device.clockSkewMs = chooseOption(context, [-DAY_MS, 0, DAY_MS]);
    },
  } satisfies Record<string, Action>;
}
