import * as Haptics from 'expo-haptics';

export function feelSelection(): void {
  void Haptics.selectionAsync();
}

export function feelSuccess(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
