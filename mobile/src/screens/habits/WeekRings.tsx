import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LocalDate } from '@/domain/dates';
import { getKeptRatio, type HabitDay } from '@/domain/promises/habitDays';
import { useFormat } from '@/hooks/useFormat';
import { LONG_DATE } from '@/i18n/createFormatter';
import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

const SELECTED_DIAMETER = 24;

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
  return (
    <Row role="radiogroup" aria-label={t('habits.days')} style={styles.row}>
      {days.map((day) => {
        const { date, keptCount, dueCount } = day;
        const isSelected = date === selectedDate;
        const initial = formatInitial(date);
        const ring = (
          <ProgressRing area="goal" size="sm" progress={getKeptRatio(day)}>
            <Column
              justify="center"
              style={[styles.initial, isSelected && { backgroundColor: colors.area.goal }]}
            >
              <Text
                variant="caption"
                weight="semibold"
                tone={isSelected ? 'onAccent' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {initial}
              </Text>
            </Column>
          </ProgressRing>
        );
        const counts = dueCount
          ? t('habits.kept', { keptCount, dueCount })
          : t('habits.nothingDue');
        return date > today ? (
          <Column key={date} aria-hidden style={styles.slot}>
            {ring}
          </Column>
        ) : (
          <Touchable
            key={date}
            role="radio"
            aria-label={`${formatDate(date, LONG_DATE)}, ${counts}`}
            aria-checked={isSelected}
            onPress={() => onSelect(date)}
            style={styles.slot}
          >
            {ring}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  slot: { flex: 1, minWidth: 0, alignItems: 'center' },
  initial: { width: SELECTED_DIAMETER, height: SELECTED_DIAMETER, borderRadius: radius.pill },
});
