import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_FUTURE_OFFSET_MS } from '@/api/generated/constants';
import { parseNumber, type NumberRule } from '@/domain/numbers';
import { useServices } from '@/services/services';

import { useFormat } from './useFormat';

export interface NumberFieldRule extends NumberRule {
  label: string;
  unit?: string;
}

/** Returns zod schemas for form fields, with errors that name the field and its range. */
export function useFieldSchemas() {
  const { t } = useTranslation();
  const { formatInputNumber, formatRangeError } = useFormat();
  const { clock } = useServices();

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

    buildPastTimeSchema: () =>
      z
        .date()
        .refine(
          (time) => time.getTime() <= clock.getTime().getTime() + MAX_FUTURE_OFFSET_MS,
          t('errors.date_in_future'),
        ),
  };
}
