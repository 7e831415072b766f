import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '../src/device/deviceServices';
import { expoNetwork } from '../src/device/expo/network';
import { expoSqlite } from '../src/device/expo/sqlite';
import { SsePushGateway } from '../src/device/ssePushGateway';
import { BrowserConfetti } from './fakes/BrowserConfetti';
import { BrowserDatePicker } from './fakes/BrowserDatePicker';
import { BrowserDocumentView } from './fakes/BrowserDocumentView';
import { BrowserDocumentPicker } from './fakes/browserDocumentPicker';
import { BrowserFiles } from './fakes/browserFiles';
import { createDeviceFakes, type DeviceFakes } from './fakes/deviceFakes';

declare global {
  /** Lets browser tests and the browser console inspect and drive the fakes. */
  var deviceFakes: DeviceFakes;
}

/** Services for the browser preview. SQLite, the network and live updates are real. */
export function createPreviewServices(apiUrl: string): DeviceServices {
  globalThis.deviceFakes = {
    ...createDeviceFakes(),
    documentPicker: new BrowserDocumentPicker(),
    files: new BrowserFiles(),
  };
  return {
    ...globalThis.deviceFakes,
    apiUrl,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    network: expoNetwork,
    pushGateway: new SsePushGateway(),
    sqlite: expoSqlite,
    Confetti: BrowserConfetti,
    DatePicker: BrowserDatePicker,
    DocumentView: BrowserDocumentView,
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
  };
}
