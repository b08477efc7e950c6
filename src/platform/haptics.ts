import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(type: keyof typeof FEEDBACK): void {
  // A device without a vibration motor rejects, which is of no concern to the caller.
  FEEDBACK[type]().catch(() => undefined);
}
