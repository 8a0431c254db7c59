import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android the general calls drive the vibrator, which the app has no permission for.
const isAndroid = Platform.OS === 'android';

export function feelSelection(): void {
  if (isAndroid) void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick);
  else void Haptics.selectionAsync();
}

export function feelSuccess(): void {
  if (isAndroid) void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
  else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
