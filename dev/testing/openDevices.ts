/** Separate from `testDevice`, so that the Jest setup does not load the app for every test file. */
interface DisposableDevice {
  dispose(): Promise<void>;
}

const openDevices: DisposableDevice[] = [];

export function registerTestDevice(device: DisposableDevice): void {
  openDevices.push(device);
}

export async function disposeTestDevices(): Promise<void> {
  for (const device of openDevices.splice(0)) await device.dispose();
}
