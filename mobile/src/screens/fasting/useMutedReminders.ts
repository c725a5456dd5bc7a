import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { isFastingReminder } from '@/domain/notifications/notification';
import { useServices } from '@/services/services';

/** Mutes the fasting reminders while the screen, which shows the same state, is focused. */
export function useMutedReminders(): void {
  const { push } = useServices();
  useFocusEffect(useCallback(() => push.muteNotifications(isFastingReminder), [push]));
}
