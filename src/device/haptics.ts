export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  /** Does nothing on a device without haptics. */
  playEffect(effect: HapticEffect): void;
}
