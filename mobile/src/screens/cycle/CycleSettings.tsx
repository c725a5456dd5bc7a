import { useTranslation } from 'react-i18next';

import { PeriodReminderRow } from '@/components/cycle/PeriodReminderRow';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { useNotificationPermission } from '@/components/notifications/useNotificationPermission';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';

export function CycleSettings({ isPaused }: { isPaused: boolean }) {
  const { t } = useTranslation();
  const { updateAccount, updateProfile } = useWrites();
  const isReminderOn = useAccount((account) => account.periodReminder);
  const isFertileWindowHidden = useAccount((account) => account.fertileWindowHidden);
  const isPermitted = useNotificationPermission().status === 'granted';
  return (
    <>
      <Section title={t('settings.title')}>
        <SwitchRow
          icon="pause"
          area="cycle"
          title={t('cycle.pause')}
          subtitle={t('cycle.pauseHelp')}
          value={isPaused}
          onChange={(cyclePredictionsPaused) => updateProfile({ cyclePredictionsPaused })}
        />
        <SwitchRow
          icon="eye-off-outline"
          area="cycle"
          title={t('cycle.hideFertile')}
          subtitle={t('cycle.hideFertileHelp')}
          value={isFertileWindowHidden}
          onChange={(fertileWindowHidden) => updateAccount({ fertileWindowHidden })}
        />
        <PeriodReminderRow />
      </Section>
      {isReminderOn && !isPermitted && <NotificationPermissionNotice />}
    </>
  );
}
