import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';

import type { ChoiceProps } from './choiceProps';
import { RadioCardGroup } from './RadioCardGroup';

const OPTIONS = [
  { value: 'female', icon: 'gender-female' },
  { value: 'male', icon: 'gender-male' },
  { value: 'unstated', icon: 'account-outline' },
] as const;

export function SexChoice({ value, onChange }: ChoiceProps<Schemas['Sex']>) {
  const { t } = useTranslation();
  return (
    <RadioCardGroup
      label={t('profile.fields.sex')}
      options={OPTIONS.map((option) => ({ ...option, label: t(`profile.sex.${option.value}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
