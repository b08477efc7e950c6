import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

type HapticType = keyof typeof IOS_FEEDBACK;

/** The iOS functions would run the vibrator on Android, even with touch feedback turned off. */
const ANDROID_FEEDBACK: Record<HapticType, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Confirm,
  warning: Haptics.AndroidHaptics.Reject,
};

export function playHaptic(type: HapticType): void {
  const playback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(ANDROID_FEEDBACK[type])
      : IOS_FEEDBACK[type]();
  // A device without this feedback rejects, which is of no concern to the caller.
  playback.catch(() => undefined);
}
