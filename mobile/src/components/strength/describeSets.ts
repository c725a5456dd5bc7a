import type { TFunction } from 'i18next';

import { listWorkingSets, type ExerciseSet } from '@/domain/strength/sets';
import { joinDetails } from '@/domain/text';
import { convertFromMetric } from '@/domain/units';
import type { Formatter } from '@/i18n/createFormatter';

interface TextContext {
  t: TFunction;
  format: Formatter;
}

export function formatLoadValue(loadKg: number, format: Formatter): string {
  return format.formatInputNumber(convertFromMetric(loadKg, format.weightUnit), 2);
}

function formatLoad(loadKg: number, context: TextContext): string {
  return appendWeightUnit(formatLoadValue(loadKg, context.format), context);
}

export function formatVolume(volumeKg: number, context: TextContext): string {
  const { formatNumber, weightUnit } = context.format;
  return appendWeightUnit(formatNumber(convertFromMetric(volumeKg, weightUnit)), context);
}

function appendWeightUnit(value: string, { t, format }: TextContext): string {
  return t('units.quantity', { value, unit: t(`units.${format.weightUnit.name}`) });
}

function formatAmount({ reps, seconds }: ExerciseSet, { t, format }: TextContext): string {
  return seconds ? t('strength.seconds', { seconds }) : format.formatNumber(reps ?? 0);
}

/** "60 kg × 8", "12 reps" or "45 s". */
export function describeSet(set: ExerciseSet, context: TextContext): string {
  if (set.loadKg) return `${formatLoad(set.loadKg, context)} × ${formatAmount(set, context)}`;
  return set.reps ? context.t('entries.reps', { count: set.reps }) : formatAmount(set, context);
}

/** "60 × 8", for a table whose heading has the unit. */
export function describeSetWithoutUnit(set: ExerciseSet, context: TextContext): string {
  const amount = formatAmount(set, context);
  return set.loadKg ? `${formatLoadValue(set.loadKg, context.format)} × ${amount}` : amount;
}

/** "3 × 8 · 35 kg" for equal working sets, and otherwise each of them. */
export function describeSets(sets: readonly ExerciseSet[], context: TextContext): string {
  const workingSets = listWorkingSets(sets);
  const [first] = workingSets;
  if (!first) return context.t('strength.warmUp');
  const texts = workingSets.map((set) => describeSet(set, context));
  if (texts.length === 1 || new Set(texts).size > 1) return texts.join(', ');
  return joinDetails([
    `${texts.length} × ${formatAmount(first, context)}`,
    first.loadKg ? formatLoad(first.loadKg, context) : null,
  ]);
}
