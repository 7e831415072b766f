import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '../deviceServices';
import { SsePushGateway } from '../ssePushGateway';
import { expoBackgroundTask } from './backgroundTask';
import { expoCamera } from './camera';
import { NativeConfetti } from './Confetti';
import { expoContacts } from './contacts';
import { NativeDatePicker } from './DatePicker';
import { NativeDocumentView } from './DocumentView';
import { expoDocumentPicker } from './documentPicker';
import { expoFiles } from './files';
import { expoHaptics } from './haptics';
import { expoLinks } from './links';
import { expoNetwork } from './network';
import { expoNotifications } from './notifications';
import { expoPrinting } from './printing';
import { expoSecureStore } from './secureStore';
import { expoSqlite } from './sqlite';
import { nativeSystemAppearance } from './systemAppearance';

export function createExpoServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    backgroundTask: expoBackgroundTask,
    camera: expoCamera,
    Confetti: NativeConfetti,
    contacts: expoContacts,
    DatePicker: NativeDatePicker,
    DocumentView: NativeDocumentView,
    documentPicker: expoDocumentPicker,
    files: expoFiles,
    haptics: expoHaptics,
    links: expoLinks,
    network: expoNetwork,
    notifications: expoNotifications,
    pushGateway: new SsePushGateway(),
    printing: expoPrinting,
    secureStore: expoSecureStore,
    sqlite: expoSqlite,
    systemAppearance: nativeSystemAppearance,
  };
}
