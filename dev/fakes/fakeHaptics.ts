import type { HapticEffect, Haptics } from '../../src/device/haptics';

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}
