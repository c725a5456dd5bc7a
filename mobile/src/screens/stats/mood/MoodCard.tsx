import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { openMoodForm } from '@/components/mood/MoodForm';
import { SymptomCounts } from '@/components/mood/SymptomCounts';
import { useMoodCellStyle } from '@/components/mood/useMoodCellStyle';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Metric } from '@/components/ui/Metric';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { WeekdayCard } from '@/components/ui/WeekdayCard';
import { countSymptoms, findMostFrequentMood, MOODS, type MoodDay } from '@/domain/mood/mood';
import { findMoodInsight } from '@/domain/mood/moodInsight';
import { getNearestMood } from '@/domain/mood/moodTrend';
import { computeMean } from '@/domain/numbers';
import { listViewableDays } from '@/domain/stats/statsDays';
import { useToday } from '@/hooks/useClock';
import { useOpenTrend } from '@/hooks/useOpenTrend';
import { useRecords } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';

import { MoodCalendar } from './MoodCalendar';
import { CardTitleLink } from '../period/CardTitleLink';
import { YearGrid } from '../period/YearGrid';
import type { Stats } from '../useStats';

export function MoodCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const days = listViewableDays(stats.days, useToday());
  const tracking = useTracking();
  const openTrend = useOpenTrend();
  const getCellStyle = useMoodCellStyle();
  const dates = new Set(days.map((day) => day.date));
  const moodDays = useRecords('moodDays').filter(({ date }) => dates.has(date));
  const { area, icon } = RECORD_APPEARANCES.moodDays;
  const title = t('entries.types.moodDays');

  if (moodDays.length === 0) {
    return (
      <Section>
        <ListRow
          area={area}
          icon={icon}
          title={title}
          subtitle={t('mood.emptyPeriod')}
          accessory={<Icon name="plus" tone={area} />}
          onPress={() => openMoodForm(days.at(-1)?.date)}
        />
      </Section>
    );
  }

  const isYear = stats.period === 'year';
  const moodsByDate = new Map(moodDays.map(({ date, mood }) => [date, mood]));
  const symptomCounts = countSymptoms(moodDays);
  // After a failure, older days lack their workouts and sleep.
  const insight = stats.failure ? undefined : findMoodInsight(days, moodDays, tracking);
  return (
    <WeekdayCard role="group" aria-label={title}>
      <Column gap="xs">
        <CardTitleLink
          area={area}
          icon={icon}
          title={title}
          hint={t('trends.openHint')}
          onPress={() => openTrend('mood', isYear ? 'year' : 'month')}
        />
        <MoodHeadline moodDays={moodDays} />
      </Column>
      {isYear ? (
        <YearGrid
          days={days}
          getCellStyle={(date) => moodsByDate.get(date) && getCellStyle(moodsByDate.get(date))}
        />
      ) : (
        <MoodCalendar days={stats.days} moodDays={moodDays} />
      )}
      {symptomCounts.length > 0 && <SymptomCounts counts={symptomCounts} area={area} />}
      {insight && (
        <Text tone="textMuted">
          {t(`mood.insights.${insight.side}`, { days: insight.dayCount })}
        </Text>
      )}
    </WeekdayCard>
  );
}

/** The most frequent mood or, after a tie, the mean. */
function MoodHeadline({ moodDays }: { moodDays: MoodDay[] }) {
  const { t } = useTranslation();
  const usualMood = findMostFrequentMood(moodDays);
  if (usualMood)
    return <Metric value={t(`mood.moods.${usualMood}`)} unit={t('mood.mostFrequent')} />;

  const meanScore = computeMean(
    moodDays.flatMap(({ mood }) => (mood ? [MOODS.indexOf(mood)] : [])),
  );
  if (meanScore === null) return null;
  return <Metric value={t(`mood.moods.${getNearestMood(meanScore)}`)} unit={t('mood.onAverage')} />;
}
