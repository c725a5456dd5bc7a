import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { WeekdayCard } from '@/components/ui/WeekdayCard';
import type { LocalDate } from '@/domain/dates';
import { getKeptRatio, type HabitDay } from '@/domain/promises/habitDays';
import { capitalizeText } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

import { SCENE_HEIGHT } from './sunrise/scene';
import { SunriseScene } from './sunrise/SunriseScene';
import type { HabitDays } from './useHabitDays';
import { WeekRings } from './WeekRings';
import { WeekSwitch } from './WeekSwitch';

/** The height of the sun on a day with nothing due. */
const FREE_DAY_PROGRESS = 0.7;

interface SunriseCardProps {
  habits: HabitDays;
  day: HabitDay;
  onSelect(date: LocalDate): void;
}

function getStage(day: HabitDay, isFirstVisit: boolean) {
  const ratio = getKeptRatio(day);
  if (isFirstVisit) return 'first';
  if (day.dueCount === 0) return 'free';
  if (ratio === 0) return 'dawn';
  if (ratio === 1) return 'up';
  return ratio > 0.5 ? 'nearlyUp' : 'rising';
}

export function SunriseCard({ habits, day, onSelect }: SunriseCardProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { today, isFirstVisit } = habits;
  const stage = getStage(day, isFirstVisit);
  const isToday = day.date === today.date;
  const isLastWeekShown = habits.lastWeek.some(({ date }) => date === day.date);
  const progress = useFocusedValue(stage === 'free' ? FREE_DAY_PROGRESS : getKeptRatio(day));
  const title = isToday
    ? t(`habits.stages.${stage}`)
    : capitalizeText(formatRelativeDate(day.date, today.date));

  function describeDay(): string {
    if (stage === 'first') return t('habits.firstHint');
    if (stage === 'free') return t('habits.nothingDue');
    const { keptCount, dueCount } = day;
    return t(isToday ? 'habits.keptToday' : 'habits.kept', { keptCount, dueCount });
  }

  return (
    <WeekdayCard style={styles.card}>
      <Column style={styles.scene}>
        <SunriseScene progress={progress} treeCount={habits.keptDayCount} />
        <Column accessible aria-live="polite" gap="xxs" style={styles.text}>
          <Text variant="subtitle">{title}</Text>
          <Text variant="label">{describeDay()}</Text>
        </Column>
        <Column style={styles.weekSwitch}>
          <WeekSwitch habits={habits} isLastWeekShown={isLastWeekShown} onSelect={onSelect} />
        </Column>
      </Column>
      <WeekRings
        days={isLastWeekShown ? habits.lastWeek : habits.thisWeek}
        today={today.date}
        selectedDate={day.date}
        onSelect={onSelect}
      />
    </WeekdayCard>
  );
}

/** Holds `value` while another screen is in front, so that the sun rises in view on return. */
function useFocusedValue(value: number): number {
  const [shownValue, setShownValue] = useState(value);
  if (useIsFocused() && shownValue !== value) setShownValue(value);
  return shownValue;
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  scene: { minHeight: SCENE_HEIGHT, overflow: 'hidden' },
  // The margins keep the text clear of the sun and the hills.
  text: { marginTop: spacing.md, marginLeft: spacing.lg, marginRight: 116, marginBottom: 64 },
  weekSwitch: { position: 'absolute', left: spacing.md, bottom: spacing.xs },
});
