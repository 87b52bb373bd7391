import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export function playGradeHaptic(correct: boolean): void {
  void impactAsync(correct ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium);
}

/** For mastery and the daily goal. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
