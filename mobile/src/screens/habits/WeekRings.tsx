import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LocalDate } from '@/domain/dates';
import { getKeptRatio, type HabitDay } from '@/domain/promises/habitDays';
import { useFormat } from '@/hooks/useFormat';
import { LONG_DATE } from '@/i18n/createFormatter';
import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

interface WeekRingsProps {
  days: HabitDay[];
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

/** Selecting an earlier day lists it for backfilling. */
export function WeekRings({ days, today, selectedDate, onSelect }: WeekRingsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { colors } = useTheme();
  const formatInitial = (date: LocalDate) => formatDate(date, { weekday: 'narrow' });

  function describeDay({ date, keptCount, dueCount }: HabitDay): string {
    const dateText = formatDate(date, LONG_DATE);
    if (date > today) return dateText;
    const counts = dueCount ? t('habits.kept', { keptCount, dueCount }) : t('habits.nothingDue');
    return `${dateText}, ${counts}`;
  }

  return (
    <Row role="radiogroup" aria-label={t('habits.days')} style={styles.row}>
      {days.map((day) => {
        const isSelected = day.date === selectedDate;
        return (
          <Touchable
            key={day.date}
            role="radio"
            aria-label={describeDay(day)}
            aria-checked={isSelected}
            disabled={day.date > today}
            onPress={() => onSelect(day.date)}
            style={styles.slot}
          >
            <ProgressRing area="goal" size="sm" progress={getKeptRatio(day)}>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'regular'}
                tone={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.2}
              >
                {formatInitial(day.date)}
              </Text>
            </ProgressRing>
            {isSelected && <View style={[styles.marker, { backgroundColor: colors.area.goal }]} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  slot: { flex: 1, minWidth: 0, alignItems: 'center' },
  marker: { position: 'absolute', bottom: -3, width: 14, height: 3, borderRadius: radius.pill },
});
