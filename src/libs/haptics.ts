import * as Haptics from 'expo-haptics';

// Haptics are optional: a device without a vibration motor rejects the call.
function ignoreFailure(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreFailure);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure);
}

export function playFailureHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreFailure);
}
