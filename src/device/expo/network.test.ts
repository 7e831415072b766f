import { setImmediate } from 'node:timers/promises';

import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import { expoNetwork } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE', UNKNOWN: 'UNKNOWN', WIFI: 'WIFI', CELLULAR: 'CELLULAR' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const WIFI = { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: true };
const OFFLINE = { type: NetworkStateType.NONE, isConnected: false, isInternetReachable: false };

function emitState(state: NetworkState): void {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

/** Returns the array that collects the reported values. The initial state is still pending. */
function watchConnectivity(initialState: Promise<NetworkState>): boolean[] {
  const reportedValues: boolean[] = [];
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  expoNetwork.watchConnectivity((isConnected) => reportedValues.push(isConnected));
  return reportedValues;
}

it.each([
  ['ignores an event that repeats the state', WIFI, [true]],
  ['reports a lost connection', OFFLINE, [true, false]],
  ['reports a switch to cellular', { ...WIFI, type: NetworkStateType.CELLULAR }, [true, true]],
  [
    'reports an unknown type as connected',
    { ...OFFLINE, type: NetworkStateType.UNKNOWN },
    [true, true],
  ],
])('%s', async (_, state, expected) => {
  const reportedValues = watchConnectivity(Promise.resolve(WIFI));
  await setImmediate();
  emitState(state);
  expect(reportedValues).toEqual(expected);
});

it('ignores an initial state that resolves after an event', async () => {
  const reportedValues = watchConnectivity(Promise.resolve(OFFLINE));
  emitState(WIFI);
  await setImmediate();
  expect(reportedValues).toEqual([true]);
});

it('reports a connection when the initial state cannot be read', async () => {
  const reportedValues = watchConnectivity(Promise.reject(new Error('Unavailable')));
  await setImmediate();
  expect(reportedValues).toEqual([true]);
});
