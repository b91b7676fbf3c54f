import * as Haptics from 'expo-haptics';
import { createContext, useContext } from 'react';

export const HapticsEnabledContext = createContext(true);

const HAPTIC_EFFECTS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function useHaptics() {
  const isEnabled = useContext(HapticsEnabledContext);
  return function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
    if (isEnabled) void HAPTIC_EFFECTS[effect]();
  };
}
