import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { largeInputStyle } from '@/components/ui/fields/Stepper';
import { Column, Row } from '@/components/ui/Stack';
import {
  convertToCm,
  convertToFeetAndInches,
  INCHES_PER_FOOT,
  narrowToWholeInches,
} from '@/domain/profile/height';
import { useAccount } from '@/hooks/useAccount';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';

import { submitForm, useStepperForm, type ProfileForm } from './useStepperForm';

const HEIGHT_RANGE_CM = bounds.ProfileWrite.heightCm;
const STEPPER_START_CM = 170;
const IMPERIAL_FIELD_NAMES = ['feet', 'inches'] as const;

type SubmitHeight = (heightCm: number) => unknown;

/** Edits a height in the account's units. */
export function useHeightForm(
  heightCm: number | null | undefined,
  onSubmit: SubmitHeight,
): ProfileForm {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const units = useAccount((account) => account.units);
  const imperialForm = useFeetAndInchesForm(heightCm, onSubmit);
  const metricForm = useStepperForm({
    rule: { ...HEIGHT_RANGE_CM, label: t('profile.fields.height'), unit: t('units.cm') },
    step: 1,
    startValue: STEPPER_START_CM,
    initialText: formatInputNumber(heightCm, 2),
    onSubmit,
  });
  return units === 'metric' ? metricForm : imperialForm;
}

function useFeetAndInchesForm(
  heightCm: number | null | undefined,
  onSubmit: SubmitHeight,
): ProfileForm {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const initialHeight = heightCm ? convertToFeetAndInches(heightCm) : undefined;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(useFeetAndInchesSchema()),
    defaultValues: {
      feet: formatInputNumber(initialHeight?.feet),
      inches: formatInputNumber(initialHeight?.inches),
    },
  });
  const { isDirty } = useFormState({ control });
  return {
    fields: (
      <Row gap="md" align="flex-start">
        {IMPERIAL_FIELD_NAMES.map((name) => (
          <Column key={name} grow>
            <FormTextField
              control={control}
              name={name}
              label={t(`profile.fields.${name}`)}
              inputMode={name === 'feet' ? 'numeric' : 'decimal'}
              autoFocus={name === 'feet' && !initialHeight}
              selectTextOnFocus
              style={largeInputStyle}
            />
          </Column>
        ))}
      </Row>
    ),
    isDirty,
    // An untouched form returns `heightCm` itself, so that saving never rounds it.
    submit: () => submitForm(handleSubmit, (cm) => onSubmit(heightCm && !isDirty ? heightCm : cm)),
  };
}

function useFeetAndInchesSchema() {
  const { t } = useTranslation();
  const { formatHeight } = useFormat();
  const { buildNumberSchema, buildOptionalNumberSchema } = useFieldSchemas();
  const { minimum, maximum } = narrowToWholeInches(HEIGHT_RANGE_CM);
  return z
    .object({
      feet: buildNumberSchema({
        minimum: convertToFeetAndInches(minimum).feet,
        maximum: convertToFeetAndInches(maximum).feet,
        isInteger: true,
        label: t('profile.fields.feet'),
      }),
      inches: buildOptionalNumberSchema({
        minimum: 0,
        maximum: INCHES_PER_FOOT,
        label: t('profile.fields.inches'),
      }),
    })
    .transform(({ feet, inches }) => convertToCm({ feet, inches: inches ?? 0 }))
    .refine((cm) => cm >= minimum && cm <= maximum, {
      path: ['inches'],
      message: t('validation.range', {
        label: t('profile.fields.height'),
        minimum: formatHeight(minimum),
        maximum: formatHeight(maximum),
      }),
    });
}
