import * as ExpoHaptics from 'expo-haptics';
import type { HapticEffect, Haptics } from '@/adapters/haptics';

const effects: Record<HapticEffect, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  light: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  medium: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  play(effect) {
    // A phone without a vibration motor rejects, which must not interrupt the user's action.
    effects[effect]().catch(() => undefined);
  },
};
