import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, expo-haptics would imitate the iOS effects with the vibration motor. */
function playHaptic(androidEffect: AndroidHaptics, playIosEffect: () => Promise<void>): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(androidEffect) : playIosEffect());
}

export function playGradeHaptic(correct: boolean): void {
  if (correct) playHaptic(AndroidHaptics.Virtual_Key, () => impactAsync(ImpactFeedbackStyle.Light));
  else playHaptic(AndroidHaptics.Long_Press, () => impactAsync(ImpactFeedbackStyle.Medium));
}

export function playThresholdHaptic(): void {
  playHaptic(AndroidHaptics.Clock_Tick, selectionAsync);
}

export function playSuccessHaptic(): void {
  playHaptic(AndroidHaptics.Context_Click, () =>
    notificationAsync(NotificationFeedbackType.Success),
  );
}
