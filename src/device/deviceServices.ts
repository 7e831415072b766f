import type { BackgroundTask } from './backgroundTask';
import type { Camera } from './camera';
import type { Confetti } from './confetti';
import type { Contacts } from './contacts';
import type { DatePicker } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PushGateway } from './pushGateway';
import type { DocumentView, Printing } from './printing';
import type { SecureStore } from './secureStore';
import type { SqliteDriver } from './sqlite';
import type { SystemAppearance } from './systemAppearance';

/** What accounts, storage and sync need. None of it depends on a screen. */
export interface CoreServices {
  apiUrl: string;
  createId(): string;
  getCurrentTime(): Date;
  network: Network;
  secureStore: SecureStore;
  sqlite: SqliteDriver;
}

/** Everything outside the app's own code. An entry point builds it and passes it in. */
export interface DeviceServices extends CoreServices {
  backgroundTask: BackgroundTask;
  camera: Camera;
  Confetti: Confetti;
  contacts: Contacts;
  DatePicker: DatePicker;
  DocumentView: DocumentView;
  documentPicker: DocumentPicker;
  files: Files;
  haptics: Haptics;
  links: Links;
  printing: Printing;
  notifications: Notifications;
  pushGateway: PushGateway;
  systemAppearance: SystemAppearance;
}
