import type { Appearance, SystemAppearance } from '../../src/device/systemAppearance';

export class FakeSystemAppearance implements SystemAppearance {
  appearance: Appearance = 'system';

  applyAppearance(appearance: Appearance): void {
    this.appearance = appearance;
  }
}
