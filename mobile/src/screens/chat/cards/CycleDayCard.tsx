import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { openCycleDayForm } from '@/components/cycle/openCycleDayForm';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';

import { RecordCard } from './RecordCard';

export function CycleDayCard({ card, id }: { card: Schemas['MessageCard']; id: string }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const day = useRecord('cycleDays', id);
  if (!day) return null;
  return (
    <RecordCard
      card={card}
      collection="cycleDays"
      record={day}
      title={t('entries.types.cycleDays')}
      subtitle={formatRelativeDate(day.date, today)}
      accessory={<Badge area="cycle" label={t(`cycle.flows.${day.flow}`)} />}
      onEdit={() => openCycleDayForm(day.date)}
    />
  );
}
