import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCyclePrediction } from '@/components/cycle/useCycle';
import { useProgressText } from '@/components/cycle/useProgressText';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { Metric } from '@/components/ui/Metric';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { WeekdayCard } from '@/components/ui/WeekdayCard';
import { listPhasesInRange, type CycleProgress } from '@/domain/cycle/cycle';
import { joinDetails } from '@/domain/text';
import { useCalendarDate } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { CycleDateGrid } from '@/screens/cycle/calendar/CycleDateGrid';
import { useToneColor } from '@/theme/theme';

import { CardTitleLink } from './CardTitleLink';
import { usePeriodDates } from './usePeriodDates';
import { YearGrid } from './YearGrid';
import type { Stats } from '../useStats';

/** The history window does not apply, as on the Cycle screen. */
export function CycleCard({ stats: { period, range, days } }: { stats: Stats }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useCalendarDate();
  const periodStyle = { backgroundColor: useToneColor('cycle') };
  const { prediction, outlook } = useCyclePrediction();
  const periodDates = usePeriodDates(range);
  const isCurrent = period !== 'year' && today <= range.end;
  const title = t('entries.types.cycleDays');

  function getCaption(): string {
    if (isCurrent && outlook && !('cycleDay' in outlook)) {
      return t(`cycle.prompts.${outlook.kind}.short`);
    }
    const phases = prediction && period === 'week' ? listPhasesInRange(prediction, range) : [];
    return joinDetails(phases.map((phase) => t(`cycle.phases.${phase}`)));
  }

  return (
    <WeekdayCard role="group" aria-label={title}>
      <Column gap="xs">
        <CardTitleLink
          {...RECORD_APPEARANCES.cycleDays}
          title={title}
          onPress={() => navigation.navigate('Cycle')}
        />
        {isCurrent && outlook && 'cycleDay' in outlook ? (
          <ProgressHeadline progress={outlook} />
        ) : (
          <PeriodDaysHeadline dayCount={periodDates.length} caption={getCaption()} />
        )}
      </Column>
      {period === 'year' ? (
        <YearGrid
          days={days.filter(({ date }) => date <= today)}
          getCellStyle={(date) => (periodDates.includes(date) ? periodStyle : undefined)}
        />
      ) : (
        <CycleDateGrid range={range} prediction={prediction} />
      )}
    </WeekdayCard>
  );
}

function PeriodDaysHeadline({ dayCount, caption }: { dayCount: number; caption: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <>
      {dayCount > 0 ? (
        <Metric
          value={formatNumber(dayCount)}
          unit={t('cycle.periodDayUnit', { count: dayCount })}
        />
      ) : (
        <Text variant="heading">{t('cycle.noPeriodDays')}</Text>
      )}
      {caption !== '' && (
        <Text variant="caption" tone="textMuted">
          {caption}
        </Text>
      )}
    </>
  );
}

function ProgressHeadline({ progress }: { progress: CycleProgress }) {
  const { t } = useTranslation();
  const { title } = useProgressText(progress);
  const { cycleDay, phase } = progress;
  return (
    <>
      <Metric
        value={t('cycle.dayNumber', { day: cycleDay })}
        unit={phase && t(`cycle.phases.${phase}`)}
      />
      <Text variant="caption" tone="textMuted">
        {title}
      </Text>
    </>
  );
}
