import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { MIN_AGE_YEARS } from '@/api/generated/constants';
import { toCalendarDate } from '@/domain/dates';
import { parseNumber } from '@/domain/numbers';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { useStepperForm, type ProfileForm } from './useStepperForm';

const STEPPER_START_AGE_YEARS = 30;

export function useBirthYearForm(
  birthYear: number | undefined,
  onSubmit: (birthYear: number) => unknown,
): ProfileForm {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const currentYear = toCalendarDate(useToday()).getFullYear();
  const latestYear = currentYear - MIN_AGE_YEARS;
  const minorYears = { minimum: latestYear + 1, maximum: currentYear, isInteger: true };
  return useStepperForm({
    rule: {
      minimum: bounds.ProfileWrite.birthYear.minimum,
      maximum: latestYear,
      isInteger: true,
      label: t('profile.fields.birthYear'),
    },
    precheck: z
      .string()
      .refine(
        (text) => parseNumber(text, minorYears).status !== 'valid',
        t('profile.adultsOnly', { age: MIN_AGE_YEARS }),
      ),
    step: 1,
    startValue: currentYear - STEPPER_START_AGE_YEARS,
    initialText: formatInputNumber(birthYear),
    onSubmit,
  });
}
