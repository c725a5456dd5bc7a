import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/components/notifications/useNotificationPermission';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useWrites } from '@/hooks/useWrites';

import { usePeriodReminderDate } from './usePeriodReminderDate';

export function PeriodReminderRow() {
  const { t } = useTranslation();
  const { updateAccount } = useWrites();
  const { formatDate } = useFormat();
  const isEnabled = useAccount((account) => account.periodReminder);
  const isPermitted = useNotificationPermission().status === 'granted';
  const today = useCalendarDate();
  const date = usePeriodReminderDate();

  function getSubtitle(): string {
    if (!isEnabled || !isPermitted) return t('cycle.reminder.help');
    if (!date || date < today) return t('cycle.reminder.waiting');
    return t('cycle.reminder.next', { date: formatDate(date) });
  }

  return (
    <SwitchRow
      icon="bell-outline"
      area="cycle"
      title={t('cycle.reminder.title')}
      subtitle={getSubtitle()}
      value={isEnabled}
      onChange={(periodReminder) => updateAccount({ periodReminder })}
    />
  );
}
