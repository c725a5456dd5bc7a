import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { LocalDate } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';

/** Reads the answer from the device's day, so that the notice closes before it has synced. */
export function UnconfirmedStartNotice({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { saveRecord } = useWrites();
  const { formatDate } = useFormat();
  const day = useRecords('cycleDays').find((item) => item.date === date);
  if (!day || typeof day.isPeriodStart === 'boolean') return null;
  const saveAnswer = (isPeriodStart: boolean) => saveRecord('cycleDays', { ...day, isPeriodStart });
  return (
    <Notice
      icon="calendar-question"
      area="weight"
      title={t('cycle.earlyFlow.title')}
      message={t('cycle.earlyFlow.message', {
        date: formatDate(date, { month: 'long', day: 'numeric' }),
      })}
    >
      <Button
        label={t('cycle.earlyFlow.decline')}
        variant="text"
        tone="weight"
        onPress={() => saveAnswer(false)}
      />
      <Button
        label={t('cycle.earlyFlow.confirm')}
        tone="weight"
        isCompact
        onPress={() => saveAnswer(true)}
      />
    </Notice>
  );
}
