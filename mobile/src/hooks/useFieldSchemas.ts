import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_FUTURE_OFFSET_MS, MIN_YEAR } from '@/api/generated/constants';
import { getDiaryDate } from '@/domain/diary/diaryDate';
import { parseNumber, type NumberRule } from '@/domain/numbers';
import { getHistoryWindowStart } from '@/domain/tiers';

import { useAccountSession } from './useAuth';
import { useDiaryZone, useToday } from './useClock';
import { useHasFeature } from './useFeature';
import { useFormat } from './useFormat';

export interface NumberFieldRule extends NumberRule {
  label: string;
  unit?: string;
}

/** Returns zod schemas for form fields, with errors that name the field and its range. */
export function useFieldSchemas() {
  const { t } = useTranslation();
  const { formatDate, formatInputNumber, formatRangeError } = useFormat();
  const { clock } = useAccountSession();
  const today = useToday();
  const zone = useDiaryZone();
  const hasFullHistory = useHasFeature('full_history');

  function readNumber(text: string, rule: NumberFieldRule, context: z.RefinementCtx): number {
    const parsed = parseNumber(text, rule);
    if (parsed.status === 'valid') return parsed.value;
    const message =
      parsed.status === 'ambiguous'
        ? t('validation.ambiguous', {
            decimal: formatInputNumber(parsed.decimalValue, 3),
            grouped: formatInputNumber(parsed.groupedValue),
          })
        : formatRangeError(rule);
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  }

  function buildPastTimeSchema(toleranceMs = 0) {
    return z
      .date()
      .refine(
        (time) => time.getTime() <= clock.getTime().getTime() + toleranceMs,
        t('errors.date_in_future'),
      )
      .refine(
        (time) => time.getUTCFullYear() >= MIN_YEAR,
        t('validation.beforeMinYear', { year: MIN_YEAR }),
      );
  }

  return {
    buildNumberSchema: (rule: NumberFieldRule) =>
      z.string().transform((text, context) => readNumber(text, rule, context)),

    /** An empty field gives null. */
    buildOptionalNumberSchema: (rule: NumberFieldRule) =>
      z
        .string()
        .transform((text, context) => (text.trim() ? readNumber(text, rule, context) : null)),

    buildTextSchema: ({ maxLength }: { maxLength: number }) =>
      z
        .string()
        .trim()
        .min(1, t('validation.required'))
        .max(maxLength, t('validation.tooLong', { maxLength })),

    buildPastTimeSchema,

    /** An entry before the history window could be neither seen nor corrected. */
    buildEntryTimeSchema: () =>
      buildPastTimeSchema(MAX_FUTURE_OFFSET_MS).refine(
        (time) => hasFullHistory || getDiaryDate(time, zone) >= getHistoryWindowStart(today),
        t('validation.beforeHistoryWindow', { date: formatDate(getHistoryWindowStart(today)) }),
      ),
  };
}
