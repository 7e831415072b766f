import { FakeBackgroundTask } from './fakeBackgroundTask';
import { FakeFiles } from './fakeFiles';
import { FakeCamera } from './fakeCamera';
import { FakeContacts } from './fakeContacts';
import { FakeDocumentPicker } from './fakeDocumentPicker';
import { FakeHaptics } from './fakeHaptics';
import { FakeLinks } from './fakeLinks';
import { FakeNotifications } from './fakeNotifications';
import { FakePushGateway } from './fakePushGateway';
import { FakeSystemAppearance } from './fakeSystemAppearance';
import { FakePrinting } from './fakePrinting';

/** The stand-ins that the browser preview and Jest share. */
export function createDeviceFakes() {
  return {
    backgroundTask: new FakeBackgroundTask(),
    files: new FakeFiles(),
    camera: new FakeCamera(),
    contacts: new FakeContacts(),
    documentPicker: new FakeDocumentPicker(),
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
    notifications: new FakeNotifications(),
    pushGateway: new FakePushGateway(),
    systemAppearance: new FakeSystemAppearance(),
    printing: new FakePrinting(),
  };
}

export type DeviceFakes = ReturnType<typeof createDeviceFakes>;
