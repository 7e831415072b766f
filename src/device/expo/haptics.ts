import * as ExpoHaptics from 'expo-haptics';

import type { HapticEffect, Haptics } from '../haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  playEffect(effect) {
    // Feedback is optional, so a device without a vibration motor is not an error.
    EFFECTS[effect]().catch(() => undefined);
  },
};
