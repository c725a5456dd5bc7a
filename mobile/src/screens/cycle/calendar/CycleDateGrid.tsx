import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DATE_SLOT_STYLE, DateGrid } from '@/components/calendar/DateGrid';
import { useCardGridStyle } from '@/components/calendar/useCardGridStyle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { findPredictedMark, type CyclePrediction } from '@/domain/cycle/cycle';
import { listDates, type DateRange } from '@/domain/stats/periods';
import { spacing } from '@/theme/tokens';

import { DayCell } from './DayCell';
import { Legend } from './Legend';
import { useCellData } from './useCellData';

interface CycleDateGridProps {
  range: DateRange;
  prediction: CyclePrediction | null;
}

/** The cycle calendar's cells for a fixed `range`, without the moods. */
export function CycleDateGrid({ range, prediction }: CycleDateGridProps) {
  const { t } = useTranslation();
  const cellData = { ...useCellData(range, prediction), moodDaysByDate: new Map() };
  const gridStyle = useCardGridStyle();
  const dates = listDates(range);
  const predictedMarks = dates.map(
    (date) => prediction && findPredictedMark(prediction, date, cellData.today),
  );
  const hasFertileDay = predictedMarks.some((mark) => mark === 'fertile' || mark === 'ovulation');
  return (
    <Column gap="sm">
      <DateGrid firstDate={range.start} firstWeekday={cellData.firstWeekday} style={gridStyle}>
        {dates.map((date) => (
          <View key={date} style={DATE_SLOT_STYLE}>
            <DayCell date={date} cellData={cellData} />
          </View>
        ))}
      </DateGrid>
      {predictedMarks.some(Boolean) && (
        <View style={styles.legend}>
          <Legend hasFertileWindow={hasFertileDay} />
        </View>
      )}
      {hasFertileDay && (
        <Text variant="caption" tone="textMuted">
          {t('cycle.estimateDisclaimer')}
        </Text>
      )}
    </Column>
  );
}

// The legend has the padding of the calendar's card.
const styles = StyleSheet.create({ legend: { marginHorizontal: -spacing.md } });
