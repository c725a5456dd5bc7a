import { getISODay } from 'date-fns/getISODay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openCycleDayForm } from '@/components/cycle/openCycleDayForm';
import { describeMoodDay } from '@/components/mood/describeMoodDay';
import { MOOD_ICONS } from '@/components/mood/MoodField';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  areMarksJoined,
  findPredictedMark,
  getLoggedMark,
  type DayMark,
} from '@/domain/cycle/cycle';
import { shiftDate, toCalendarDate, type LocalDate } from '@/domain/dates';
import type { MoodDay } from '@/domain/mood/mood';
import { useFormat } from '@/hooks/useFormat';
import { LONG_DATE } from '@/i18n/createFormatter';
import { useTheme, useToneColor } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { DayBand } from './DayBand';
import type { CellData } from './useCellData';
import { useMarkAppearances } from './useMarkAppearances';

function findMark({ today, prediction, daysByDate }: CellData, date: LocalDate): DayMark | null {
  const day = daysByDate.get(date);
  return day ? getLoggedMark(day) : prediction && findPredictedMark(prediction, date, today);
}

/** A band ends with its row and with the range. */
function joinsPreviousDay(cellData: CellData, date: LocalDate): boolean {
  const { range, firstWeekday } = cellData;
  const isFirstInRow = getISODay(toCalendarDate(date)) === firstWeekday;
  return (
    !isFirstInRow &&
    range.start < date &&
    date <= range.end &&
    areMarksJoined(findMark(cellData, shiftDate(date, -1)), findMark(cellData, date))
  );
}

/** Today and earlier days open their form. A future day is only described. */
export function DayCell({ date, cellData }: { date: LocalDate; cellData: CellData }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { today, daysByDate, moodDaysByDate } = cellData;
  const day = daysByDate.get(date);
  const moodDay = moodDaysByDate.get(date);
  const mark = findMark(cellData, date);
  const labelParts = [
    formatDate(date, LONG_DATE),
    date === today && t('common.today'),
    mark && mark !== 'spotting' && t(`cycle.marks.${mark}`),
    day && t(`cycle.flows.${day.flow}`),
    day?.note && t('cycle.calendar.hasNote'),
    moodDay && describeMoodDay(moodDay, t),
  ];
  const label = labelParts.filter(Boolean).join(', ');
  const band = mark && (
    <DayBand
      mark={mark}
      joinsPrevious={joinsPreviousDay(cellData, date)}
      joinsNext={joinsPreviousDay(cellData, shiftDate(date, 1))}
    />
  );
  const circle = (
    <DayCircle
      dayOfMonth={toCalendarDate(date).getDate()}
      mark={mark}
      isToday={date === today}
      hasNote={Boolean(day?.note)}
    />
  );

  if (date > today) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {band}
        {circle}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => openCycleDayForm(date)} style={styles.cell}>
      {band}
      {circle}
      {moodDay && <MoodMark moodDay={moodDay} />}
    </Touchable>
  );
}

function MoodMark({ moodDay: { mood } }: { moodDay: MoodDay }) {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View style={[styles.moodMark, { backgroundColor }]}>
      <Icon name={mood ? MOOD_ICONS[mood] : 'note-text-outline'} size="xs" tone="sleep" />
    </View>
  );
}

interface DayCircleProps {
  dayOfMonth: number;
  mark: DayMark | null;
  isToday: boolean;
  hasNote: boolean;
}

function DayCircle({ dayOfMonth, mark, isToday, hasNote }: DayCircleProps) {
  const appearances = useMarkAppearances();
  const appearance = mark && appearances[mark];
  const tone = appearance?.tone ?? 'text';
  const noteColor = useToneColor(tone);
  const todayColor = useToneColor(mark === 'period' ? 'onAccent' : 'text');
  return (
    <Column
      align="center"
      justify="center"
      style={[
        styles.circle,
        appearance?.circle,
        isToday && [styles.today, { borderColor: todayColor }],
      ]}
    >
      <Text
        weight={isToday ? 'semibold' : 'medium'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {dayOfMonth}
      </Text>
      {hasNote && <View style={[styles.note, { backgroundColor: noteColor }]} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xxs,
  },
  circle: {
    width: '100%',
    maxWidth: sizes.touchTarget - spacing.md - spacing.xxs,
    aspectRatio: 1,
    borderRadius: radius.pill,
  },
  moodMark: { position: 'absolute', right: 0, bottom: 0, borderRadius: radius.pill },
  today: { borderWidth: sizes.selectedBorder },
  note: {
    position: 'absolute',
    bottom: 0,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radius.pill,
  },
});
