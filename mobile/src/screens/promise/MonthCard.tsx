import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthArrows } from '@/components/calendar/MonthArrows';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { WeekdayCard } from '@/components/ui/WeekdayCard';
import { LockedHistoryNotice } from '@/components/upgrade/UpgradePrompts';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { getDayStatus } from '@/domain/promises/checks';
import type { TrackedPromise } from '@/domain/promises/habitDays';
import { getFirstDate } from '@/domain/promises/schedules';
import { getPeriodRange, listDates } from '@/domain/stats/periods';
import { useFormat } from '@/hooks/useFormat';

import { MonthGrid } from './MonthGrid';
import { useMonthHistory } from './useMonthHistory';

interface MonthCardProps extends TrackedPromise {
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function MonthCard({ today, selectedDate, onSelect, ...tracked }: MonthCardProps) {
  const { t } = useTranslation();
  const { formatFailure, formatMonth } = useFormat();
  const [monthDate, setMonthDate] = useState(selectedDate);
  const month = getPeriodRange('month', monthDate, tracked.history.firstWeekday);
  const { history, firstKnownDate, isLocked, failure, retry } = useMonthHistory(
    tracked,
    month,
    today,
  );
  const keptCount = listDates(month).filter(
    (date) => getDayStatus(history, date) === 'done',
  ).length;
  const isComplete = firstKnownDate === month.start;

  return (
    <>
      <WeekdayCard>
        <Row>
          <Column grow aria-live="polite">
            <Text variant="heading" role="heading">
              {formatMonth(month.start)}
            </Text>
            {!isLocked && (
              <Text variant="caption" tone="textMuted">
                {isComplete
                  ? t('promises.month.kept', { count: keptCount })
                  : t('promises.month.partial')}
              </Text>
            )}
          </Column>
          <MonthArrows
            isPreviousDisabled={isLocked || month.start <= getFirstDate(tracked.promise)}
            isNextDisabled={month.end >= today}
            onPrevious={() => setMonthDate(shiftDate(month.start, -1))}
            onNext={() => setMonthDate(shiftDate(month.end, 1))}
          />
        </Row>
        <MonthGrid
          month={month}
          history={history}
          knownDates={{ start: firstKnownDate, end: today }}
          selectedDate={selectedDate}
          onSelect={onSelect}
        />
      </WeekdayCard>
      {isLocked && <LockedHistoryNotice area="goal" />}
      {failure && (
        <Notice icon="cloud-off-outline" area="goal" title={formatFailure(failure)}>
          <Button label={t('common.retry')} tone="goal" isCompact onPress={retry} />
        </Notice>
      )}
    </>
  );
}
