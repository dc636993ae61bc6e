import * as ExpoHaptics from 'expo-haptics';

import type { HapticEffect, Haptics } from '../types';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  play(effect) {
    // A phone without a vibration motor rejects the call, and the action must still go ahead.
    EFFECTS[effect]().catch(() => undefined);
  },
};
