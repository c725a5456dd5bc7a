import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';

import type { ChoiceProps } from './choiceProps';
import { RadioCardGroup } from './RadioCardGroup';

const OPTIONS = [
  { value: 'sedentary', icon: 'sofa-single-outline' },
  { value: 'light', icon: 'walk' },
  { value: 'moderate', icon: 'bike' },
  { value: 'high', icon: 'weight-lifter' },
] as const;

export function ActivityLevelChoice({ value, onChange }: ChoiceProps<Schemas['ActivityLevel']>) {
  const { t } = useTranslation();
  return (
    <RadioCardGroup
      label={t('profile.fields.activityLevel')}
      options={OPTIONS.map((option) => ({
        ...option,
        label: t(`profile.activityLevel.${option.value}`),
        hint: t(`profile.activityHint.${option.value}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
