/** The dev entry point. A phone gets the real adapters; the browser preview gets stand-ins. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DeviceServices } from '../src/device/deviceServices';
import { registerApp } from '../src/registerApp';
import { getApiPort } from './ports';
import { createPreviewServices } from './previewServices';

function getApiUrl(bundlerHost: string): string {
  const { hostname, port } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${getApiPort(Number(port))}`;
}

function createServices(): DeviceServices {
  if (Platform.OS === 'web') {
    // Browser tests serve a static export, and set the address of their own API.
    return createPreviewServices(localStorage.getItem('apiUrl') ?? getApiUrl(location.host));
  }
  // Loaded on demand, because some native modules throw when a browser imports them.
  const { createExpoServices }: typeof import('../src/device/expo/expoServices') =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('../src/device/expo/expoServices');
  return createExpoServices(getApiUrl(Constants.expoConfig?.hostUri ?? ''));
}

registerApp(createServices());
