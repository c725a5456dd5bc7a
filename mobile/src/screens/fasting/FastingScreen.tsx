import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { StackScreen } from '@/components/screen/StackScreen';
import { Column } from '@/components/Stack';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { useActiveFast } from '@/hooks/useFasting';
import { useHasFeature, useOpenPaywall } from '@/hooks/useFeature';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

import { ActiveFast } from './ActiveFast';
import { FastHistory } from './FastHistory';
import { NextFast } from './NextFast';
import { openScheduleForm } from './ScheduleForm';
import { useSchedule } from './useSchedule';

export function FastingScreen() {
  const { t } = useTranslation();
  const hasFasting = useHasFeature('fasting');
  const activeFast = useActiveFast();
  const expectsReminders = useSchedule().startTime !== null || activeFast !== undefined;
  const areNotificationsDenied = useNotificationPermission().status === 'denied';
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
  const openPaywall = useOpenPaywall();
  return (
    <Column grow justify="center">
      <EmptyState
        icon="lock-outline"
        area="fasting"
        title={t('fasting.locked.title')}
        message={t('fasting.locked.message')}
        action={{ label: t('common.seePlans'), onPress: openPaywall }}
      />
    </Column>
  );
}
