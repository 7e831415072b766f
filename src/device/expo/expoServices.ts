import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '../deviceServices';
import { NativeDatePicker } from './DatePicker';
import { expoFiles } from './files';
import { expoHaptics } from './haptics';
import { expoLinks } from './links';
import { expoNetwork } from './network';
import { expoSecureStore } from './secureStore';
import { expoSqlite } from './sqlite';

export function createExpoServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    DatePicker: NativeDatePicker,
    files: expoFiles,
    haptics: expoHaptics,
    links: expoLinks,
    network: expoNetwork,
    secureStore: expoSecureStore,
    sqlite: expoSqlite,
  };
}
