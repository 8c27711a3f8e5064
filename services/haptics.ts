import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

const EFFECTS = {
  tap: (): Promise<void> => impactAsync(ImpactFeedbackStyle.Light),
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  failure: (): Promise<void> => notificationAsync(NotificationFeedbackType.Error),
};

/** A device without a motor rejects the call, which is nobody's problem. */
export function haptic(effect: keyof typeof EFFECTS): void {
  if (Platform.OS !== 'web') void Promise.allSettled([EFFECTS[effect]()]);
}
