import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { openCycleDayForm } from '@/components/cycle/openCycleDayForm';
import { Badge } from '@/components/ui/Badge';
import { useCalendarDate } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';

import { RecordCard } from './RecordCard';

export function CycleDayCard({ card, id }: { card: Schemas['MessageCard']; id: string }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useCalendarDate();
  const day = useRecord('cycleDays', id);
  if (!day) return null;
  const dateText = formatRelativeDate(day.date, today);
  const dayCount = 1 + (card.additionalRecordIds?.length ?? 0);
  return (
    <RecordCard
      card={card}
      collection="cycleDays"
      record={day}
      title={t('entries.types.cycleDays')}
      subtitle={
        dayCount > 1 ? t('cards.periodDays', { count: dayCount, date: dateText }) : dateText
      }
      compactValue={dateText}
      accessory={<Badge area="cycle" label={t(`cycle.flows.${day.flow}`)} />}
      onEdit={() => openCycleDayForm(day.date)}
    />
  );
}
