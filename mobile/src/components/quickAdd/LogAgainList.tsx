import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { shiftDate } from '@/domain/dates';
import type { RepeatableEntry } from '@/domain/entries/repeatSuggestions';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { LogAgainRows } from './LogAgainRows';
import type { LogAgain } from './useLogAgain';

export function LogAgainList({ logAgain, onSeeAll }: { logAgain: LogAgain; onSeeAll(): void }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();

  function describeOccasion({ collection, record }: RepeatableEntry): string {
    if (collection === 'workouts') return formatRelativeDate(record.localDate, today);
    return record.localDate === shiftDate(today, -1)
      ? t(`diary.yesterdayMeals.${record.mealType}`)
      : t(`entries.mealTypes.${record.mealType}`);
  }

  if (logAgain.suggestions.length === 0) return null;
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="label" tone="textMuted" role="heading">
          {t('quickAdd.logAgain')}
        </Text>
        <Button label={t('quickAdd.seeAll')} variant="text" onPress={onSeeAll} />
      </Row>
      <LogAgainRows
        rows={logAgain.suggestions}
        logAgain={logAgain}
        describeOccasion={describeOccasion}
      />
    </Column>
  );
}
