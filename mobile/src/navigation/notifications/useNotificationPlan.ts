import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePeriodReminderDate } from '@/components/cycle/usePeriodReminderDate';
import { useRequestAlarmPermissions } from '@/components/notifications/useNotificationPermission';
import { findActiveFast } from '@/domain/fasting/fasting';
import { planNotifications } from '@/domain/notifications/planNotifications';
import { useAccount } from '@/hooks/useAccount';
import { useHasFeature } from '@/hooks/useFeature';
import { useRecords } from '@/hooks/useRecords';
import { subscribeToForeground } from '@/services/appState';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/stores';
import { reportUnexpectedError } from '@/sync/errorReporting';

import { describeNotification, getPushLabels } from './describeNotification';
import { useAlarmState } from './useAlarmState';

/** Replans the local notifications on every change of their inputs, and on foreground. */
export function useNotificationPlan(): void {
  const { t } = useTranslation();
  const { notifications } = useStores();
  const readAlarmState = useAlarmState();
  const { activeFast, fastingStartTime } = useFastingReminders();
  const periodReminderDate = usePeriodReminderDate();
  usePermissionPrompt();
  useStaleReminderDismissal(activeFast !== undefined);

  useEffect(() => {
    void notifications.setSource({
      labels: getPushLabels(t),
      planNotifications(pendingAlerts) {
        const input = {
          ...readAlarmState(),
          activeFast,
          fastingStartTime,
          periodReminderDate,
          pendingAlerts,
        };
        return planNotifications(input).map((planned) => describeNotification(t, planned, input));
      },
    });
  }, [activeFast, fastingStartTime, notifications, periodReminderDate, readAlarmState, t]);

  useEffect(() => subscribeToForeground(notifications.replan), [notifications]);
}

/** After a downgrade an active fast keeps its reminders, but the start reminder is disabled. */
function useFastingReminders() {
  const isEnabled = useStore(useStores().preferences, (state) => state.areFastingRemindersEnabled);
  const activeFast = findActiveFast(useRecords('fasts'));
  const startTime = useAccount((account) => account.profile?.fastingStartTime ?? null);
  const hasFasting = useHasFeature('fasting');
  return {
    activeFast: isEnabled ? activeFast : undefined,
    fastingStartTime: isEnabled && hasFasting ? startTime : null,
  };
}

/** Dismisses the delivered reminders about a fast once no fast is active. */
function useStaleReminderDismissal(hasActiveFast: boolean): void {
  const { push, crashReporter } = useServices();
  useEffect(() => {
    if (hasActiveFast) return;
    push
      .dismissNotifications(({ kind }) => kind === 'fast_goal' || kind === 'fast_overdue')
      .catch((error) => reportUnexpectedError(crashReporter, error));
  }, [crashReporter, hasActiveFast, push]);
}

/**
 * Requests permission when the first notification is planned, whichever feature caused it. It never
 * repeats a request: Android 13 stays `undetermined` after one denial, and a second is permanent.
 */
function usePermissionPrompt(): void {
  const requestPermissions = useEffectEvent(useRequestAlarmPermissions());
  const isPromptDue = useStore(
    useStores().notifications.store,
    (state) =>
      state.hasPlannedNotifications &&
      !state.hasRequestedPermission &&
      state.status === 'undetermined',
  );
  useEffect(() => {
    if (isPromptDue) void requestPermissions();
  }, [isPromptDue]);
}
