import * as Haptics from 'expo-haptics';

import { reportError } from './reportError';

const HAPTIC_PATTERNS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(pattern: keyof typeof HAPTIC_PATTERNS): void {
  HAPTIC_PATTERNS[pattern]().catch((error: unknown) => reportError('playHaptic', error));
}
