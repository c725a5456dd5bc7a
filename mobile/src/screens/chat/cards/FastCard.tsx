import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { openFastForm } from '@/components/fasting/openFastForm';
import { useFastFormat } from '@/components/fasting/useFastFormat';
import { getFastGoalTime } from '@/domain/fasting/fasting';
import { useRecord } from '@/hooks/useRecords';

import { RecordCard } from './RecordCard';

export function FastCard({ card, id }: { card: Schemas['MessageCard']; id: string }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatResult } = useFastFormat();
  const fast = useRecord('fasts', id);
  if (!fast) return null;
  const { endAt } = fast;
  const startText = t('cards.fastStarted', { time: formatDayAndTime(fast.startAt) });
  const goalText = t('fasting.form.goalPreview', { time: formatDayAndTime(getFastGoalTime(fast)) });
  return (
    <RecordCard
      card={card}
      collection="fasts"
      record={fast}
      title={t('cards.fastTitle', { plan: fast.plan })}
      subtitle={endAt ? formatResult({ ...fast, endAt }) : startText}
      compactValue={endAt ? formatResult({ ...fast, endAt }) : formatDayAndTime(fast.startAt)}
      savedText={endAt ? undefined : goalText}
      onEdit={() => openFastForm(fast)}
    />
  );
}
