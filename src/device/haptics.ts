// The vibration that tells a finger that the counter has reached its target.
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const signalTarget = (): Promise<void> => notificationAsync(NotificationFeedbackType.Success);
