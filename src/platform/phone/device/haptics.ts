import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/device';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playFeedback(kind) {
    const playback =
      kind === 'key' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]);
    // Feedback is optional: some tablets have no vibration motor.
    playback.catch(() => undefined);
  },
};
