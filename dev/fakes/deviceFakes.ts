import { FakeFiles } from './fakeFiles';
import { FakeCamera } from './fakeCamera';
import { FakeHaptics } from './fakeHaptics';
import { FakeLinks } from './fakeLinks';
import { FakeNotifications } from './fakeNotifications';

/** The stand-ins that the browser preview and Jest share. */
export function createDeviceFakes() {
  return {
    files: new FakeFiles(),
    camera: new FakeCamera(),
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
    notifications: new FakeNotifications(),
  };
}

export type DeviceFakes = ReturnType<typeof createDeviceFakes>;
