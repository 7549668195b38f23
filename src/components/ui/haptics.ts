import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Haptics are an enhancement, so a phone that cannot play them is not an error.
function ignoreError() {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}

export function playResultHaptic(isCorrect: boolean): void {
  const type = isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning;
  notificationAsync(type).catch(ignoreError);
}
