import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useCyclePrediction } from '@/components/cycle/useCycle';
import { TOPIC_APPEARANCES } from '@/components/tracking/topicAppearances';
import type { Topic } from '@/domain/profile/tracking';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate, useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useDayTotals, useHealthDays, useRecords } from '@/hooks/useRecords';

import { HeaderMetric } from './HeaderMetric';

export function EnergyMetric() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { kcalIn } = useDayTotals(useToday());
  const target = useAccount((account) => account.targets.calorieTarget);
  return (
    <HeaderMetric
      {...TOPIC_APPEARANCES.meals}
      progress={kcalIn / target}
      value={formatNumber(Math.abs(target - kcalIn))}
      label={t(kcalIn > target ? 'chat.kcalOver' : 'chat.kcalLeft')}
    />
  );
}

export function ProteinMetric() {
  const { t } = useTranslation();
  const { formatGrams } = useFormat();
  const { proteinG } = useDayTotals(useToday());
  const target = useAccount((account) => account.targets.proteinG);
  return (
    <HeaderMetric
      icon="food-drumstick-outline"
      area="workout"
      progress={proteinG / target}
      value={formatGrams(proteinG)}
      label={t('chat.protein')}
    />
  );
}

export function WaterMetric() {
  const { t } = useTranslation();
  const { glasses } = useDayTotals(useToday());
  const target = useAccount((account) => account.targets.waterTargetGlasses);
  return (
    <HeaderMetric
      {...TOPIC_APPEARANCES.water}
      progress={glasses / target}
      value={`${glasses} / ${target}`}
      label={t('units.glasses', { count: target })}
    />
  );
}

export function MealCountMetric() {
  const { t } = useTranslation();
  const today = useToday();
  const meals = useRecords('meals').filter((meal) => meal.localDate === today && !meal.isDraft);
  return (
    <HeaderMetric
      {...TOPIC_APPEARANCES.meals}
      value={`${meals.length}`}
      label={t('tracking.mealUnit', { count: meals.length })}
    />
  );
}

export function WorkoutMetric() {
  const { formatDuration } = useFormat();
  const { workoutMinutes } = useDayTotals(useToday());
  return (
    <TopicMetric
      topic="workouts"
      value={workoutMinutes ? formatDuration(workoutMinutes) : undefined}
    />
  );
}

export function SleepMetric() {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const sleepMin = useTodayHealth()?.sleepMin ?? null;
  // Decimal hours, because hours and minutes do not fit beside two other metrics.
  const formatHours = (minutes: number) =>
    t('units.quantity', {
      value: formatInputNumber(minutes / minutesInHour, 1),
      unit: t('units.h'),
    });
  return (
    <TopicMetric topic="sleep" value={sleepMin === null ? undefined : formatHours(sleepMin)} />
  );
}

export function StepMetric() {
  const { formatNumber } = useFormat();
  const steps = useTodayHealth()?.steps;
  return <TopicMetric topic="steps" value={steps ? formatNumber(steps) : undefined} />;
}

export function MoodMetric() {
  const { t } = useTranslation();
  const today = useToday();
  const mood = useRecords('moodDays').find((day) => day.date === today)?.mood;
  return <TopicMetric topic="mood" value={mood ? t(`mood.moods.${mood}`) : undefined} />;
}

export function CycleMetric() {
  const { t } = useTranslation();
  const { outlook } = useCyclePrediction();
  const day = outlook && 'cycleDay' in outlook ? outlook.cycleDay : undefined;
  return <TopicMetric topic="cycle" value={day ? t('cycle.dayNumber', { day }) : undefined} />;
}

function TopicMetric({ topic, value }: { topic: Topic; value: string | undefined }) {
  const { t } = useTranslation();
  return (
    <HeaderMetric
      {...TOPIC_APPEARANCES[topic]}
      value={value}
      label={t(`tracking.topics.${topic}`).toLowerCase()}
    />
  );
}

function useTodayHealth() {
  const date = useCalendarDate();
  return useHealthDays().find((day) => day.date === date);
}
