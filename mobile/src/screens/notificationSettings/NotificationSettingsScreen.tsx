import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Feature } from '@/api/types';
import { PeriodReminderRow } from '@/components/cycle/PeriodReminderRow';
import { useIsCycleTracked } from '@/components/cycle/useCycle';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { TestAlarmRow } from '@/components/notifications/TestAlarmRow';
import { useNotificationPermission } from '@/components/notifications/useNotificationPermission';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ProMaxAccessory } from '@/components/upgrade/ProMaxBadge';
import { useAccount } from '@/hooks/useAccount';
import { useHasFeature, useOpenPaywall } from '@/hooks/useFeature';
import { useWrites } from '@/hooks/useWrites';
import { useStores } from '@/stores/stores';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const { areAlarmsEnabled, areFastingRemindersEnabled } = useStore(preferences);
  const { coachNotifications, reportNotifications } = useAccount((account) => account);
  const { updateAccount } = useWrites();
  const isCycleTracked = useIsCycleTracked();
  const isDenied = useNotificationPermission().status === 'denied';

  return (
    <StackScreen area="profile" title={t('notifications.title')}>
      <NotificationPermissionNotice />
      <Section title={t('notifications.settings.deviceSection')}>
        <SwitchRow
          icon="alarm"
          area="goal"
          title={t('notifications.channels.alarms')}
          subtitle={t('notifications.settings.alarmsHint')}
          value={areAlarmsEnabled}
          onChange={(isEnabled) => preferences.setState({ areAlarmsEnabled: isEnabled })}
        />
        <FeatureSwitchRow
          feature="fasting"
          icon="timer-sand"
          area="fasting"
          title={t('notifications.settings.fasting')}
          subtitle={t('notifications.settings.fastingHint')}
          value={areFastingRemindersEnabled}
          onChange={(isEnabled) => preferences.setState({ areFastingRemindersEnabled: isEnabled })}
        />
        {!isDenied && <TestAlarmRow />}
      </Section>
      <Section title={t('notifications.settings.coachSection')}>
        <SwitchRow
          icon="message-text-outline"
          area="coach"
          title={t('notifications.settings.coach')}
          subtitle={t('notifications.settings.coachHint')}
          value={coachNotifications}
          onChange={(isEnabled) => updateAccount({ coachNotifications: isEnabled })}
        />
        <FeatureSwitchRow
          feature="reports"
          icon="email-outline"
          area="profile"
          title={t('notifications.settings.reports')}
          subtitle={t('notifications.settings.reportsHint')}
          value={reportNotifications}
          onChange={(isEnabled) => updateAccount({ reportNotifications: isEnabled })}
        />
      </Section>
      {isCycleTracked && (
        <Section title={t('entries.types.cycleDays')}>
          <PeriodReminderRow />
        </Section>
      )}
    </StackScreen>
  );
}

/** Shows a lock in place of the switch when the tier lacks `feature`. */
function FeatureSwitchRow({
  feature,
  ...row
}: ComponentProps<typeof SwitchRow> & { feature: Feature }) {
  const openPaywall = useOpenPaywall();
  const hasFeature = useHasFeature(feature);
  if (hasFeature) return <SwitchRow {...row} />;
  return <ListRow {...row} accessory={<ProMaxAccessory />} onPress={openPaywall} />;
}
