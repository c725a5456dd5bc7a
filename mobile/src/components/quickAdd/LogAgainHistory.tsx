import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listRepeatableDays, type RepeatableEntry } from '@/domain/entries/repeatSuggestions';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { LogAgainRows } from './LogAgainRows';
import type { LogAgain } from './useLogAgain';
import { StepTitle } from '../entries/meal/StepTitle';

const PAGE_DAY_COUNT = 7;

/** Every meal and workout of the history window, by day. */
export function LogAgainHistory({ logAgain, onBack }: { logAgain: LogAgain; onBack(): void }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const [shownDayCount, setShownDayCount] = useState(PAGE_DAY_COUNT);
  const days = listRepeatableDays(logAgain.sourceLists, today);

  function describeOccasion({ collection, record }: RepeatableEntry): string | undefined {
    return collection === 'meals' ? t(`entries.mealTypes.${record.mealType}`) : undefined;
  }

  return (
    <>
      <StepTitle title={t('quickAdd.logAgain')} onBack={onBack} />
      {days.slice(0, shownDayCount).map(({ date, entries }) => (
        <Column key={date} gap="sm">
          <Text variant="label" tone="textMuted" role="heading">
            {formatRelativeDate(date, today)}
          </Text>
          <LogAgainRows
            rows={entries.map((entry) => [entry])}
            logAgain={logAgain}
            describeOccasion={describeOccasion}
          />
        </Column>
      ))}
      {days.length > shownDayCount && (
        <Button
          label={t('quickAdd.showEarlierDays')}
          variant="text"
          onPress={() => setShownDayCount(shownDayCount + PAGE_DAY_COUNT)}
        />
      )}
    </>
  );
}
