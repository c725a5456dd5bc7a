import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DATE_SLOT_STYLE, DateGrid } from '@/components/calendar/DateGrid';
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
  const dates = listDates(range);
  const predictedMarks = dates.map(
    (date) => prediction && findPredictedMark(prediction, date, cellData.today),
  );
  const hasFertileDay = predictedMarks.some((mark) => mark === 'fertile' || mark === 'ovulation');
  return (
    <>
      <DateGrid firstDate={range.start} firstWeekday={cellData.firstWeekday}>
        {dates.map((date) => (
          <View key={date} style={DATE_SLOT_STYLE}>
            <DayCell date={date} cellData={cellData} />
          </View>
        ))}
      </DateGrid>
      {predictedMarks.some(Boolean) && <Legend hasFertileWindow={hasFertileDay} />}
      {hasFertileDay && (
        <Text variant="caption" tone="textMuted" style={styles.disclaimer}>
          {t('cycle.estimateDisclaimer')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
