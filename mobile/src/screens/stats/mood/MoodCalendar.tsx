import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DATE_SLOT_STYLE, DateGrid } from '@/components/calendar/DateGrid';
import { useCardGridStyle } from '@/components/calendar/useCardGridStyle';
import { describeMoodDay } from '@/components/mood/describeMoodDay';
import { MOOD_ICONS } from '@/components/mood/MoodField';
import { openMoodForm } from '@/components/mood/MoodForm';
import { useMoodCellStyle } from '@/components/mood/useMoodCellStyle';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { toCalendarDate } from '@/domain/dates';
import type { MoodDay } from '@/domain/mood/mood';
import type { StatsDay } from '@/domain/stats/statsDays';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { LONG_DATE } from '@/i18n/createFormatter';
import { radius, sizes, spacing } from '@/theme/tokens';

/** `days` are consecutive. `moodDays` has no record of a locked day. */
export function MoodCalendar({ days, moodDays }: { days: StatsDay[]; moodDays: MoodDay[] }) {
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const gridStyle = useCardGridStyle();
  return (
    <DateGrid
      firstDate={days[0]?.date}
      firstWeekday={firstWeekday}
      style={gridStyle}
      slotStyle={styles.slot}
    >
      {days.map((day) => (
        <DayCell
          key={day.date}
          day={day}
          moodDay={moodDays.find(({ date }) => date === day.date)}
        />
      ))}
    </DateGrid>
  );
}

function DayCell({ day: { date, isLocked }, moodDay }: { day: StatsDay; moodDay?: MoodDay }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getCellStyle = useMoodCellStyle();
  const isEditable = date <= useToday() && !isLocked;

  function getIcon(): IconName | undefined {
    if (isLocked) return 'lock';
    if (!moodDay) return undefined;
    return moodDay.mood ? MOOD_ICONS[moodDay.mood] : 'note-text-outline';
  }

  const icon = getIcon();
  const tone = moodDay ? 'text' : 'textMuted';
  const cell = (
    <Column
      align="center"
      justify="center"
      style={[styles.cell, isEditable && getCellStyle(moodDay?.mood)]}
    >
      <Text variant="tab" tone={tone}>
        {toCalendarDate(date).getDate()}
      </Text>
      {icon && <Icon name={icon} size={isLocked ? 'xs' : 'md'} tone={tone} />}
    </Column>
  );
  if (!isEditable) {
    return (
      <View aria-hidden style={styles.slot}>
        {cell}
      </View>
    );
  }
  const description = moodDay ? describeMoodDay(moodDay, t) : t('stats.noData');
  return (
    <Touchable
      aria-label={`${formatDate(date, LONG_DATE)}, ${description}`}
      onPress={() => openMoodForm(date)}
      style={styles.slot}
    >
      {cell}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { ...DATE_SLOT_STYLE, padding: spacing.xxs },
  cell: { flexGrow: 1, minHeight: sizes.touchTarget, borderRadius: radius.control },
});
