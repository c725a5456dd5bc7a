import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  playTap(): void;
  playSuccess(): void;
  playWarning(): void;
}

const { ImpactFeedbackStyle, NotificationFeedbackType } = ExpoHaptics;

export const nativeHaptics: Haptics = {
  playTap: () => void ExpoHaptics.impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => void ExpoHaptics.notificationAsync(NotificationFeedbackType.Success),
  playWarning: () => void ExpoHaptics.notificationAsync(NotificationFeedbackType.Warning),
};
