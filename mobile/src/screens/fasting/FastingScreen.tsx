import { useTranslation } from 'react-i18next';

import { useActiveFast } from '@/components/fasting/useFasting';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { useNotificationPermission } from '@/components/notifications/useNotificationPermission';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Column } from '@/components/ui/Stack';
import { UpgradeState } from '@/components/upgrade/UpgradePrompts';
import { useHasFeature } from '@/hooks/useFeature';

import { ActiveFast } from './ActiveFast';
import { FastHistory } from './FastHistory';
import { NextFast } from './NextFast';
import { openScheduleForm } from './ScheduleForm';
import { useMutedReminders } from './useMutedReminders';
import { useSchedule } from './useSchedule';

export function FastingScreen() {
  const { t } = useTranslation();
  const hasFasting = useHasFeature('fasting');
  const activeFast = useActiveFast();
  const expectsReminders = useSchedule().startTime !== null || activeFast !== undefined;
  const areNotificationsDenied = useNotificationPermission().status === 'denied';
  useMutedReminders();
  return (
    <StackScreen
      area="fasting"
      title={t('entries.types.fasts')}
      headerAccessory={
        hasFasting && (
          <IconButton
            icon="bell-outline"
            label={t('fasting.schedule.title')}
            onPress={openScheduleForm}
          />
        )
      }
    >
      <SyncNotice />
      {activeFast && <ActiveFast fast={activeFast} isLocked={!hasFasting} />}
      {!activeFast && (hasFasting ? <NextFast /> : <LockedState />)}
      {hasFasting && expectsReminders && areNotificationsDenied && <NotificationPermissionNotice />}
      {hasFasting && <FastHistory />}
    </StackScreen>
  );
}

function LockedState() {
  const { t } = useTranslation();
  return (
    <Column grow justify="center">
      <UpgradeState
        area="fasting"
        title={t('fasting.locked.title')}
        message={t('fasting.locked.message')}
      />
    </Column>
  );
}
