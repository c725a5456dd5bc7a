import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { countUnknownKcalItems, listCountedMeals } from '@/domain/entries/diary';
import { listViewableDays, type StatsDay } from '@/domain/stats/statsDays';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useDayTotals, useRecords } from '@/hooks/useRecords';
import { openSheet, setSheetReturnContent } from '@/stores/overlays';

import { useDaySummary } from '../day/useDaySummary';
import { Diary } from '../diary/Diary';

export function openDaySheet(days: StatsDay[], date: LocalDate): void {
  openSheet(<DaySheet days={days} initialDate={date} />);
}

/** A month's bars are narrower than a thumb, so the sheet can step to the adjacent day. */
function DaySheet({ days, initialDate }: { days: StatsDay[]; initialDate: LocalDate }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const [date, setDate] = useState(initialDate);
  const viewableDays = listViewableDays(days, today);
  const { kcalIn, glasses } = useDayTotals(date);
  const steps = days.find((day) => day.date === date)?.steps ?? null;
  const isKcalPartial = countUnknownKcalItems(listCountedMeals(useRecords('meals'), date)) > 0;
  const summary = useDaySummary({ kcalIn, isKcalPartial, glasses, steps });
  useEffect(() => setSheetReturnContent(<DaySheet days={days} initialDate={date} />), [days, date]);
  return (
    <Column gap="sm">
      <SheetTitle
        title={formatRelativeDate(date, today)}
        accessory={
          <Row gap="sm">
            <IconButton
              icon="chevron-left"
              isRepeatable
              label={t('stats.previous.day')}
              isDisabled={date === viewableDays.at(0)?.date}
              onPress={() => setDate(shiftDate(date, -1))}
            />
            <IconButton
              icon="chevron-right"
              isRepeatable
              label={t('stats.next.day')}
              isDisabled={date === viewableDays.at(-1)?.date}
              onPress={() => setDate(shiftDate(date, 1))}
            />
          </Row>
        }
      />
      {summary !== '' && <Text tone="textMuted">{summary}</Text>}
      <Diary date={date} />
    </Column>
  );
}
