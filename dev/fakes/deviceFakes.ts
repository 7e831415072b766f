import { FakeFiles } from './fakeFiles';
import { FakeHaptics } from './fakeHaptics';
import { FakeLinks } from './fakeLinks';

/** The stand-ins that the browser preview and Jest share. */
export function createDeviceFakes() {
  return {
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
  };
}

export type DeviceFakes = ReturnType<typeof createDeviceFakes>;
